// Hermes has no Intl.Segmenter and Postgres knows no graphemes, so both count with these two patterns.
// Their twin is shop.character_count, and a test holds the two together.
const PAIR = /\r\n|[\u{1f1e6}-\u{1f1ff}]{2}/gu;
const JOINED_EMOJI = String.raw`\u200d[\u2190-\u2bff\u{1f000}-\u{1faff}]`;
const MARKS = [
  String.raw`\u0300-\u036f\u0483-\u0489\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670`,
  String.raw`\u0900-\u0903\u093a-\u093c\u093e-\u094f\u0951-\u0957\u0962\u0963\u0e31\u0e33-\u0e3a\u0e47-\u0e4e\u1160-\u11ff`,
  String.raw`\u1ab0-\u1aff\u1dc0-\u1dff\u200c\u200d\u20d0-\u20ff\u3099\u309a\ufe00-\ufe0f\ufe20-\ufe2f`,
  String.raw`\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}\u{e0100}-\u{e01ef}`,
].join('');
// eslint-disable-next-line no-misleading-character-class -- each mark is meant to match by itself
const JOINED_TO_THE_LAST = new RegExp(`${JOINED_EMOJI}|[${MARKS}]`, 'gu');

/** Length as a person counts it: an accented letter, a flag or a family of emoji is one character. */
export function characterCount(text: string): number {
  return [...text.replace(PAIR, ' ').replace(JOINED_TO_THE_LAST, '')].length;
}

export interface Length {
  least: number;
  most: number;
}

/** What is wrong with a text's length, if anything. Space around the text does not count. */
export function lengthFault(text: string, { least, most }: Length): 'too_short' | 'too_long' | null {
  const count = characterCount(text.trim());
  if (count < least) return 'too_short';
  return count > most ? 'too_long' : null;
}
