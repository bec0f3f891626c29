import { connect, type Connection } from '../src/host/connection';
import type { Opening, ReaderEvent } from '../src/messages';

// Runs in the browser and does the app's part: it holds the file and the frame, and records what crosses.

export interface TestHost {
  /** Resolves once the first page and its progress are reported, or the book is refused. */
  open(html: string, opening: Opening): Promise<void>;
  connection?: Connection;
  events: ReaderEvent[];
  bytesRead: number;
  longestMessage: number;
  nextEvent(type: ReaderEvent['type']): Promise<ReaderEvent>;
}

declare global {
  interface Window {
    host: TestHost;
  }
}

const arrivals = new EventTarget();

const host: TestHost = (window.host = {
  events: [],
  bytesRead: 0,
  longestMessage: 0,

  nextEvent: (type) =>
    new Promise((resolve) =>
      arrivals.addEventListener(type, () => resolve(host.events.at(-1)!), { once: true }),
    ),

  async open(html, opening) {
    const file = document.querySelector('input')!.files![0]!;
    const frame = Object.assign(document.createElement('iframe'), { name: 'reader', srcdoc: html });
    const shown = Promise.race([host.nextEvent('location'), host.nextEvent('failed')]);
    host.events = [];
    host.bytesRead = 0;
    host.connection = connect({
      post(message) {
        host.longestMessage = Math.max(host.longestMessage, message.length);
        frame.contentWindow?.postMessage(message, '*');
      },
      onEvent(event) {
        host.events.push(event);
        arrivals.dispatchEvent(new Event(event.type));
      },
    });
    const read = async (offset: number, length: number) => {
      host.bytesRead += length;
      return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    };
    host.connection.open({ size: file.size, read }, () => opening);
    window.onmessage = (event) =>
      event.source === frame.contentWindow && host.connection?.receive(event.data);
    document.querySelector('main')!.replaceChildren(frame);
    await shown;
  },
});
