import { getBook } from '@bookstore/domain/api/catalogue';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/api/queries';
import { download, useTransfer } from '@/features/library/downloads';
import { failureOf } from '@/features/library/failure';
import { useOwnedBook } from '@/features/library/queries';
import { useI18n } from '@/i18n/use-i18n';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { BuyBar } from './BuyBar';

function TheRest({ bookId }: { bookId: string }): ReactNode {
  const { t } = useI18n();
  const transfer = useTransfer('book', bookId);
  const start = (): void => void download('book', bookId);
  if (!transfer) return <Button label={t('library.continueReading')} onPress={start} />;
  if (transfer.state === 'running')
    return <ProgressBar value={transfer.fraction} label={t('library.gettingBook')} />;
  const action = { label: t('common.retry'), onPress: start };
  return <Banner tone="error" text={t(`library.failures.${failureOf(transfer.error)}`)} action={action} />;
}

function Offer({ bookId }: { bookId: string }): ReactNode {
  const { t, errorText } = useI18n();
  const { data, error, refetch } = useApiQuery(getBook, { params: { id: bookId } });
  if (data) return <BuyBar book={data} offer={data.ebook} />;
  if (!error) return <Skeleton height={50} />;
  return (
    <Banner text={errorText(error)} action={{ label: t('common.retry'), onPress: () => void refetch() }} />
  );
}

/** Shown on a sample's last page. Once the book is bought and downloaded, it takes the sample's place. */
export function SampleEnd({ bookId }: { bookId: string }): ReactNode {
  const { t } = useI18n();
  const isOwned = useOwnedBook(bookId) !== undefined;
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text preset="heading" heading={2}>
          {t('billing.sampleEnd')}
        </Text>
        <Text color="muted">{t(isOwned ? 'billing.restIsYours' : 'billing.carryOn')}</Text>
      </Column>
      {isOwned ? <TheRest bookId={bookId} /> : <Offer bookId={bookId} />}
    </Column>
  );
}
