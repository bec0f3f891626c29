import type { Book } from '@bookstore/domain/api/catalogue';
import { searchBooks, type SearchHit, type Suggestion } from '@bookstore/domain/api/search';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useApiPages } from '@/api/queries';
import { BookRowsSkeleton } from '@/features/book/BookRow';
import { openBook } from '@/features/book/open-book';
import { useI18n } from '@/i18n/use-i18n';
import { open } from '@/navigation/navigate';
import { space } from '@/theme/tokens';
import { EndlessList } from '@/ui/EndlessList';
import { Column } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import type { Refinement } from './FilterBar';
import { HitRow } from './HitRow';
import { NoResults } from './NoResults';
import { rememberSearch } from './recent';
import { RecentSearches } from './RecentSearches';
import { Suggestions } from './Suggestions';

const workOf = (hit: SearchHit): string => hit.workId;

interface Props {
  q: string;
  refinement: Refinement;
  onSearch: (query: string) => void;
  onClearFilters: () => void;
}

export function SearchResults({ q, refinement, onSearch, onClearFilters }: Props): ReactNode {
  const { t } = useI18n();
  const query = { q, ...refinement };
  const isIdle = q === '' && Object.values(refinement).every((value) => value === undefined);
  // Each reply is kept under its own query, so a slow one never replaces a newer one.
  const results = useApiPages(searchBooks, { query }, { placeholderData: keepPreviousData, persist: isIdle });
  const reply = results.data?.pages[0];
  const hasItems = !!reply?.items.length;

  function leave(): void {
    rememberSearch(q);
    Keyboard.dismiss();
  }

  function openHit(book: Book): void {
    leave();
    openBook(book);
  }

  function follow({ kind, text }: Suggestion): void {
    if (kind === 'title') return onSearch(text);
    leave();
    open(kind === 'author' ? 'Author' : 'Series', { name: text });
  }

  const header = isIdle ? (
    <Column gap="lg" style={{ paddingTop: space.md }}>
      <RecentSearches onPick={onSearch} />
      {hasItems && <Section title={t('search.popular')} />}
    </Column>
  ) : (
    <>
      <Suggestions suggestions={reply?.suggestions ?? []} onPick={follow} />
      {hasItems && !!reply.correction && (
        <Text preset="caption" color="muted" role="status" style={{ paddingTop: space.sm }}>
          {t('search.showing', { correction: reply.correction })}
        </Text>
      )}
      {reply?.isSortedInPart && (
        <Text preset="caption" color="muted" role="status" style={{ paddingTop: space.sm }}>
          {t('search.sortedInPart')}
        </Text>
      )}
    </>
  );

  return (
    <EndlessList
      // Other results start from the top.
      key={`${reply?.items[0]?.id} ${JSON.stringify(refinement)}`}
      query={results}
      keyOf={workOf}
      renderItem={(hit) => <HitRow hit={hit} onPress={openHit} />}
      header={header}
      skeleton={<BookRowsSkeleton />}
      empty={reply && <NoResults reply={reply} onClearFilters={onClearFilters} onCorrect={onSearch} />}
    />
  );
}
