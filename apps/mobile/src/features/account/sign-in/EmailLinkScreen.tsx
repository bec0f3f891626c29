import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import { type ReactNode, useEffect, useState } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { open, replace } from '@/navigation/navigate';
import { currentAccount } from '@/session/account';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { TextSkeleton } from '@/ui/Skeleton';

import { signInWithLink } from './auth-calls';
import { lastLink } from './last-link';
import { NewPasswordStep } from './RecoverySteps';

/** Where the link in a confirmation or reset e-mail lands. It never replaces an account that is signed in. */
export function EmailLinkScreen(): ReactNode {
  const { t } = useI18n();
  const [url] = useState(() => (currentAccount() ? null : lastLink()));
  const { mutate, data, error } = useMutation({ mutationFn: signInWithLink });

  useEffect(() => {
    if (url !== null) mutate(url);
  }, [url, mutate]);

  if (data?.isRecovery) return <NewPasswordStep />;

  function outcome(): ReactNode {
    if (error) {
      const action = { label: t('common.signIn'), onPress: () => replace('SignIn') };
      return (
        <EmptyState
          icon={MailX}
          title={t('account.link.stale')}
          message={t('account.link.staleMessage')}
          action={action}
        />
      );
    }
    if (!data && url !== null) return <TextSkeleton />;
    const action = { label: t('account.code.submit'), onPress: () => open('Account') };
    return (
      <EmptyState
        icon={MailCheck}
        isSuccess
        title={t(data ? 'account.link.confirmed' : 'account.link.signedIn')}
        action={action}
      />
    );
  }

  return <Screen pageTitle={t('account.signIn.title')}>{outcome()}</Screen>;
}
