import { paymentReturnPath } from '@bookstore/domain/payment-return';
import { brand } from '@bookstore/domain/brand';
import { openAuthSessionAsync } from 'expo-web-browser';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

import { ApiError } from '@/api/error';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/Button';
import { ErrorState } from '@/ui/ErrorState';
import { toast } from '@/ui/toast';

export interface PaymentPageProps {
  orderId: string;
  url: string;
  /** The page has sent the customer back. That says nothing sure about the payment. */
  onReturn: (url: string) => void;
}

export const RETURN_TO: 'app' | 'web' = 'app';

const STAYS_IN_PAGE = /^(https?|about|data|blob):/i;
// Every address must reach our own check, the app's scheme included.
const ANY_ORIGIN = ['*'];

/** A phone shows the page in a screen of the app. */
export function goToPaymentPage(_url: string, openScreen: () => void): void {
  openScreen();
}

/** Android's pages name an app as `intent://path#Intent;scheme=bank;end`, which only a browser understands. */
function toAppLink(url: string): string {
  return url.replace(/^intent:([^#]*)#Intent;(?:.*;)?scheme=([\w+.-]+);.*$/, '$2:$1');
}

export function PaymentPage({ orderId, url, onReturn }: PaymentPageProps): ReactNode {
  const { t } = useI18n();
  const [hasFailed, setFailed] = useState(false);
  const returnUrl = `${brand.scheme}://${paymentReturnPath(orderId)}`;
  const fail = (): void => setFailed(true);

  function mayLoad(request: { url: string }): boolean {
    if (STAYS_IN_PAGE.test(request.url)) return true;
    if (request.url.startsWith(returnUrl)) onReturn(request.url);
    else Linking.openURL(toAppLink(request.url)).catch(() => toast(t('checkout.page.noApp')));
    return false;
  }

  async function openInBrowser(): Promise<void> {
    const result = await openAuthSessionAsync(url, returnUrl);
    if (result.type === 'success') onReturn(result.url);
  }

  return (
    <>
      {hasFailed ? (
        <ErrorState error={new ApiError('try_later')} onRetry={() => setFailed(false)} />
      ) : (
        <WebView
          source={{ uri: url }}
          originWhitelist={ANY_ORIGIN}
          onShouldStartLoadWithRequest={mayLoad}
          onError={fail}
          // The system may end the page's process while the customer is in their bank's app, leaving it blank.
          onContentProcessDidTerminate={fail}
          onRenderProcessGone={fail}
          setSupportMultipleWindows={false}
          startInLoadingState
        />
      )}
      <Button label={t('checkout.page.openInBrowser')} variant="quiet" onPress={() => void openInBrowser()} />
    </>
  );
}
