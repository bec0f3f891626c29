import type { Failure } from '@bookstore/reader/failure';
import BookX from 'lucide-react-native/icons/book-x';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { goBack } from '@/navigation/navigate';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function Unreadable({ failure }: { failure: Failure }): ReactNode {
  const { t } = useI18n();
  return (
    <Screen>
      <EmptyState
        icon={BookX}
        title={t('reader.failure.title')}
        message={t(`reader.failure.${failure}`)}
        action={{ label: t('reader.failure.close'), onPress: goBack }}
      />
    </Screen>
  );
}
