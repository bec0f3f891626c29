import { posix } from 'node:path';
import { unescape } from 'node:querystring';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';

import { MAX_EPUB_BYTES, MAX_EPUB_ENTRY_BYTES, MAX_EPUB_TEXT_BYTES } from '@bookstore/domain/ebooks';
import { type Entry, fromBufferPromise, type ZipFile } from 'yauzl';

import { EpubError } from './epub-error';

const MAX_ENTRIES = 20_000;
const MAX_UNPACKED_BYTES = 4 * MAX_EPUB_BYTES;
const TEXT_FILE = /\.(?:x?html?|xml|opf|ncx|css)$/i;

export interface Archive {
  names: string[];
  has(name: string): boolean;
  /** The file's own name, also when it is asked for in another letter case or Unicode form. */
  find(name: string): string | undefined;
  /** Unpacks one file and checks it against its checksum. */
  read(name: string): Promise<Buffer>;
}

/** A Mac zips `ü` as two characters, and Windows lets `Cover.xhtml` pass for `cover.xhtml`. */
const foldedName = (name: string): string => name.normalize().toLowerCase();

function refuseOver(limit: number, size: number, what: string): void {
  if (size > limit) throw new EpubError('too_large', `${what} is over the limit of ${limit / 2 ** 20} MB.`);
}

export function refuseOversizedEpub(size: number): void {
  refuseOver(MAX_EPUB_BYTES, size, 'The file');
}

async function listEntries(zip: ZipFile): Promise<Map<string, Entry>> {
  if (zip.entryCount > MAX_ENTRIES) {
    throw new EpubError('too_large', `The book holds more than ${MAX_ENTRIES} files.`);
  }
  const entries = new Map<string, Entry>();
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    // Names in an EPUB are UTF-8 even when the zip does not say so.
    const name = entry.fileNameRaw.toString('utf8');
    if (entry.isEncrypted()) throw new EpubError('drm', 'The file is locked with a password.');
    refuseOver(
      TEXT_FILE.test(name) ? MAX_EPUB_TEXT_BYTES : MAX_EPUB_ENTRY_BYTES,
      entry.uncompressedSize,
      name,
    );
    refuseOver(MAX_UNPACKED_BYTES, (unpacked += entry.uncompressedSize), 'The unpacked book');
    if (!name.endsWith('/')) entries.set(name, entry);
  }
  return entries;
}

export async function openArchive(bytes: Buffer): Promise<Archive> {
  refuseOversizedEpub(bytes.length);
  const zip = await fromBufferPromise(bytes, { decodeStrings: false }).catch((cause: unknown) => {
    throw bytes.toString('latin1', 0, 2) === 'PK'
      ? new EpubError('damaged', 'The file is cut short or damaged.', { cause })
      : new EpubError('not_an_epub', 'The file is not an EPUB.', { cause });
  });
  const entries = await listEntries(zip).catch((cause: unknown) => {
    throw cause instanceof EpubError ? cause : new EpubError('damaged', 'The file is damaged.', { cause });
  });

  const folded = new Map([...entries.keys()].map((name) => [foldedName(name), name]));

  return {
    names: [...entries.keys()],
    has: (name) => entries.has(name),
    find: (name) => (entries.has(name) ? name : folded.get(foldedName(name))),
    async read(name) {
      const entry = entries.get(name);
      if (!entry) throw new EpubError('damaged', `${name} is missing from the book.`);
      try {
        const content = await buffer(await zip.openReadStreamPromise(entry));
        if (crc32(content) !== entry.crc32) throw new Error('Wrong checksum');
        return content;
      } catch (cause) {
        throw new EpubError('damaged', `${name} in the book is damaged.`, { cause });
      }
    },
  };
}

/** The file that a link in the file `from` points to, or null when it points outside the archive. */
export function resolveLink(
  archive: Archive,
  from: string,
  link: string,
): { name: string; fragment: string } | null {
  const [, path = '', fragment = ''] = /^([^?#]*)[^#]*#?(.*)$/s.exec(link.trim()) ?? [];
  const name = [unescape(path), path]
    .map((spelling) => (spelling ? posix.resolve('/', posix.dirname(from), spelling).slice(1) : from))
    .map((candidate) => archive.find(candidate))
    .find(Boolean);
  return name === undefined ? null : { name, fragment: unescape(fragment) };
}
