import type { BookFile } from './zip';

const BLOCK_BYTES = 96 * 1024;
const BLOCKS_KEPT = 4;

interface Block {
  start: number;
  end: number;
  bytes: Promise<Uint8Array>;
}

/** A zip is read in small steps, such as a header and then its data. This makes them one trip to the disk. */
export function readingAhead(file: BookFile): BookFile {
  let blocks: Block[] = [];

  function readBlock(start: number): Block {
    const end = Math.min(file.size, start + BLOCK_BYTES);
    const block = { start, end, bytes: file.read(start, end - start) };
    blocks = [block, ...blocks].slice(0, BLOCKS_KEPT);
    return block;
  }

  return {
    size: file.size,
    async read(offset, length) {
      if (length > BLOCK_BYTES) return file.read(offset, length);
      const { start, bytes } =
        blocks.find((block) => block.start <= offset && offset + length <= block.end) ?? readBlock(offset);
      return (await bytes).subarray(offset - start, offset - start + length);
    },
  };
}
