import type { SearchFilters, SearchReply, SearchSort } from '@bookstore/domain/api/search';

import type { Database } from '../../../database/database';
import { isCorrected, spellingOf, suggestionsOf } from './hints';
import { onOtherLayouts } from './keyboard';
import { lenientPlan, type Plan, strictPlan } from './plan';
import { type Depth, gatherCandidates, lookUpWords, type Vocabulary } from './queries';
import { type Candidate, isComplete, isTitleAndExtra, type Match, rank } from './rank';
import { termsOf } from './terms';

export interface Search {
  query: string;
  filters: SearchFilters;
  sort: SearchSort;
  offset: number;
  limit: number;
}

/** One page of an engine's results. */
export interface Found extends Omit<SearchReply, 'items' | 'nextCursor'> {
  bookIds: string[];
  hasMore: boolean;
}

export const NOTHING: Found = {
  bookIds: [],
  hasMore: false,
  suggestions: [],
  correction: null,
  isFilteredOut: false,
};

const FIRST_DEPTH: Depth = { scan: 600, keep: 40 };
const SORTED_DEPTH: Depth = { scan: 2 ** 30, keep: 1000 };
/** Each adds its books after those of the one before, so that pages never repeat or skip a book. */
const FURTHER_DEPTHS: Depth[] = [
  { scan: 5000, keep: 60 },
  { scan: 50_000, keep: 300 },
  { scan: 2 ** 30, keep: 2000 },
];

const orders: Record<Exclude<SearchSort, 'relevance'>, (a: Candidate, b: Candidate) => number> = {
  popular: (a, b) => b.popularity - a.popularity,
  price: (a, b) => a.priceCents - b.priceCents,
  price_desc: (a, b) => b.priceCents - a.priceCents,
  newest: (a, b) => (b.year ?? Number.MIN_SAFE_INTEGER) - (a.year ?? Number.MIN_SAFE_INTEGER),
};

/** One way of understanding the query. */
interface Attempt {
  query: string;
  plan: Plan;
  facetCounts: Vocabulary['facets'];
  /** Whether books that lack a word will do. */
  isLenient: boolean;
}

/** From the most literal to the most forgiving. Each is looked up only if those before it found nothing. */
async function* attemptsAt(db: Database, { query, filters }: Search): AsyncGenerator<Attempt> {
  const { words, facets: facetCounts } = await lookUpWords(db, query, filters, 'close');
  if (words.length === 0 && query !== '') return;
  yield { query, plan: strictPlan(termsOf(words, 'close')), facetCounts, isLenient: false };

  const isMostlyUnknown =
    words.filter(({ word, books }) => books === 0 || word.length < 3).length * 2 > words.length;
  for (const retyped of isMostlyUnknown ? onOtherLayouts(query) : []) {
    const retypedTerms = termsOf((await lookUpWords(db, retyped, filters, 'close')).words, 'close');
    yield { query: retyped, plan: strictPlan(retypedTerms), facetCounts, isLenient: false };
  }

  const looser = await lookUpWords(db, query, filters, 'loose');
  yield { query, plan: lenientPlan(termsOf(looser.words, 'loose')), facetCounts, isLenient: true };
}

/** At least `wanted` works if that many match, one book for each. */
async function matchesOf(
  db: Database,
  { query, plan, facetCounts, isLenient }: Attempt,
  { filters, sort }: Pick<Search, 'filters' | 'sort'>,
  wanted: number,
): Promise<Match[]> {
  const works = new Map<string, Match>();
  for (const depth of sort === 'relevance' ? [FIRST_DEPTH, ...FURTHER_DEPTHS] : [SORTED_DEPTH]) {
    const { candidates, isCut } = await gatherCandidates(db, plan, filters, facetCounts, depth);
    let matches = rank(candidates, plan.terms, query);
    if (sort !== 'relevance') {
      if (matches.some(isComplete)) matches = matches.filter(isComplete);
      matches.sort((a, b) => orders[sort](a.book, b.book));
    }
    if (isLenient || matches.some((match) => isComplete(match) || isTitleAndExtra(match, plan.terms))) {
      for (const match of matches) if (!works.has(match.book.workId)) works.set(match.book.workId, match);
    }
    if (!isCut || works.size >= wanted) break;
  }
  return [...works.values()];
}

const UNFILTERED = { filters: {}, sort: 'relevance' } as const;

/** A spelling that finds books, further from the query than we would go unasked. */
async function distantSpelling(db: Database, query: string): Promise<string | null> {
  const { words, facets: facetCounts } = await lookUpWords(db, query, {}, 'distant');
  if (words.length === 0) return null;
  const attempt = { query, plan: strictPlan(termsOf(words, 'distant')), facetCounts, isLenient: false };
  const [best] = await matchesOf(db, attempt, UNFILTERED, 1);
  return best ? spellingOf(best) : null;
}

export async function searchPostgres(db: Database, search: Search): Promise<Found> {
  const end = search.offset + search.limit;
  const isFiltered = Object.values(search.filters).some((value) => value !== undefined);

  for await (const attempt of attemptsAt(db, search)) {
    const matches = await matchesOf(db, attempt, search, end + 1);
    const [best] = matches;
    if (best) {
      const isRespelled = attempt.query !== search.query || isCorrected(best, attempt.plan.terms);
      return {
        bookIds: matches.slice(search.offset, end).map(({ book }) => book.id),
        hasMore: matches.length > end,
        suggestions: search.offset === 0 ? suggestionsOf(matches) : [],
        correction: isRespelled ? spellingOf(best) : null,
        isFilteredOut: false,
      };
    }
    // Loosening the query would pass off other books as the ones that the filters hide.
    if (isFiltered && (await matchesOf(db, attempt, UNFILTERED, 1)).length > 0) {
      return { ...NOTHING, isFilteredOut: true };
    }
  }
  return { ...NOTHING, correction: await distantSpelling(db, search.query) };
}
