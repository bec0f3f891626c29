import { isCyrillic } from './keyboard';
import { slipsBetween } from './slips';

type KnownWord = [word: string, books: number, sound: string];

/** What `shop.look_up_words` knows of one typed word. */
export interface WordEntry {
  word: string;
  sounds: string[];
  books: number;
  /** For the last word: the books with a word that begins so, counted over its first completions. */
  booksBegun: number;
  hasMoreCompletions: boolean;
  /** The longer words that it begins, when they are few. */
  completions: string[] | null;
  /** An unknown word as two known ones. */
  split: string | null;
  alike: KnownWord[];
  near: KnownWord[];
  far: KnownWord[];
}

/** A catalogue word that a typed word may stand for. */
export interface Variant {
  word: string;
  books: number;
  /** 0 for the word as typed, and about 1 for each slip. */
  cost: number;
  isCorrection: boolean;
}

export interface Term {
  typed: string;
  /** The likeliest first. */
  variants: Variant[];
  /** Whether it also stands for every word that it begins. */
  isUnfinished: boolean;
  completions: WordEntry['completions'];
  /** Whether the catalogue has it as typed, whole or begun. */
  isKnown: boolean;
  /** About how many books it matches. */
  books: number;
}

export const COMPLETION_COST = 0.15;
const SAME_SOUND_COST = 0.2;
const SHORT_SAME_SOUND_COST = 0.6;
const MOST_OF_A_SORT = 12;
/** Completions past the counted ones are guessed at. */
const UNCOUNTED_FACTOR = 8;

/** How far from the typed word to go: the lengths from which a word may hold one, two and three slips. */
const SLIPS_FROM_LENGTH = { close: [3, 7], loose: [3, 5], distant: [3, 4, 6] };
export type Reach = keyof typeof SLIPS_FROM_LENGTH;

function slipsAllowed(typed: string, reach: Reach): number {
  return SLIPS_FROM_LENGTH[reach].filter((length) => typed.length >= length).length;
}

function soundCost(entry: WordEntry, [word, , sound]: KnownWord, isLast: boolean): number {
  const isOtherAlphabet = isCyrillic(word) !== isCyrillic(entry.word);
  // Russian has one spelling, so мой is never мои; and short Latin words sound alike by chance.
  if (!isOtherAlphabet && (isCyrillic(word) || entry.word.length < 5)) return Infinity;

  // A letter or two of a Russian word is not yet a foreign name.
  if (isCyrillic(entry.word) && isLast && entry.word.length < 3) return Infinity;
  // A Latin spelling is about as long as the Russian one, or longer.
  if (isCyrillic(entry.word) && word.length < entry.word.length - 2) return Infinity;

  const cost = isOtherAlphabet || entry.word.length >= 8 ? SAME_SOUND_COST : SHORT_SAME_SOUND_COST;
  if (entry.sounds.includes(sound)) return cost;
  if (!isOtherAlphabet) return Infinity;
  if (isLast && entry.sounds.some((heard) => sound.startsWith(heard))) return cost + 2 * COMPLETION_COST;
  const isOneOff = entry.sounds.some((heard) => heard.length > 4 && slipsBetween(heard, sound).whole === 1);
  return isOneOff ? cost + 1 : Infinity;
}

function slipCost(typed: string, word: string, isLast: boolean, reach: Reach): number {
  const { whole, beginning } = slipsBetween(typed, word);
  const asWhole = whole <= slipsAllowed(typed, reach) ? whole : Infinity;
  const asBegun =
    isLast && beginning === 1 && slipsAllowed(typed, reach) > 1 ? 1 + 2 * COMPLETION_COST : Infinity;
  return Math.min(asWhole, asBegun);
}

const byLikelihood = (a: Variant, b: Variant): number => a.cost - b.cost || b.books - a.books;

function termOf(entry: WordEntry, isLast: boolean, reach: Reach): Term {
  const typed = entry.word;
  const isUnfinished = isLast && entry.booksBegun > entry.books;
  const found = new Map<string, Variant>();
  if (entry.books > 0) found.set(typed, { word: typed, books: entry.books, cost: 0, isCorrection: false });

  for (const [index, known] of [...entry.near, ...entry.far, ...entry.alike].entries()) {
    const [word, books] = known;
    if (found.has(word) || (isUnfinished && word.startsWith(typed))) continue;
    const isNear = index < entry.near.length + entry.far.length;
    const bySlip = isNear ? slipCost(typed, word, isLast, reach) : Infinity;
    const bySound = soundCost(entry, known, isLast);
    const cost = Math.min(bySlip, bySound);
    if (cost < Infinity) found.set(word, { word, books, cost, isCorrection: bySlip < bySound });
  }

  // Each sort has its own share, so that many sound-alikes cannot crowd out the one right correction.
  const likeliest = (isCorrection: boolean) =>
    [...found.values()]
      .filter((variant) => variant.isCorrection === isCorrection)
      .sort(byLikelihood)
      .slice(0, MOST_OF_A_SORT);
  const variants = [...likeliest(false), ...likeliest(true)].sort(byLikelihood);
  const completed = (entry.booksBegun - entry.books) * (entry.hasMoreCompletions ? UNCOUNTED_FACTOR : 1);
  return {
    typed,
    variants,
    isUnfinished,
    completions: entry.completions,
    isKnown: entry.booksBegun > 0,
    books: variants.reduce((sum, variant) => sum + variant.books, completed),
  };
}

export function termsOf(entries: WordEntry[], reach: Reach): Term[] {
  return entries.map((entry, index) => termOf(entry, index === entries.length - 1, reach));
}

/** Lets each unknown term stand for those of these words that are a slip or two from it. */
export function withNearWords(terms: Term[], words: Set<string>): Term[] {
  return terms.map((term) => {
    if (term.isKnown) return term;
    const allowed = slipsAllowed(term.typed, 'loose');
    const more = [...words]
      .filter((word) => Math.abs(word.length - term.typed.length) <= allowed && !/^\d/.test(word))
      .filter((word) => term.variants.every((variant) => variant.word !== word))
      .map((word) => ({ word, books: 1, cost: slipsBetween(term.typed, word).whole, isCorrection: true }))
      .filter(({ cost }) => cost <= allowed);
    return { ...term, variants: [...term.variants, ...more], books: term.books + more.length };
  });
}
