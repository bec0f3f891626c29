const LETTERS = 'a-zà-öø-žа-яё';
const VOWELS = 'aeiouyõäöüаеёиоуыэюя';
const SOFT_HYPHEN = '\u00ad';
/** This many letters of a title fill a row of the narrowest phone, at the usual text size and at 200%. */
const LONG_WORD = { usual: 18, doubled: 8 };
const SHORTEST_PART = 2;

const WORD = new RegExp(`[${LETTERS}]{${LONG_WORD.doubled},}`, 'gi');
/** Estonian and Russian break before the last consonant ahead of a vowel. English keeps "sh" and its kin whole. */
const SYLLABLE = new RegExp(`[${VOWELS}][^${VOWELS}]*?(?=(?:[cgpstw]h|[^${VOWELS}йъь])[${VOWELS}])`, 'gi');

/**
 * Marks where words too long for a line may break. iOS has no hyphenation for an app's text, and elsewhere it
 * follows the system's language, while a title may be in any.
 */
export function hyphenate(text: string, fontScale: number): string {
  const longWord = LONG_WORD.usual - (LONG_WORD.usual - LONG_WORD.doubled) * (fontScale - 1);
  return text.replace(WORD, (word) =>
    word.length < longWord
      ? word
      : word.replace(SYLLABLE, (part, start: number) => {
          const end = start + part.length;
          return end < SHORTEST_PART || word.length - end <= SHORTEST_PART ? part : part + SOFT_HYPHEN;
        }),
  );
}
