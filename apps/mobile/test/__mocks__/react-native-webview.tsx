import { useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';

export const webViewHandle = { postMessage: jest.fn(), injectJavaScript: jest.fn(), reload: jest.fn() };

export function WebView({ ref, ...props }: { ref?: Ref<typeof webViewHandle> }) {
  useImperativeHandle(ref, () => webViewHandle);
  return <View testID="webview" {...props} />;
}
