import type { SearchFilters } from '@bookstore/domain/api/search';

import type { Term } from './terms';

/** Something that every book found must have, as a `tsquery`. */
export interface Condition {
  query: string;
  books: number;
  /** What reading its index entries costs, in rows fetched. */
  cost: number;
}

interface Probe extends Omit<Condition, 'cost'> {
  likelyBooks: number;
}

/** The arguments of `shop.search_candidates` that follow from the words. */
export interface Plan {
  terms: Term[];
  headings: string[];
  beginning: string;
  /** Each is a way to read the query: the terms that a book must match. */
  readings: Term[][];
}

export const ALL_FORMATS = ['#format:print', '#format:ebook'];
/** How many index entries cost as much as one row: the index can skip through a word's, but not a beginning's. */
const ENTRIES_A_ROW = { whole: 60, begun: 6 };
/** The words that cost most to read are English ones, and another language's index holds few of their entries. */
const SMALL_INDEX_SHARE = 0.05;
const CHANCE_EXPONENT = 0.7;
const FEW_ROWS = 20;
const MOST_HEADINGS = 12;

function quoted(word: string): string {
  return `'${word.replace(/['\\]/g, '$&$&')}'`;
}

export function allOf(conditions: Pick<Condition, 'query'>[]): string {
  return conditions.map(({ query }) => `(${query})`).join('&');
}

export function conditionOf(term: Term, { language = 'en' }: SearchFilters, allBooks: number): Condition {
  const { typed, variants, isUnfinished, completions } = term;
  const isOpen = isUnfinished && !completions;
  const words = [...variants.map(({ word }) => word), ...(completions ?? [])];
  const entries = term.books * (language === 'en' ? 1 : SMALL_INDEX_SHARE);
  return {
    query: (isOpen
      ? [...words.filter((word) => word !== typed).map(quoted), `${quoted(typed)}:*`]
      : words.map(quoted)
    ).join('|'),
    // A book with several of the words was counted for each.
    books: Math.min(term.books, Math.ceil(allBooks / 2)),
    cost: entries / ENTRIES_A_ROW[isOpen ? 'begun' : 'whole'],
  };
}

/** The facets that a book must have: one from each list. */
export function facetsOf({ format, language, genre }: SearchFilters): string[][] {
  return [
    format ? [`#format:${format}`] : ALL_FORMATS,
    ...(language ? [[`#language:${language}`]] : []),
    ...(genre ? [[`#genre:${genre}`]] : []),
  ];
}

export function facetCondition(facets: string[], counts: Record<string, number>): Condition {
  const books = facets.reduce((sum, facet) => sum + (counts[facet] ?? 0), 0);
  return { query: facets.map(quoted).join('|'), books, cost: books / ENTRIES_A_ROW.whole };
}

/**
 * The conditions worth asking the index for: the rarest, and each other one whose entries cost less to read
 * than the rows that it spares. The rows found are tested for the rest.
 */
export function probeOf(conditions: Condition[], allBooks: number): Probe {
  const rarestFirst = conditions.toSorted((a, b) => a.books - b.books);
  const chosen = rarestFirst.slice(0, 1);
  const fewest = Math.min(...conditions.map(({ books }) => books));
  let rows = fewest;
  for (const condition of rarestFirst.slice(1)) {
    // Words go together more often than chance would have it.
    const kept = (condition.books / allBooks) ** CHANCE_EXPONENT;
    if (rows < FEW_ROWS || condition.cost >= rows * (1 - kept)) continue;
    chosen.push(condition);
    rows *= kept;
  }
  return { query: allOf(chosen), books: fewest, likelyBooks: Math.ceil(rows) };
}

/** The likeliest whole titles that the terms spell. */
function phrasesOf(terms: Term[]): string[] {
  let phrases = [{ text: '', cost: 0 }];
  for (const { variants } of terms) {
    phrases = phrases
      .flatMap(({ text, cost }) =>
        variants.map((next) => ({ text: `${text} ${next.word}`, cost: cost + next.cost })),
      )
      .sort((a, b) => a.cost - b.cost)
      .slice(0, MOST_HEADINGS);
  }
  return terms.length > 0 ? phrases.map(({ text }) => text.slice(1)) : [];
}

/** Books with every word, and books titled as the query is without its first or last word. */
export function strictPlan(terms: Term[]): Plan {
  const shortened = [terms.slice(0, -1), terms.slice(1)].flatMap((rest) => phrasesOf(rest).slice(0, 1));
  return {
    terms,
    headings: [...phrasesOf(terms), ...shortened],
    beginning: terms.map(({ typed }) => typed).join(' '),
    readings: terms.every(({ books }) => books > 0) ? [terms] : [],
  };
}

/** Books that lack the words that no book has, or else any one word. At least half the words must stay. */
export function lenientPlan(terms: Term[], closeTerms: Term[]): Plan {
  const known = terms.filter(({ books }) => books > 0);
  const lessOne =
    known.length < terms.length && known.length < 4
      ? []
      : known.map((term) => known.filter((other) => other !== term));
  // The words that are spelled right get their own share, or their many look-alikes would crowd them out.
  const spelledRight = closeTerms.filter(({ isKnown }) => isKnown);
  const isCrowded = spelledRight.length < terms.length && lessOne.length === 0;
  const readings = [known, ...(isCrowded ? [spelledRight] : lessOne)].filter(
    (reading) => reading.length * 2 >= terms.length,
  );
  return {
    terms,
    headings: readings.flatMap((reading) => phrasesOf(reading).slice(0, 2)),
    beginning: '',
    readings,
  };
}
