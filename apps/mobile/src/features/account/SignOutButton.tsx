import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { confirm } from '@/platform/confirm';
import { hasUnsyncedWork, signOut } from '@/session/sign-out';
import { Button } from '@/ui/Button';
import { toastError } from '@/ui/toast';

export function SignOutButton(): ReactNode {
  const { t } = useI18n();
  const { mutate, isPending } = useMutation({ mutationFn: () => signOut(), onError: toastError });

  async function ask(): Promise<void> {
    const wouldLoseWork = hasUnsyncedWork();
    const isSure = await confirm({
      title: t(wouldLoseWork ? 'account.signOut.unsynced' : 'account.signOut.question'),
      message: t(wouldLoseWork ? 'account.signOut.unsyncedMessage' : 'account.signOut.message'),
      confirmLabel: t(wouldLoseWork ? 'account.signOut.anyway' : 'account.signOut.button'),
      destructive: wouldLoseWork,
    });
    if (isSure) mutate();
  }

  return (
    <Button
      variant="secondary"
      icon={LogOut}
      label={t('account.signOut.button')}
      loading={isPending}
      onPress={() => void ask()}
    />
  );
}
