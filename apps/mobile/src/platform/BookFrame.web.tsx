import { readerHtml } from '@bookstore/reader/html';
import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, type ReactNode } from 'react';

import type { BookFrameProps } from './book-frame-props';

const PAGE_KEYS = ['ArrowLeft', 'ArrowRight', 'PageUp', 'PageDown'];
const STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

export function BookFrame({ ref, title, onMessage, onKey }: BookFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({ post: (message) => frame.current?.contentWindow?.postMessage(message, '/') }),
    [],
  );

  const receive = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frame.current?.contentWindow) onMessage(event.data);
  });
  const press = useEffectEvent(({ key, target, altKey, metaKey }: KeyboardEvent) => {
    const isTaken = (target as Element).closest('input, [role=dialog]');
    if (PAGE_KEYS.includes(key) && !isTaken && !altKey && !metaKey) onKey(key);
  });

  // Before the frame can load and say that it is ready.
  useLayoutEffect(() => {
    const listening = new AbortController();
    window.addEventListener('message', receive, { signal: listening.signal });
    window.addEventListener('keydown', press, { signal: listening.signal });
    return () => listening.abort();
  }, []);

  return (
    <iframe
      ref={frame}
      name="reader"
      // Without one, a closing sheet that hands the focus back sets it to -1.
      tabIndex={0}
      title={title}
      srcDoc={readerHtml}
      sandbox="allow-scripts allow-same-origin"
      style={STYLE}
    />
  );
}
