import { BookError } from '../failure';
import type { Piece, Shipment } from '../messages';
import { decodeText } from './encoding';
import { decode } from './paths';

const MAX_ENTRY_BYTES = 64 * 1024 * 1024;

export type ReadPiece = (name: string, from: number) => Promise<Piece | null>;

const loosely = (name: string): string => name.normalize().toLowerCase();

function fromBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < binary.length; at++) bytes[at] = binary.charCodeAt(at);
  return bytes;
}

/** The book's files, fetched from the app one at a time. */
export class Archive {
  private readonly sizes: Map<string, number>;
  private readonly shipped: Map<string, Piece | null>;
  private readonly looseNames: Map<string, string>;

  constructor(
    { sizes, pieces }: Shipment,
    private readonly readPiece: ReadPiece,
  ) {
    this.sizes = new Map(sizes);
    this.shipped = new Map(pieces);
    this.looseNames = new Map(sizes.map(([name]) => [loosely(name), name]));
  }

  /** The entry that a path means: decoded, else as written, else in another case or Unicode form. */
  find(path: string): string | undefined {
    const decoded = decode(path);
    return [decoded, path].find((name) => this.sizes.has(name)) ?? this.looseNames.get(loosely(decoded));
  }

  sizeOf(path: string): number {
    return this.sizes.get(this.find(path) ?? '') ?? 0;
  }

  async bytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    const name = this.find(path);
    if (name === undefined) throw new BookError('damaged', `${path} is missing`);
    const size = this.sizeOf(path);
    if (size > MAX_ENTRY_BYTES) throw new BookError('too-large', `${path} is too large`);

    // Sized by the directory, so an entry that unpacks to more than it declares fails at once.
    const bytes = new Uint8Array(size);
    const reader = (await this.unpack(name)).getReader();
    let filled = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      bytes.set(chunk.value, filled);
      filled += chunk.value.length;
    }
    if (filled < size) throw new BookError('damaged', `${path} is cut short`);
    return bytes;
  }

  async text(path: string): Promise<string> {
    return decodeText(await this.bytes(path));
  }

  private async unpack(name: string): Promise<ReadableStream<Uint8Array<ArrayBuffer>>> {
    const read = async (from: number): Promise<Piece> => {
      const piece = await this.readPiece(name, from);
      if (!piece) throw new BookError('damaged', `${name} cannot be read`);
      return piece;
    };
    let piece = this.shipped.get(name) ?? (await read(0));
    const packed = new ReadableStream<Uint8Array<ArrayBuffer>>({
      async pull(controller) {
        controller.enqueue(fromBase64(piece.base64));
        if (piece.next === null) controller.close();
        else piece = await read(piece.next);
      },
    });
    return piece.deflated ? packed.pipeThrough(new DecompressionStream('deflate-raw')) : packed;
  }
}
