import { getTiers } from '@bookstore/domain/api/billing';
import { useQuery } from '@tanstack/react-query';

import { api } from '@/api/client';
import { isTemporary } from '@/api/error';
import { PUBLIC, queryClient } from '@/api/query-client';
import { useI18n } from '@/i18n/use-i18n';
import { billing } from '@/platform/billing';
import { currentAccount, useAccount } from '@/session/account';

import { deliverUnfinished } from './receipts';

const PRICES_LAST_MS = 3_600_000;
const RESEND_MS = 30_000;

async function fetchStorePrices(): Promise<Record<number, string | undefined>> {
  const { items } = await api(getTiers);
  const texts = items.length > 0 ? await billing.fetchPrices?.(items.map((tier) => tier.productId)) : {};
  return Object.fromEntries(items.map(({ priceCents, productId }) => [priceCents, texts?.[productId]]));
}

/** Words an e-book's price as the customer's app store does, and in euros until the store has answered. */
export function useStorePrice(): (cents: number) => string {
  const { money } = useI18n();
  const { data } = useQuery({
    queryKey: [PUBLIC, 'store-prices'],
    queryFn: fetchStorePrices,
    enabled: billing.fetchPrices !== null,
    staleTime: PRICES_LAST_MS,
    // Every row of a list asks, and a store that is down would be asked again for each.
    retryOnMount: false,
  });
  return (cents) => data?.[cents] ?? money(cents);
}

const unfinishedKey = (): unknown[] => [currentAccount()?.id, 'unfinished-purchases'];

/** Sends what the store still holds: at launch, sign-in, reconnection and return, until it gets through. */
export function useUnfinishedPurchases(): void {
  useQuery({
    queryKey: unfinishedKey(),
    queryFn: deliverUnfinished,
    enabled: useAccount() !== null,
    staleTime: 0,
    refetchInterval: ({ state }) => isTemporary(state.error) && RESEND_MS,
  });
}

export function resendUnfinished(): void {
  void queryClient.invalidateQueries({ queryKey: unfinishedKey() });
}
