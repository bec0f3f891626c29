import { useEffect, type ReactNode } from 'react';

import type { PaymentPageProps } from './payment-page';

export const RETURN_TO = 'web';

/** The tab itself goes there: banks refuse to be framed, and the address bar shows who is asking for the card. */
export function goToPaymentPage(url: string): void {
  location.assign(url);
}

export function PaymentPage({ url }: PaymentPageProps): ReactNode {
  useEffect(() => location.replace(url), [url]);
  return null;
}
