import type { FromPage, Piece, ToPage } from '../messages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

const awaitedPieces = new Map<number, (piece: Piece | null) => void>();
let lastId = 0;

export function post(message: FromPage): void {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

export function readPiece(name: string, from: number): Promise<Piece | null> {
  const id = ++lastId;
  return new Promise((resolve) => {
    awaitedPieces.set(id, resolve);
    post({ type: 'read', id, name, from });
  });
}

export function listen(handle: (message: Exclude<ToPage, { type: 'piece' }>) => void): void {
  const receive = (event: MessageEvent<string>): void => {
    // A WebView's messages have no source; in a browser they come from the app's window.
    if (event.source && event.source !== window.parent) return;
    const message = JSON.parse(event.data) as ToPage;
    if (message.type !== 'piece') return handle(message);
    awaitedPieces.get(message.id)?.(message.piece);
    awaitedPieces.delete(message.id);
  };
  // Capturing, because Android's WebView dispatches on the document, without bubbling, and iOS on the window.
  window.addEventListener('message', receive, true);
}
