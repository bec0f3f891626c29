import createHyphenator from 'hyphen';

import { HYPHENATED_LANGUAGES, readAsset } from './assets';

export const SOFT_HYPHEN = '\u00AD';

const LONG_WORD = /\p{L}{6,}/gu;

export type Hyphenate = (text: string) => string;

const hyphenators = new Map<string, Hyphenate>();

/** Null for a language that is left to the browser's own dictionaries. */
export function hyphenatorFor(languageTag: string): Hyphenate | null {
  const language = HYPHENATED_LANGUAGES.find((code) => languageTag.split('-')[0] === code);
  if (!language) return null;
  if (!hyphenators.has(language)) {
    const hyphenateWord = createHyphenator(readAsset(language), { html: false }) as Hyphenate;
    hyphenators.set(language, (text) => text.replace(LONG_WORD, (word) => hyphenateWord(word)));
  }
  return hyphenators.get(language) ?? null;
}
