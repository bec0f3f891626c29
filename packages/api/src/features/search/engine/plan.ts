import type { SearchFilters } from '@bookstore/domain/api/search';

import type { Term } from './terms';

/** Something that every book found must have, as a `tsquery`. */
export interface Condition {
  query: string;
  books: number;
}

/** The arguments of `shop.search_candidates` that follow from the words. */
export interface Plan {
  terms: Term[];
  headings: string[];
  beginning: string;
  /** Each is a way to read the query: the terms that a book must match. */
  readings: Term[][];
}

const ALL_FORMATS = ['#format:print', '#format:ebook'];
/** Reading an index entry costs about this fraction of fetching a row to test it. */
const PROBE_RATIO = 30;
const FEW_BOOKS = 50;
const MOST_HEADINGS = 12;

function quoted(word: string): string {
  return `'${word.replace(/['\\]/g, '$&$&')}'`;
}

export function allOf(conditions: Condition[]): string {
  return conditions.map(({ query }) => `(${query})`).join('&');
}

export function conditionOf({ typed, variants, isUnfinished, books }: Term): Condition {
  const words = variants.map(({ word }) => quoted(word));
  return { query: [...words, ...(isUnfinished ? [`${quoted(typed)}:*`] : [])].join('|'), books };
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
  return {
    query: facets.map(quoted).join('|'),
    books: facets.reduce((sum, facet) => sum + (counts[facet] ?? 0), 0),
  };
}

/** The conditions worth asking the index for: the rarest, and those not far commoner. */
export function probeOf(conditions: Condition[]): Condition {
  const fewest = Math.min(...conditions.map(({ books }) => books));
  const limit = fewest <= FEW_BOOKS ? FEW_BOOKS : fewest * PROBE_RATIO;
  return { query: allOf(conditions.filter(({ books }) => books <= limit)), books: fewest };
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
export function lenientPlan(terms: Term[]): Plan {
  const known = terms.filter(({ books }) => books > 0);
  const lessOne =
    known.length < terms.length && known.length < 4
      ? []
      : known.map((term) => known.filter((other) => other !== term));
  const readings = [known, ...lessOne].filter((reading) => reading.length * 2 >= terms.length);
  return {
    terms,
    headings: readings.flatMap((reading) => phrasesOf(reading).slice(0, 2)),
    beginning: '',
    readings,
  };
}
