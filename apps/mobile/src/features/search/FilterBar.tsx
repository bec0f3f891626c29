import { searchSorts, type SearchFilters, type SearchSort } from '@bookstore/domain/api/search';
import { formats } from '@bookstore/domain/books';
import { genreNames, genres } from '@bookstore/domain/genres';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';

import { languageNames } from '@/i18n/language-names';
import { useI18n } from '@/i18n/use-i18n';
import { Chip, ChipRow } from '@/ui/Chip';
import { ChoiceChip } from '@/ui/ChoiceChip';

import { PriceChip } from './PriceChip';

export interface Refinement extends SearchFilters {
  sort?: SearchSort;
}

interface Props {
  value: Refinement;
  onChange: (value: Refinement) => void;
}

export function FilterBar({ value, onChange }: Props): ReactNode {
  const { t, locale, languageName } = useI18n();
  const change = (part: Refinement): void => onChange({ ...value, ...part });

  return (
    <ChipRow>
      <Chip
        label={t('stock.in_stock')}
        selected={value.inStock === 'true'}
        onPress={() => change({ inStock: value.inStock ? undefined : 'true' })}
      />
      <ChoiceChip
        title={t('search.format')}
        anyLabel={t('common.all')}
        options={formats.map((format) => ({ value: format, label: t(`formats.${format}`) }))}
        value={value.format}
        onChange={(format) => change({ format })}
      />
      <ChoiceChip
        title={t('search.language')}
        anyLabel={t('common.all')}
        options={Object.keys(languageNames).map((code) => ({ value: code, label: languageName(code) }))}
        value={value.language}
        onChange={(language) => change({ language })}
      />
      <PriceChip range={value} onChange={change} />
      <ChoiceChip
        title={t('search.genre')}
        anyLabel={t('common.all')}
        options={genres.map((genre) => ({ value: genre, label: genreNames[genre][locale] }))}
        value={value.genre}
        onChange={(genre) => change({ genre })}
      />
      <ChoiceChip
        title={t('search.sort')}
        icon={ArrowUpDown}
        anyLabel={t('search.sorts.relevance')}
        options={searchSorts
          .filter((sort) => sort !== 'relevance')
          .map((sort) => ({ value: sort, label: t(`search.sorts.${sort}`) }))}
        value={value.sort}
        onChange={(sort) => change({ sort })}
      />
    </ChipRow>
  );
}
