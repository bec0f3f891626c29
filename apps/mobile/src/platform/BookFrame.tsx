import { readerHtml } from '@bookstore/reader/html';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { BookFrameProps } from './book-frame-props';

// Gives the page an origin of its own. The name is reserved, and nothing is fetched from it.
const SOURCE = { html: readerHtml, baseUrl: 'https://reader.invalid/' };
const OWN_PAGES = [SOURCE.baseUrl, 'about:blank'];
// The library hands whatever this list refuses to the system browser, without asking.
const EVERY_ORIGIN = ['*'];

/** The reader page, in a WebView that can go nowhere else. */
export function BookFrame({ ref, title, onMessage }: BookFrameProps): ReactNode {
  const webView = useRef<WebView>(null);
  const [starts, setStarts] = useState(0);
  const restart = (): void => setStarts(starts + 1);
  useImperativeHandle(ref, () => ({ post: (message) => webView.current?.postMessage(message) }), []);

  return (
    <WebView
      key={starts}
      ref={webView}
      aria-label={title}
      source={SOURCE}
      style={styles.frame}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => OWN_PAGES.includes(url)}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      // The system's text size would break fixed pages. It sets the reader's first font size instead.
      textZoom={100}
      setBuiltInZoomControls={false}
      allowsLinkPreview={false}
      dataDetectorTypes="none"
      scrollEnabled={false}
      overScrollMode="never"
      automaticallyAdjustContentInsets={false}
    />
  );
}

const styles = StyleSheet.create({ frame: { backgroundColor: 'transparent' } });
