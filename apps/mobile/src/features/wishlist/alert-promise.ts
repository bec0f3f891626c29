import { useProfile, useProfileChange } from '@/features/account/profile';
import { useI18n } from '@/i18n/use-i18n';
import { toast } from '@/ui/toast';

/** Promises an alert, unless the customer has wish list alerts off: then it offers to turn them on. */
export function useAlertPromise(): (promise: string) => void {
  const { t } = useI18n();
  const isMuted = useProfile().data?.notifyWishlist === false;
  const { mutate } = useProfileChange();
  const action = { label: t('wishlist.notify.unmute'), onPress: () => mutate({ notifyWishlist: true }) };
  return (promise) => (isMuted ? toast(t('wishlist.notify.muted'), { action }) : toast(promise));
}
