import BookLock from 'lucide-react-native/icons/book-lock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Download from 'lucide-react-native/icons/download';
import { Fragment, type ReactNode, useEffect } from 'react';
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
import { type OpenBook, useOpenBook } from './open-book';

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

function Arriving({ bookId, kind }: Source): ReactNode {
  const { t } = useI18n();
  const transfer = useTransfer(kind, bookId);
  if (transfer?.state === 'failed') return <Failure bookId={bookId} kind={kind} error={transfer.error} />;

  const title = t(kind === 'sample' ? 'library.gettingSample' : 'library.gettingBook');
  const cancel = (): void => {
    cancelDownload(kind, bookId);
    goBack();
  };
  return (
    <EmptyState icon={Download} title={title}>
      <View style={{ width: '70%' }}>
        <ProgressBar value={transfer?.fraction ?? 0} label={title} />
      </View>
      <Button label={t('common.cancel')} variant="quiet" onPress={cancel} />
    </EmptyState>
  );
}

interface Props {
  bookId: string;
  sample?: boolean;
  children: (book: OpenBook) => ReactNode;
}

/** Hands its child a book from the phone's disk, and stands in for it while the book is on its way. */
export function BookGate({ bookId, sample, children }: Props): ReactNode {
  const kind = sample ? 'sample' : 'book';
  const { book, isOnPhone } = useOpenBook(bookId, kind);
  if (book) return <Fragment key={book.fileName}>{children(book)}</Fragment>;
  return (
    !isOnPhone && (
      <Screen>
        <Arriving bookId={bookId} kind={kind} />
      </Screen>
    )
  );
}
