import { inflateRawSync } from 'node:zlib';

import fc from 'fast-check';
import JSZip from 'jszip';
import { expect, it } from 'vitest';

import { failureOf } from '../failure';
import { readingAhead } from './read-ahead';
import { type BookFile, readDirectory, readPacked } from './zip';

const fileOf = (bytes: Uint8Array): BookFile => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

async function unzip(bytes: Uint8Array): Promise<Record<string, number[]>> {
  const entries = Array.from(await readDirectory(fileOf(bytes)), async ([name, entry]) => {
    const packed = await readPacked(fileOf(bytes), entry, 0, Infinity);
    return [name, Array.from(entry.deflated ? inflateRawSync(packed) : packed)];
  });
  return Object.fromEntries(await Promise.all(entries));
}

const smallZip = async () =>
  Buffer.from(await new JSZip().file('a', 'tere').generateAsync({ type: 'uint8array' }));

it('reads what another library wrote, with any names, compression and comment', async () => {
  const files = fc.dictionary(
    fc.stringMatching(/^[a-zõя 表%]{1,8}$/),
    fc.array(fc.nat(255), { minLength: 1 }),
  );
  const property = fc.asyncProperty(
    files,
    fc.boolean(),
    fc.boolean(),
    fc.lorem(),
    async (contents, deflate, streamFiles, comment) => {
      const zip = new JSZip();
      for (const [name, bytes] of Object.entries(contents)) zip.file(name, Uint8Array.from(bytes));
      const compression = deflate ? 'DEFLATE' : 'STORE';
      expect(
        await unzip(await zip.generateAsync({ type: 'uint8array', compression, streamFiles, comment })),
      ).toEqual({ ...contents });
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 30 });
});

it('reads a zip64 archive', async () => {
  // One stored entry, as written by `zip -X -0 -fz`.
  const zip64 =
    'UEsDBC0AAAAAAFYXJV6/b9Sr//////////8BABQAYQEAEAAEAAAAAAAAAAQAAAAAAAAAdGVyZVBLAQIeAy0AAAAAAFYXJV6/b9SrBAAAAP////8BAAwAAAAAAAAAAACkgQAAAABhAQAIAAQAAAAAAAAAUEsGBiwAAAAAAAAAHgMtAAAAAAAAAAAAAQAAAAAAAAABAAAAAAAAADsAAAAAAAAANwAAAAAAAABQSwYHAAAAAHIAAAAAAAAAAQAAAFBLBQYAAAAAAQABADsAAAD/////AAA=';
  expect(await unzip(Buffer.from(zip64, 'base64'))).toEqual({ a: Array.from(Buffer.from('tere')) });
});

it('calls a file that is cut short anywhere damaged', async () => {
  const bytes = await smallZip();
  for (let length = 0; length < bytes.length; length++) {
    expect(await unzip(bytes.subarray(0, length)).catch(failureOf)).toBe('damaged');
  }
});

it('calls a zip with a password locked', async () => {
  const bytes = await smallZip();
  bytes[bytes.indexOf('PK\x01\x02') + 8] = 1;
  expect(await unzip(bytes).catch(failureOf)).toBe('locked');
});

it('reads ahead without changing what is read', async () => {
  const bytes = Buffer.from(Array.from({ length: 700_000 }, (_, at) => at % 251));
  const spans = fc.array(fc.tuple(fc.nat(bytes.length), fc.nat(150_000)), { minLength: 10 });
  const property = fc.asyncProperty(spans, async (reads) => {
    const file = readingAhead(fileOf(bytes));
    for (const [offset, length] of reads) {
      const wanted = bytes.subarray(offset, offset + length);
      expect(wanted.equals(await file.read(offset, wanted.length))).toBe(true);
    }
  });
  await fc.assert(property, { seed: 8, numRuns: 50 });
});
