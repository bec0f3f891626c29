import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactNode } from 'react';

import type { BookFrameProps } from './book-frame-props';

const PAGE_KEYS = ['ArrowLeft', 'ArrowRight', 'PageUp', 'PageDown'];
const STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 } as const;

export function BookFrame({ ref, title, onMessage, onKey }: BookFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string>();
  useImperativeHandle(
    ref,
    () => ({ post: (message) => frame.current?.contentWindow?.postMessage(message, '/') }),
    [],
  );

  const receive = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frame.current?.contentWindow) onMessage(event.data);
  });
  const press = useEffectEvent(({ key, target, altKey, metaKey }: KeyboardEvent) => {
    const isCovered = !frame.current?.offsetParent || (target as Element).closest('input, [role=dialog]');
    if (PAGE_KEYS.includes(key) && !isCovered && !altKey && !metaKey) onKey(key);
  });

  useEffect(() => {
    const listening = new AbortController();
    window.addEventListener('message', receive, { signal: listening.signal });
    window.addEventListener('keydown', press, { signal: listening.signal });
    // The page carries fonts, which the app's first download is spared. A failure goes to the crash screen.
    import('@bookstore/reader/html').then(
      ({ readerHtml }) => setHtml(readerHtml),
      (error: unknown) =>
        setHtml(() => {
          throw error;
        }),
    );
    return () => listening.abort();
  }, []);

  return (
    html && (
      <iframe
        ref={frame}
        name="reader"
        // Without one, a closing sheet that hands the focus back sets it to -1.
        tabIndex={0}
        title={title}
        srcDoc={html}
        sandbox="allow-scripts allow-same-origin"
        style={STYLE}
        onLoad={() => frame.current?.contentWindow?.focus()}
      />
    )
  );
}
