import { unzipSync } from 'fflate';

import { makeEpub } from '../../packages/reader/test/make-epub';

/** Ten chapters of equal length, each made of a word of its own: `word1x`, `word2x` and so on. */
export async function aNovel(edition = ''): Promise<Buffer> {
  const chapters = Array.from({ length: 10 }, (_, index) =>
    `<p>${`word${index}x `.repeat(50)}</p>`.repeat(10),
  );
  return Buffer.from(await makeEpub({ chapters, metadata: edition }));
}

export function unpack(bytes: Uint8Array): Record<string, string> {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, content]) => [name, Buffer.from(content).toString()]),
  );
}
