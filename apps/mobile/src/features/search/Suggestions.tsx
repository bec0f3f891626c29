import type { Suggestion } from '@bookstore/domain/api/search';
import Library from 'lucide-react-native/icons/library';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { GUTTER } from '@/theme/tokens';
import { Chip, ChipRow } from '@/ui/Chip';

import { shortened } from './shortened';

const icons = { author: UserRound, series: Library, title: Search };

interface Props {
  suggestions: Suggestion[];
  onPick: (suggestion: Suggestion) => void;
}

export function Suggestions({ suggestions, onPick }: Props): ReactNode {
  const { t } = useI18n();
  if (suggestions.length === 0) return null;
  return (
    <View role="group" aria-label={t('search.suggestions')} style={{ marginHorizontal: -GUTTER }}>
      <ChipRow>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion.kind + suggestion.text}
            icon={icons[suggestion.kind]}
            label={t(`search.suggest.${suggestion.kind}`, { text: shortened(suggestion.text) })}
            onPress={() => onPick(suggestion)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
