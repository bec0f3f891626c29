import { getLibrary } from '@bookstore/domain/api/library';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { unlessOffline } from '@/api/connection';
import { ApiError } from '@/api/error';
import { apiQuery } from '@/api/queries';
import { queryClient } from '@/api/query-client';
import { useI18n } from '@/i18n/use-i18n';
import { Button } from '@/ui/Button';
import { toast, toastError } from '@/ui/toast';

import { deliverUnfinished } from './receipts';

/** The stores forget a finished consumable, so what is owned comes from the shop, whatever the store says. */
async function restore(): Promise<number> {
  const [delivery] = await Promise.allSettled([deliverUnfinished()]);
  const { items } = await queryClient.fetchQuery({ ...apiQuery(getLibrary, {}), staleTime: 0 });
  if (delivery.status === 'rejected') throw delivery.reason;
  return items.length;
}

export function RestoreButton(): ReactNode {
  const { t } = useI18n();
  const { mutate, isPending } = useMutation({
    mutationFn: () => unlessOffline(restore),
    onSuccess: (count) => toast(count > 0 ? t('billing.restored', { count }) : t('billing.nothingToRestore')),
    onError: (error) => (error instanceof ApiError ? toastError(error) : toast(t('billing.storeFailed'))),
  });
  return <Button label={t('billing.restore')} variant="quiet" loading={isPending} onPress={mutate} />;
}
