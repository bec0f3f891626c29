import type { SearchFilters, SearchReply, SearchSort } from '@bookstore/domain/api/search';

import type { Database } from '../../../database/database';
import { isCorrected, spellingOf, suggestionsOf } from './hints';
import { onOtherLayouts } from './keyboard';
import { lenientPlan, type Plan, strictPlan } from './plan';
import { type Depth, gatherCandidates, lookUpWords, type Vocabulary } from './queries';
import { type Candidate, isComplete, isTitleAndExtra, type Match, rank, wordsOf } from './rank';
import { type Term, termsOf, withNearWords } from './terms';

export interface Search {
  query: string;
  filters: SearchFilters;
  sort: SearchSort;
  offset: number;
  limit: number;
}

/** One page of an engine's results. */
export interface Found extends Omit<SearchReply, 'nextCursor'> {
  hasMore: boolean;
}

export const NOTHING: Found = {
  items: [],
  hasMore: false,
  suggestions: [],
  correction: null,
  isFilteredOut: false,
};

const EVERY_ROW = 2 ** 30;
/** Each adds its books after those of the one before, so that pages never repeat or skip a book. */
const DEPTHS: Depth[] = [
  { scan: 600, keep: 30 },
  { scan: 3000, keep: 80 },
  { scan: 50_000, keep: 300 },
  { scan: EVERY_ROW, keep: 2000 },
];
/** Another order sorts one set of the best matches, and looks further only if filters leave it small. */
const SORTED_DEPTHS: Depth[] = [
  { scan: 5000, keep: 500 },
  { scan: EVERY_ROW, keep: 500 },
];
/** A word too long to be known by chance, in so few books that their own words can explain the other terms. */
const TELLING = { letters: 7, books: 15 };
const ENOUGH_TO_SORT = 100;
/** Enough to tell whether anything matches. */
const GLANCE: Depth[] = [{ scan: 600, keep: 2 }];

const orders: Record<Exclude<SearchSort, 'relevance'>, (a: Candidate, b: Candidate) => number> = {
  popular: (a, b) => b.popularity - a.popularity,
  price: (a, b) => a.hit.priceCents - b.hit.priceCents,
  price_desc: (a, b) => b.hit.priceCents - a.hit.priceCents,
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
  const strictly = async (text: string): Promise<Attempt> => {
    const known = text === query ? words : (await lookUpWords(db, text, filters, 'close')).words;
    return { query: text, plan: strictPlan(termsOf(known, 'close')), facetCounts, isLenient: false };
  };

  const asTyped = await strictly(query);
  // "harrypotter" is two words, unless one slip explains it.
  const isRunTogether = asTyped.plan.terms.some(
    ({ variants }, index) => words[index]?.split && variants.every(({ cost }) => cost >= 2),
  );
  if (isRunTogether) yield await strictly(words.map(({ word, split }) => split ?? word).join(' '));
  // When the nearest words found are two slips away, so are others that only a wider look finds.
  const [only, second] = asTyped.plan.terms;
  const isUnsure = only && !second && !only.isKnown && (only.variants[0]?.cost ?? 0) >= 2;
  if (!isUnsure) yield asTyped;

  const isMostlyUnknown =
    words.filter(({ word, books }) => books === 0 || word.length < 3).length * 2 > words.length;
  for (const retyped of isMostlyUnknown && !isUnsure ? onOtherLayouts(query) : [])
    yield await strictly(retyped);

  const hasTellingWord = asTyped.plan.terms.some(
    ({ typed, isKnown, books }) => isKnown && books <= TELLING.books && typed.length >= TELLING.letters,
  );
  const looser = await lookUpWords(db, query, filters, 'loose', !hasTellingWord);
  yield {
    query,
    plan: lenientPlan(termsOf(looser.words, 'loose'), asTyped.plan.terms),
    facetCounts,
    isLenient: true,
  };
}

interface Matches {
  matches: Match[];
  terms: Term[];
  /** Whether more books match than were looked at. */
  isCut: boolean;
}

/** At least `wanted` works if that many match, one book for each. */
async function matchesOf(
  db: Database,
  { query, plan: firstPlan, facetCounts, isLenient }: Attempt,
  { filters, sort }: Pick<Search, 'filters' | 'sort'>,
  wanted: number,
  depths = sort === 'relevance' ? DEPTHS : SORTED_DEPTHS,
): Promise<Matches> {
  const works = new Map<string, Match>();
  let plan = firstPlan;
  let isCut = false;
  for (const depth of depths) {
    const gathered = await gatherCandidates(db, plan, filters, facetCounts, depth);
    const { candidates } = gathered;
    isCut = gathered.isCut;
    if (isLenient) plan = { ...plan, terms: withNearWords(plan.terms, new Set(candidates.flatMap(wordsOf))) };
    let matches = rank(candidates, plan.terms, query);
    if (sort !== 'relevance') {
      works.clear();
      if (matches.some(isComplete)) matches = matches.filter(isComplete);
      matches.sort((a, b) => orders[sort](a.book, b.book));
    }
    if (isLenient || matches.some((match) => isComplete(match) || isTitleAndExtra(match, plan.terms))) {
      for (const match of matches)
        if (!works.has(match.book.hit.workId)) works.set(match.book.hit.workId, match);
    }
    if (!isCut || works.size >= (sort === 'relevance' ? wanted : ENOUGH_TO_SORT)) break;
    // Once books that lack a word are being left out, there is no point in fetching more of them.
    if (isLenient && matches.length > 0 && matches.every(isComplete)) plan = strictPlan(plan.terms);
  }
  return { matches: [...works.values()], terms: plan.terms, isCut };
}

const UNFILTERED = { filters: {}, sort: 'relevance' } as const;

/** A spelling that finds books, further from the query than we would go unasked. */
async function distantSpelling(db: Database, query: string): Promise<string | null> {
  const { words, facets: facetCounts } = await lookUpWords(db, query, {}, 'distant');
  if (words.length === 0) return null;
  const attempt = { query, plan: strictPlan(termsOf(words, 'distant')), facetCounts, isLenient: false };
  const [best] = (await matchesOf(db, attempt, UNFILTERED, 1)).matches;
  return best ? spellingOf(best) : null;
}

export async function searchPostgres(db: Database, search: Search): Promise<Found> {
  const end = search.offset + search.limit;
  const isFiltered = Object.values(search.filters).some((value) => value !== undefined);

  for await (const attempt of attemptsAt(db, search)) {
    const { matches, terms, isCut } = await matchesOf(db, attempt, search, end + 1);
    const [best] = matches;
    if (best) {
      const isRespelled = attempt.query !== search.query || !isComplete(best) || isCorrected(best, terms);
      return {
        items: matches.slice(search.offset, end).map(({ book }) => book.hit),
        hasMore: matches.length > end,
        suggestions: search.offset === 0 ? suggestionsOf(matches) : [],
        correction: isRespelled ? spellingOf(best) : null,
        isFilteredOut: false,
        isSortedInPart: isCut && search.sort !== 'relevance',
      };
    }
    // Loosening the query would pass off other books as the ones that the filters hide.
    if (isFiltered && (await matchesOf(db, attempt, UNFILTERED, 1, GLANCE)).matches.length > 0) {
      return { ...NOTHING, isFilteredOut: true };
    }
  }
  return { ...NOTHING, correction: await distantSpelling(db, search.query) };
}
