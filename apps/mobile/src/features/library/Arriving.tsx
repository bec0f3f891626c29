import BookLock from 'lucide-react-native/icons/book-lock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { onReconnect } from '@/api/connection';
import { hasCode } from '@/api/error';
import { useI18n } from '@/i18n/use-i18n';
import { goBack, replace, withAccount } from '@/navigation/navigate';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';

import type { Kind } from './copies';
import { cancelDownload, download, useTransfer } from './downloads';
import { failureOf } from './failure';

interface Source {
  bookId: string;
  kind: Kind;
}

function Failure({ bookId, kind, error }: Source & { error: unknown }): ReactNode {
  const { t } = useI18n();
  const retry = (): void => void download(kind, bookId);
  useEffect(() => onReconnect(() => void download(kind, bookId)), [kind, bookId]);

  if (hasCode(error, 'not_signed_in')) {
    const action = { label: t('common.signIn'), onPress: () => withAccount(retry) };
    return <EmptyState icon={BookLock} title={t('states.signInTitle')} action={action} />;
  }
  if (hasCode(error, 'not_owned')) {
    const action = { label: t('library.aboutBook'), onPress: () => replace('Book', { id: bookId }) };
    return <EmptyState icon={BookLock} title={t('library.notOwned')} action={action} />;
  }
  if (hasCode(error, 'offline', 'not_found')) return <ErrorState error={error} onRetry={retry} />;
  const failure = failureOf(error);
  return (
    <EmptyState
      icon={CloudAlert}
      title={t(`library.failures.${failure}`)}
      message={t(`library.advice.${failure}`)}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

function Progress({ bookId, kind, fraction }: Source & { fraction: number }): ReactNode {
  const { t } = useI18n();
  const title = t(kind === 'sample' ? 'library.gettingSample' : 'library.gettingBook');
  const cancel = (): void => {
    cancelDownload(kind, bookId);
    goBack();
  };
  return (
    <EmptyState icon={Download} title={title}>
      <View style={{ width: '70%' }}>
        <ProgressBar value={fraction} label={title} />
      </View>
      <Button label={t('common.cancel')} variant="quiet" onPress={cancel} />
    </EmptyState>
  );
}

/** Stands in for a book while it is on its way to the phone. */
export function Arriving(source: Source): ReactNode {
  const transfer = useTransfer(source.kind, source.bookId);
  return (
    <Screen>
      {transfer?.state === 'failed' ? (
        <Failure {...source} error={transfer.error} />
      ) : (
        <Progress {...source} fraction={transfer?.fraction ?? 0} />
      )}
    </Screen>
  );
}
