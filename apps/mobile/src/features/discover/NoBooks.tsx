import BookDashed from 'lucide-react-native/icons/book-dashed';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { useStored } from '@/storage/stored';
import { EmptyState } from '@/ui/EmptyState';

import { readingLanguages } from './languages';

/** The empty state of a list that "Languages I read" narrows. It says so when that may be the cause. */
export function NoBooks({ title, message }: { title?: string; message?: string }): ReactNode {
  const { t } = useI18n();
  const isNarrowed = useStored(readingLanguages).length > 0;
  return (
    <EmptyState
      icon={BookDashed}
      title={title ?? t('discover.noBooks')}
      message={isNarrowed ? t('discover.noneInLanguages') : (message ?? t('discover.comeBack'))}
      action={
        isNarrowed
          ? { label: t('discover.showAllLanguages'), onPress: () => readingLanguages.set([]) }
          : undefined
      }
    />
  );
}
