import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { getEncoding } from 'encoding-sniffer/sniffer';

import { FeedError } from './problems';

export interface ReadOptions {
  /** The code page of a text file that is neither UTF-8 nor marked with its own. */
  encoding?: string;
  /** Told how much of the file has been read, from 0 to 1. */
  onProgress?: (share: number) => void;
  /** Told of what the file holds that is not read, or is read in a way that may surprise. */
  onNote?: (note: string) => void;
}

/** A file, recognised by its first bytes, since names say little: `.xls` and `.txt` hold anything. */
export interface Source extends ReadOptions {
  path: string;
  size: number;
  kind: 'text' | 'xml' | 'xlsx';
  encoding: string;
}

/** Room for an XML declaration. Further in, HTML inside a cell could name an encoding that is not the file's. */
const DECLARATION_BYTES = 80;
const ZIP = '504b0304';
const OLD_OFFICE = 'd0cf11e0';

function decoderFor(encoding: string, fatal: boolean) {
  try {
    return new TextDecoder(encoding, { fatal });
  } catch {
    throw new FeedError(`The encoding "${encoding}" is not known. Try windows-1257 or windows-1251.`);
  }
}

function encodingOf(head: Buffer, userEncoding?: string): string {
  return getEncoding(head, { userEncoding, defaultEncoding: 'utf-8', maxBytes: DECLARATION_BYTES });
}

export function decodeWhole(bytes: Buffer): string {
  return decoderFor(encodingOf(bytes), false).decode(bytes);
}

export async function openSource(path: string, options: ReadOptions = {}): Promise<Source> {
  const stats = await stat(path).catch(() => null);
  if (!stats) throw new FeedError(`There is no file at ${path}.`);
  if (!stats.isFile()) throw new FeedError(`${path} is a folder or a pipe. Name a saved file.`);
  if (stats.size === 0) throw new FeedError('The file is empty.');

  const head = await buffer(createReadStream(path, { end: 1023 }));
  const magic = head.toString('hex', 0, 4);
  if (magic === OLD_OFFICE) {
    throw new FeedError('This is an old .xls file, or one with a password. Save it as .xlsx or CSV UTF-8.');
  }

  const encoding = encodingOf(head, options.encoding && decoderFor(options.encoding, false).encoding);
  const start = decoderFor(encoding, false).decode(head, { stream: true });
  const kind = magic === ZIP ? 'xlsx' : start.trimStart().startsWith('<') ? 'xml' : 'text';
  if (kind !== 'xlsx' && start.includes('\0')) {
    throw new FeedError(
      'This is neither text nor an .xlsx workbook. If it is UTF-16 with no byte-order mark, add --encoding utf-16le.',
    );
  }
  return { ...options, path, size: stats.size, kind, encoding };
}

export function countLineBreaks(text: string): number {
  return text.match(/\r\n?|\n/g)?.length ?? 0;
}

async function firstUndecodableLine({ path, encoding }: Source): Promise<number> {
  const decoder = decoderFor(encoding, false);
  let line = 1;
  for await (const bytes of createReadStream(path) as AsyncIterable<Buffer>) {
    const [sound = '', damaged] = decoder.decode(bytes, { stream: true }).split('\ufffd', 2);
    line += sound.split('\n').length - 1;
    if (damaged !== undefined) break;
  }
  return line;
}

export async function* readText(source: Source): AsyncGenerator<string> {
  const decoder = decoderFor(source.encoding, true);
  const file = createReadStream(source.path);
  try {
    for await (const bytes of file as AsyncIterable<Buffer>) {
      yield decoder.decode(bytes, { stream: true });
      source.onProgress?.(file.bytesRead / source.size);
    }
    yield decoder.decode();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw error;
    throw new FeedError(
      `Line ${await firstUndecodableLine(source)} is not ${decoder.encoding.toUpperCase()} text, so the file is probably in a legacy code page. ` +
        'Save it as UTF-8, or add --encoding windows-1257 (Estonian), windows-1251 (Russian) or windows-1252 (Western).',
    );
  }
}
