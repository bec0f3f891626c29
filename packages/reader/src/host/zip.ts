import { BookError } from '../failure';

/** A stored book, read by range so that it is never in memory whole. */
export interface BookFile {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  size: number;
  packedSize: number;
  deflated: boolean;
  headerAt: number;
}

const END = { signature: 0x06054b50, length: 22, longestComment: 0xffff };
const LOCATOR_64 = { signature: 0x07064b50, length: 20 };
const END_64_LENGTH = 56;
const RECORD = { signature: 0x02014b50, length: 46 };
const HEADER = { signature: 0x04034b50, length: 30 };
const ZIP_64_FIELD = 1;
const IN_ZIP_64_FIELD = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const STORED = 0;
const DEFLATED = 8;
const MAX_DIRECTORY_BYTES = 8 * 1024 * 1024;

async function readView(file: BookFile, offset: number, length: number): Promise<DataView> {
  if (offset + length > file.size) throw new BookError('damaged', 'The file is cut short');
  const bytes = await file.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

const uint16 = (view: DataView, at: number): number => view.getUint16(at, true);
const uint32 = (view: DataView, at: number): number => view.getUint32(at, true);
const uint64 = (view: DataView, at: number): number => uint32(view, at) + uint32(view, at + 4) * 2 ** 32;

async function locateDirectory(file: BookFile): Promise<{ offset: number; length: number }> {
  const tailLength = Math.min(file.size, LOCATOR_64.length + END.length + END.longestComment);
  const tail = await readView(file, file.size - tailLength, tailLength);
  let end = tailLength - END.length;
  while (end >= 0 && uint32(tail, end) !== END.signature) end--;
  if (end < 0) throw new BookError('damaged', 'The file is not a zip archive');

  const locator = end - LOCATOR_64.length;
  if (locator < 0 || uint32(tail, locator) !== LOCATOR_64.signature) {
    return { length: uint32(tail, end + 12), offset: uint32(tail, end + 16) };
  }
  const end64 = await readView(file, uint64(tail, locator + 8), END_64_LENGTH);
  return { length: uint64(end64, 40), offset: uint64(end64, 48) };
}

/** Zip64 moves each number that does not fit into an extra field, in a fixed order. */
function widen(entry: ZipEntry, directory: DataView, from: number, to: number): void {
  for (let field = from; field + 4 <= to; field += 4 + uint16(directory, field + 2)) {
    if (uint16(directory, field) !== ZIP_64_FIELD) continue;
    (['size', 'packedSize', 'headerAt'] as const)
      .filter((key) => entry[key] === IN_ZIP_64_FIELD)
      .forEach((key, index) => (entry[key] = uint64(directory, field + 4 + index * 8)));
  }
}

export async function readDirectory(file: BookFile): Promise<Map<string, ZipEntry>> {
  const { offset, length } = await locateDirectory(file);
  if (length > MAX_DIRECTORY_BYTES) throw new BookError('too-large', 'The archive has too many entries');
  const directory = await readView(file, offset, length);
  const decoder = new TextDecoder();
  const entries = new Map<string, ZipEntry>();

  for (let at = 0; at + RECORD.length <= length;) {
    if (uint32(directory, at) !== RECORD.signature) throw new BookError('damaged', 'Broken zip directory');
    if (uint16(directory, at + 8) & ENCRYPTED_FLAG) throw new BookError('locked', 'The zip has a password');
    const method = uint16(directory, at + 10);
    if (method !== STORED && method !== DEFLATED) throw new BookError('damaged', 'Unknown compression');

    const nameAt = at + RECORD.length;
    const extraAt = nameAt + uint16(directory, at + 28);
    const commentAt = extraAt + uint16(directory, at + 30);
    const entry = {
      deflated: method === DEFLATED,
      packedSize: uint32(directory, at + 20),
      size: uint32(directory, at + 24),
      headerAt: uint32(directory, at + 42),
    };
    widen(entry, directory, extraAt, commentAt);
    const name = new Uint8Array(directory.buffer, directory.byteOffset + nameAt, extraAt - nameAt);
    entries.set(decoder.decode(name), entry);
    at = commentAt + uint16(directory, at + 32);
  }
  return entries;
}

/** Part of an entry as it is stored. Inflating is left to the page, whose engine does it natively. */
export async function readPacked(
  file: BookFile,
  entry: ZipEntry,
  from: number,
  maxLength: number,
): Promise<Uint8Array> {
  const header = await readView(file, entry.headerAt, HEADER.length);
  if (uint32(header, 0) !== HEADER.signature) throw new BookError('damaged', 'Broken zip entry');
  const dataAt = entry.headerAt + HEADER.length + uint16(header, 26) + uint16(header, 28);
  const data = await readView(file, dataAt + from, Math.min(maxLength, entry.packedSize - from));
  return new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
}
