import type { OwnedBook } from '@bookstore/domain/api/library';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { useStored } from '@/storage/stored';
import { space } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import { copies } from './copies';
import { cancelDownload, download, type Transfer, useTransfer } from './downloads';
import { failureOf } from './failure';
import { ReadingLine } from './ReadingLine';
import { ShelfLink } from './ShelfLink';

interface State {
  book: OwnedBook;
  transfer: Transfer | undefined;
  isOnPhone: boolean;
}

function DownloadStatus({ book, transfer, isOnPhone }: State): ReactNode {
  const { t, number } = useI18n();
  if (transfer?.state === 'failed' && !isOnPhone) {
    return (
      <Text preset="caption" color="danger" role="alert">
        {t(`library.failures.${failureOf(transfer.error)}`)}
      </Text>
    );
  }
  const megabytes = Math.max(0.1, (book.file?.sizeBytes ?? 0) / 1e6);
  const size = number(megabytes, megabytes < 10 ? 1 : 0);
  const isRunning = transfer?.state === 'running';
  return (
    <Row gap="xs">
      {isOnPhone && !isRunning && <Icon icon={CircleCheck} color="success" size={15} />}
      <Text preset="caption" color="muted">
        {isRunning
          ? t('library.downloading', { percent: Math.round(transfer.fraction * 100), size })
          : isOnPhone
            ? t('library.downloaded')
            : t('library.notDownloaded', { size })}
      </Text>
    </Row>
  );
}

function RowButton({
  book: { id, title },
  transfer,
  isOnPhone,
  onMenu,
}: State & { onMenu: () => void }): ReactNode {
  const { t } = useI18n();
  if (transfer?.state === 'running') {
    return (
      <IconButton
        icon={CircleStop}
        label={t('library.cancel', { title })}
        onPress={() => cancelDownload('book', id)}
      />
    );
  }
  if (isOnPhone) return <IconButton icon={Ellipsis} label={t('library.more', { title })} onPress={onMenu} />;
  return (
    <IconButton
      icon={transfer ? RotateCw : CloudDownload}
      color="accent"
      label={t(transfer ? 'library.retry' : 'library.download', { title })}
      onPress={() => void download('book', id)}
    />
  );
}

interface Props {
  book: OwnedBook;
  progress: number | undefined;
  onMenu: (book: OwnedBook) => void;
}

export function LibraryRow({ book, progress, onMenu }: Props): ReactNode {
  const { t } = useI18n();
  const transfer = useTransfer('book', book.id);
  const state = { book, transfer, isOnPhone: book.id in useStored(copies.book) };
  return (
    <Row gap="sm" style={styles.row}>
      <ShelfLink book={book} coverWidth={62}>
        {transfer?.state === 'running' ? (
          <ProgressBar value={transfer.fraction} label={t('library.gettingBook')} color="muted" />
        ) : (
          <ReadingLine progress={progress} />
        )}
        <DownloadStatus {...state} />
      </ShelfLink>
      <RowButton {...state} onMenu={() => onMenu(book)} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.lg, marginRight: -space.sm } });
