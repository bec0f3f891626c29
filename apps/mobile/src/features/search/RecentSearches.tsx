import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/use-i18n';
import { useStored } from '@/storage/stored';
import { Button } from '@/ui/Button';
import { Chip, ChipRow } from '@/ui/Chip';
import { Section } from '@/ui/Section';
import { toast } from '@/ui/toast';

import { recentSearches } from './recent';
import { shortened } from './shortened';

export function RecentSearches({ onPick }: { onPick: (query: string) => void }): ReactNode {
  const { t } = useI18n();
  const queries = useStored(recentSearches);
  if (queries.length === 0) return null;

  function clear(): void {
    recentSearches.set([]);
    toast(t('search.recentCleared'), { undo: () => recentSearches.set(queries) });
  }

  return (
    <Section
      title={t('search.recent')}
      action={<Button label={t('search.clear')} variant="quiet" compact onPress={clear} />}
    >
      <ChipRow wrap>
        {queries.map((query) => (
          <Chip key={query} icon={History} label={shortened(query)} onPress={() => onPick(query)} />
        ))}
      </ChipRow>
    </Section>
  );
}
