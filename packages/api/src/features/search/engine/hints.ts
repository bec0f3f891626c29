import type { Suggestion } from '@bookstore/domain/api/search';

import { isComplete, type Match } from './rank';
import type { Term } from './terms';

const MOST_OF_A_KIND = 3;

/** The author, series and title of this book that the query is a part of. */
function namesOf(match: Match): Suggestion[] {
  const { author, isSeries, titleFit, book } = match;
  const names: Suggestion[] = [];
  if (author) names.push({ kind: 'author', text: author });
  if (isSeries && book.series) names.push({ kind: 'series', text: book.series });
  if (isComplete(match) && titleFit === 'beginning') names.push({ kind: 'title', text: book.hit.title });
  return names;
}

/** In the order of their books, since a phone has room for only the first two or three. */
export function suggestionsOf(matches: Match[]): Suggestion[] {
  const seen = { author: new Set<string>(), series: new Set<string>(), title: new Set<string>() };
  return matches.flatMap(namesOf).filter(({ kind, text }) => {
    const isWanted = seen[kind].size < MOST_OF_A_KIND && !seen[kind].has(text.toLowerCase());
    if (isWanted) seen[kind].add(text.toLowerCase());
    return isWanted;
  });
}

/** A folded word as the book itself spells it, found by its place among the words around it. */
function asWritten(word: string, { book }: Match): string {
  const texts = [book.hit.title, book.series ?? '', ...book.hit.authors];
  const foldedTexts = [book.foldedTitle, book.foldedSeries ?? '', ...book.foldedAuthors];
  for (const [index, foldedText] of foldedTexts.entries()) {
    const folded = foldedText.split(' ');
    const written = texts[index]?.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [];
    const spelled = written.length === folded.length && written[folded.indexOf(word)];
    if (spelled) return spelled.normalize().toLowerCase();
  }
  return word;
}

/** The query as the best match spells it. */
export function spellingOf(best: Match): string {
  return best.words.flatMap((word) => (word === undefined ? [] : asWritten(word, best))).join(' ');
}

export function isCorrected(best: Match, terms: Term[]): boolean {
  return terms.some(({ variants }, index) =>
    variants.some(({ word, isCorrection }) => isCorrection && word === best.words[index]),
  );
}
