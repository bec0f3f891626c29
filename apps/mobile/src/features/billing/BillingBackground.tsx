import { type ReactNode, useEffect } from 'react';

import { billing } from '@/platform/billing';
import { currentAccount } from '@/session/account';

import { resendUnfinished, useUnfinishedPurchases } from './queries';
import { deliver } from './receipts';

export function BillingBackground(): ReactNode {
  useUnfinishedPurchases();
  // While nobody is signed in, a purchase waits in the store.
  useEffect(
    () => billing.listen((receipt) => currentAccount() && void deliver(receipt).catch(resendUnfinished)),
    [],
  );
  return null;
}
