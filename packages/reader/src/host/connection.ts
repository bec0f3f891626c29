import { failureOf } from '../failure';
import type { Command, FromPage, Opening, Piece, ReaderEvent, ToPage } from '../messages';
import { type BookFile, readDirectory, readPacked } from './zip';

/** The most that crosses into the page in one message. */
const PIECE_BYTES = 512 * 1024;
const CHARACTERS_A_CALL = 8192;

export interface Host {
  file: BookFile;
  /** Asked each time the page starts, which it does again if the system kills the WebView. */
  opening(): Opening;
  post(message: string): void;
  onEvent(event: ReaderEvent): void;
}

export interface Connection {
  /** Takes what the page posted. */
  receive: (message: string) => void;
  send: (command: Command) => void;
}

function toBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let at = 0; at < bytes.length; at += CHARACTERS_A_CALL) {
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + CHARACTERS_A_CALL)) as string;
  }
  return btoa(binary);
}

/** The app's end of the bridge: it opens the book in the page and serves the entries the page asks for. */
export function connect(host: Host): Connection {
  const post = (message: ToPage): void => host.post(JSON.stringify(message));
  // Read while the page is still loading.
  const directory = readDirectory(host.file).catch((error: unknown) => {
    host.onEvent({ type: 'failed', failure: failureOf(error) });
    return null;
  });
  let opened = false;

  async function open(): Promise<void> {
    const entries = await directory;
    if (!entries) return;
    opened = true;
    post({ type: 'open', sizes: Array.from(entries, ([name, { size }]) => [name, size]), ...host.opening() });
  }

  async function readPiece(name: string, from: number): Promise<Piece | null> {
    const entry = (await directory)?.get(name);
    if (!entry) return null;
    const bytes = await readPacked(host.file, entry, from, PIECE_BYTES);
    const next = from + PIECE_BYTES;
    return { base64: toBase64(bytes), deflated: entry.deflated, next: next < entry.packedSize ? next : null };
  }

  return {
    // Until then there is nothing to command, and `opening` will give the latest settings.
    send: (command) => void (opened && post(command)),
    receive(text) {
      const message = JSON.parse(text) as FromPage;
      if (message.type === 'ready') void open();
      else if (message.type !== 'read') host.onEvent(message);
      else {
        void readPiece(message.name, message.from)
          .catch(() => null)
          .then((piece) => post({ type: 'piece', id: message.id, piece }));
      }
    },
  };
}
