import { createGiftLink, getWishlist, revokeGiftLink } from '@bookstore/domain/api/wishlist';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { api } from '@/api/client';
import { webLink } from '@/api/config';
import { invalidate } from '@/api/queries';
import { useI18n } from '@/i18n/use-i18n';
import { shareLink } from '@/platform/share';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { toast, toastError } from '@/ui/toast';

import { useSavedWishlist } from './wishes';

export function GiftLinkPanel(): ReactNode {
  const { t } = useI18n();
  const token = useSavedWishlist().data?.giftToken;
  const path = `/gifts/${token}`;
  const create = useMutation({
    mutationFn: () => api(createGiftLink),
    onSuccess: () => invalidate(getWishlist),
    onError: toastError,
  });
  const revoke = useMutation({
    mutationFn: () => api(revokeGiftLink),
    onSuccess: () => invalidate(getWishlist).then(() => toast(t('wishlist.gift.revoked'))),
    onError: toastError,
  });

  return (
    <>
      <Text color="muted">{t('wishlist.gift.explain')}</Text>
      {token ? (
        <>
          <Card>
            <Text preset="caption" selectable>
              {webLink(path)}
            </Text>
          </Card>
          <Button
            icon={Share}
            label={t('common.share')}
            onPress={() => void shareLink({ title: t('wishlist.gift.shareTitle'), path }).catch(toastError)}
          />
          <Button
            variant="quiet"
            label={t('wishlist.gift.revoke')}
            loading={revoke.isPending}
            onPress={() => revoke.mutate()}
          />
        </>
      ) : (
        <Button
          label={t('wishlist.gift.create')}
          loading={create.isPending}
          onPress={() => create.mutate()}
        />
      )}
    </>
  );
}
