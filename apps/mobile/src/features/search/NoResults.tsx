import type { SearchReply } from '@bookstore/domain/api/search';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { EmptyState } from '@/ui/EmptyState';

interface Props {
  reply: Pick<SearchReply, 'correction' | 'isFilteredOut'>;
  onClearFilters: () => void;
  onCorrect: (query: string) => void;
}

export function NoResults({
  reply: { correction, isFilteredOut },
  onClearFilters,
  onCorrect,
}: Props): ReactNode {
  const { t } = useI18n();
  if (isFilteredOut) {
    return (
      <EmptyState
        icon={FunnelX}
        title={t('search.filteredTitle')}
        message={t('search.filteredMessage')}
        action={{ label: t('search.clearFilters'), onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('search.noneTitle')}
      message={t('search.noneMessage')}
      action={
        correction
          ? { label: t('search.didYouMean', { correction }), onPress: () => onCorrect(correction) }
          : undefined
      }
    />
  );
}
