import { promisify } from 'node:util';

import yauzl, { type Entry, type Options, type ZipFile } from 'yauzl';

import { FeedError } from '../problems';
import { readElements, type XmlElement } from '../xml';

const openZip = promisify<string, Options, ZipFile>(yauzl.open);

function findEntry(zip: ZipFile, name: string): Promise<Entry | null> {
  return new Promise((resolve, reject) => {
    zip.on('error', reject).on('end', () => resolve(null));
    zip.on('entry', (entry: Entry) => (entry.fileName === name ? resolve(entry) : zip.readEntry()));
    zip.readEntry();
  });
}

interface PartOptions {
  maxBytes?: number;
  onProgress?: (share: number) => void;
}

async function* partText(path: string, part: string, { maxBytes = Infinity, onProgress }: PartOptions) {
  const zip = await openZip(path, { lazyEntries: true, autoClose: false });
  try {
    const entry = await findEntry(zip, part);
    if (!entry) throw new FeedError(`This zip has no ${part}. Unpack it, or save the sheet as .xlsx.`);
    if (entry.uncompressedSize > maxBytes) {
      throw new FeedError(`The workbook holds over ${maxBytes / 1e6} MB of text. Save it as CSV UTF-8.`);
    }
    const decoder = new TextDecoder();
    let bytesRead = 0;
    const stream = await promisify(zip.openReadStream.bind(zip))(entry);
    for await (const bytes of stream as AsyncIterable<Buffer>) {
      yield decoder.decode(bytes, { stream: true });
      onProgress?.((bytesRead += bytes.length) / entry.uncompressedSize);
    }
  } finally {
    zip.close();
  }
}

/** Streams the elements of one name from one of the XML files inside a workbook. */
export async function* readPart(
  path: string,
  part: string,
  element: string,
  options: PartOptions = {},
): AsyncGenerator<XmlElement> {
  try {
    yield* readElements(partText(path, part, options), (name) => name === element);
  } catch (cause) {
    if (cause instanceof FeedError) throw cause;
    throw new FeedError('The workbook is damaged or cut short. Save or fetch it again.', { cause });
  }
}
