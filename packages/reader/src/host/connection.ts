import { failureOf } from '../failure';
import type { Command, FromPage, Opening, Piece, ReaderEvent, Shipment, ToPage } from '../messages';
import { readingAhead } from './read-ahead';
import { type BookFile, readDirectory, readPacked } from './zip';

/** The most that crosses into the page in one message. */
const PIECE_BYTES = 512 * 1024;
const CHARACTERS_A_CALL = 8192;
/** A book is opened by these files, so they go with the opening and the page need not ask. */
const FIRST_READ = { name: /^META-INF\/.+\.xml$|\.opf$/, count: 5 };

export interface Host {
  post(message: string): void;
  onEvent(event: ReaderEvent): void;
}

export interface Connection {
  /**
   * Shows a book, whether the page has started yet or not. `opening` is asked each time the page
   * starts, which it does again if the system kills the WebView.
   */
  open: (file: BookFile, opening: () => Opening) => void;
  /** Takes what the page posted. */
  receive: (message: string) => void;
  send: (command: Command) => void;
}

interface ServedBook extends Shipment {
  readPiece: (name: string, from: number) => Promise<Piece | null>;
}

function toBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let at = 0; at < bytes.length; at += CHARACTERS_A_CALL) {
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + CHARACTERS_A_CALL)) as string;
  }
  return btoa(binary);
}

async function serve(file: BookFile): Promise<ServedBook> {
  const entries = await readDirectory(file);

  async function readPiece(name: string, from: number): Promise<Piece | null> {
    const entry = entries.get(name);
    const bytes = entry && (await readPacked(file, entry, from, PIECE_BYTES).catch(() => null));
    if (!bytes) return null;
    const next = from + PIECE_BYTES;
    return { base64: toBase64(bytes), deflated: entry.deflated, next: next < entry.packedSize ? next : null };
  }

  const sizes = Array.from(entries, ([name, { size }]): [string, number] => [name, size]);
  const firstRead = sizes
    .filter(([name, size]) => FIRST_READ.name.test(name) && size < PIECE_BYTES / FIRST_READ.count)
    .slice(0, FIRST_READ.count);
  const pieces = await Promise.all(
    firstRead.map(async ([name]) => [name, await readPiece(name, 0)] as const),
  );
  return { sizes, pieces, readPiece };
}

/** The app's end of the bridge: it opens one book in the page and serves the entries the page asks for. */
export function connect(host: Host): Connection {
  const post = (message: ToPage): void => host.post(JSON.stringify(message));
  let book: (ServedBook & { opening: () => Opening }) | undefined;
  let isPageReady = false;

  function showBook(): void {
    if (book && isPageReady)
      post({ type: 'open', sizes: book.sizes, pieces: book.pieces, ...book.opening() });
  }

  return {
    open(file, opening) {
      serve(readingAhead(file)).then(
        (served) => {
          book = { ...served, opening };
          showBook();
        },
        (error: unknown) => host.onEvent({ type: 'failed', failure: failureOf(error) }),
      );
    },
    // Until then there is nothing to command, and `opening` will give the latest settings.
    send: (command) => void (book && isPageReady && post(command)),
    receive(text) {
      const message = JSON.parse(text) as FromPage;
      if (message.type === 'ready') {
        isPageReady = true;
        showBook();
      } else if (message.type === 'read') {
        const { id, name, from } = message;
        void book?.readPiece(name, from).then((piece) => post({ type: 'piece', id, piece }));
      } else {
        host.onEvent(message);
      }
    },
  };
}
