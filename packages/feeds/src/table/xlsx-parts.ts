import { openPromise, type Entry, type ZipFile } from 'yauzl';

import { FeedError } from '../problems';
import { readElements, type XmlElement } from '../xml';

async function findEntry(zip: ZipFile, name: string): Promise<Entry> {
  for await (const entry of zip.eachEntry()) if (entry.fileName === name) return entry;
  throw new FeedError(
    `This is not an .xlsx workbook: it has no ${name}. Unpack it, or save the sheet as .xlsx.`,
  );
}

interface PartOptions {
  maxBytes?: number;
  onProgress?: (share: number) => void;
}

async function* partText(path: string, part: string, { maxBytes = Infinity, onProgress }: PartOptions) {
  const zip = await openPromise(path, { autoClose: false });
  try {
    const entry = await findEntry(zip, part);
    if (entry.uncompressedSize > maxBytes) {
      throw new FeedError(`The workbook holds over ${maxBytes / 1e6} MB of text. Save it as CSV UTF-8.`);
    }
    const decoder = new TextDecoder();
    let bytesRead = 0;
    const stream = await zip.openReadStreamPromise(entry);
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
