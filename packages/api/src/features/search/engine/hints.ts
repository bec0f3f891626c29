import type { Suggestion } from '@bookstore/domain/api/search';

import { isComplete, type Match } from './rank';
import type { Term } from './terms';

const MOST_OF_A_KIND = 3;

/** Authors, series and titles that the query is a part of, from the best matches. */
export function suggestionsOf(matches: Match[]): Suggestion[] {
  const firstFew = (
    kind: Suggestion['kind'],
    textOf: (match: Match) => string | null | undefined | false,
  ) => {
    const texts = new Map<string, Suggestion>();
    for (const match of matches) {
      const text = texts.size < MOST_OF_A_KIND && textOf(match);
      if (text && !texts.has(text.toLowerCase())) texts.set(text.toLowerCase(), { kind, text });
    }
    return [...texts.values()];
  };
  return [
    ...firstFew('author', ({ author }) => author),
    ...firstFew('series', ({ isSeries, book }) => isSeries && book.series),
    ...firstFew(
      'title',
      (match) => isComplete(match) && match.titleFit === 'beginning' && match.book.hit.title,
    ),
  ];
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
