import type { ReactNode } from 'react';

import { AccountBackground } from '@/features/account/AccountBackground';
import { AlertsBackground } from '@/features/alerts/AlertsBackground';
import { BillingBackground } from '@/features/billing/BillingBackground';
import { CheckoutBackground } from '@/features/checkout/CheckoutBackground';
import { LibraryBackground } from '@/features/library/LibraryBackground';
import { ReaderBackground } from '@/features/reader/ReaderBackground';
import { ShakeBackground } from '@/features/shake/ShakeBackground';
import { WishlistBackground } from '@/features/wishlist/WishlistBackground';
import { OfflineAnnouncement } from '@/ui/OfflineBanner';

/** What features keep doing whichever screen is open: syncing, listening, finishing a purchase. */
export function Backgrounds(): ReactNode {
  return (
    <>
      <AccountBackground />
      <AlertsBackground />
      <BillingBackground />
      <CheckoutBackground />
      <LibraryBackground />
      <OfflineAnnouncement />
      <ReaderBackground />
      <ShakeBackground />
      <WishlistBackground />
    </>
  );
}
