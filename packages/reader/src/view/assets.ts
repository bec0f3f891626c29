import type createHyphenator from 'hyphen';

export const FONT_SUBSETS = ['latin', 'latin-ext', 'cyrillic'];

/** iOS has no Estonian dictionary, and desktop browsers may have neither. */
export const HYPHENATED_LANGUAGES = ['et', 'ru'] as const;

type Patterns = Parameters<typeof createHyphenator>[0];

/** What the build puts into the page beside its script. */
export interface Assets extends Record<(typeof HYPHENATED_LANGUAGES)[number], Patterns> {
  fonts: { base64: string; weight: string; style: string; unicodeRange: string }[];
}

export function readAsset<Name extends keyof Assets>(name: Name): Assets[Name] {
  return JSON.parse(document.getElementById(name)?.textContent ?? '') as Assets[Name];
}
