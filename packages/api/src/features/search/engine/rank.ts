import type { SearchHit } from '@bookstore/domain/api/search';

import { isCyrillic } from './keyboard';
import { COMPLETION_COST, type Term } from './terms';

export interface Candidate {
  hit: SearchHit;
  popularity: number;
  year: number | null;
  series: string | null;
  /** The folded title without its subtitle. */
  heading: string;
  foldedTitle: string;
  foldedAuthors: string[];
  foldedSeries: string | null;
}

export interface Match {
  book: Candidate;
  score: number;
  /** For each term, the book's word that it matched. */
  words: (string | undefined)[];
  /** Whether the title is, or begins with, the terms that matched. */
  titleFit: 'whole' | 'beginning' | 'none';
  /** The author whose name holds every term. */
  author: string | undefined;
  isSeries: boolean;
  namesAnAuthor: boolean;
}

/** A whole title outweighs everything that is not about the words; popularity reaches about 4. */
const WEIGHT = {
  slip: 6,
  missingWord: 12,
  wholeTitle: 9,
  titleBeginning: 4,
  author: 6,
  series: 4,
  titleCovered: 2,
  surnameAndTitle: 1.5,
  sameAccents: 3.5,
  sameLetters: 0.4,
  tenfoldPopularity: 0.55,
  inStock: 0.3,
  printed: 0.01,
};

/** What it costs to take this word for the term; Infinity when it is another word. */
function costOf(term: Term, word: string | undefined): number {
  if (word === undefined) return Infinity;
  if (word === term.typed) return 0;
  if (term.isUnfinished && word.startsWith(term.typed)) return COMPLETION_COST;
  return term.variants.find((variant) => variant.word === word)?.cost ?? Infinity;
}

/** Russian titles are typed in Latin letters, but only names are typed the other way round. */
function spells(term: Term, titleWord = ''): boolean {
  return costOf(term, titleWord) < Infinity && (isCyrillic(titleWord) || !isCyrillic(term.typed));
}

function bestWord(term: Term, words: string[]): string | undefined {
  let best: string | undefined;
  for (const word of words) if (costOf(term, word) < costOf(term, best)) best = word;
  return best;
}

/** Whether each term has a word of its own in the name. */
function holdsAll(name: string[], terms: Term[]): boolean {
  return terms.length > 0 && terms.length <= name.length && terms.every((term) => bestWord(term, name));
}

/** The query before folding, which tells "Sõda" from "Soda". */
interface Spelling {
  whole: string;
  accentedWords: string[];
}

function spellingScore({ title, authors }: SearchHit, { whole, accentedWords }: Spelling): number {
  const written = [title, ...authors].join('\n').normalize().toLowerCase();
  const hasSameAccents = accentedWords.length > 0 && accentedWords.every((word) => written.includes(word));
  return (hasSameAccents ? WEIGHT.sameAccents : 0) + (written.startsWith(whole) ? WEIGHT.sameLetters : 0);
}

export function wordsOf({ foldedTitle, foldedAuthors, foldedSeries }: Candidate): string[] {
  return [foldedTitle, ...foldedAuthors, ...(foldedSeries === null ? [] : [foldedSeries])]
    .join(' ')
    .split(' ');
}

function matchOf(book: Candidate, terms: Term[], spelling: Spelling): Match {
  const title = book.foldedTitle.split(' ');
  const headingLength = book.heading.split(' ').length;
  const names = book.foldedAuthors.map((name) => name.split(' '));
  const series = book.foldedSeries?.split(' ') ?? [];
  const allWords = wordsOf(book);

  const anywhere = terms.map((term) => bestWord(term, allWords));
  const matched = terms.filter((_, index) => anywhere[index] !== undefined);
  const inOrder = matched.length > 0 && matched.every((term, index) => spells(term, title[index]));
  const words = inOrder ? terms.map((term) => title[matched.indexOf(term)]) : anywhere;
  const cost = matched.reduce((sum, term) => sum + costOf(term, words[terms.indexOf(term)]), 0);

  const last = terms.at(-1);
  const isLastWhole = !last?.isUnfinished || costOf(last, words.at(-1)) !== COMPLETION_COST;
  const isWhole = inOrder && isLastWhole && [headingLength, title.length].includes(matched.length);
  // "Harry Potter: A Pop-Up Book" is not what "harry potter" means, though "Emma (Collected Works)" is "emma".
  const isPartOfTitle = matched.length < title.length && /^[^([]*[:;]/.test(book.hit.title);
  const author = book.hit.authors[names.findIndex((name) => holdsAll(name, terms))];
  const isSeries = holdsAll(series, terms);
  const covered = title.slice(0, headingLength).filter((word) => words.includes(word)).length;
  const namesAnAuthor = !inOrder && names.some((name) => name.some((word) => words.includes(word)));

  const fit = Math.max(
    isWhole && !isPartOfTitle ? WEIGHT.wholeTitle : 0,
    inOrder ? WEIGHT.titleBeginning : 0,
    author && isLastWhole && terms.some(({ typed }) => typed.length > 1) ? WEIGHT.author : 0,
    author ? WEIGHT.titleBeginning / 2 : 0,
    isSeries ? WEIGHT.series : 0,
    namesAnAuthor && covered > 0 ? WEIGHT.surnameAndTitle : 0,
  );
  const score =
    fit -
    WEIGHT.slip * cost -
    WEIGHT.missingWord * (terms.length - matched.length) +
    (WEIGHT.titleCovered * covered) / (headingLength + (isPartOfTitle ? 1 : 0)) +
    spellingScore(book.hit, spelling) +
    WEIGHT.tenfoldPopularity * Math.log10(1 + book.popularity) +
    (book.hit.stockQty === 0 ? 0 : WEIGHT.inStock) +
    (book.hit.format === 'print' ? WEIGHT.printed : 0);

  const titleFit = isWhole ? 'whole' : inOrder ? 'beginning' : 'none';
  return { book, score, words, titleFit, author, isSeries, namesAnAuthor };
}

export function isComplete({ words }: Match): boolean {
  return !words.includes(undefined);
}

/** Whether the query is a title and one word too many, such as "paperback". */
export function isTitleAndExtra({ titleFit, words }: Match, terms: Term[]): boolean {
  // Beside a one-word title, an unknown word is more likely a badly mistyped part of another.
  return titleFit === 'whole' && (terms.length > 2 || terms[words.indexOf(undefined)]?.isKnown === true);
}

/** The best first. Books that lack a word are left out when the query plainly means one that has them all. */
export function rank(candidates: Candidate[], terms: Term[], query: string): Match[] {
  const whole = query.normalize().toLowerCase();
  const accentedWords = whole.match(/\p{L}+/gu)?.filter((word) => /[^a-zа-я]/.test(word)) ?? [];
  const matches = candidates
    .map((book) => matchOf(book, terms, { whole, accentedWords }))
    .sort((a, b) => b.score - a.score || (a.book.hit.id < b.book.hit.id ? -1 : 1));

  const [best] = matches;
  const isPlain =
    best && isComplete(best) && (best.titleFit !== 'none' || best.namesAnAuthor || best.isSeries);
  return isPlain ? matches.filter(isComplete) : matches;
}
