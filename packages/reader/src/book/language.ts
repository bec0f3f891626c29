const OTHER_SPELLINGS: Record<string, string> = { est: 'et', ee: 'et', rus: 'ru', eng: 'en', und: '' };

function tidy(tag: string): string {
  const [language = '', ...rest] = tag.trim().split(/[-_]/);
  const code = language.toLowerCase();
  return [OTHER_SPELLINGS[code] ?? code, ...rest].join('-');
}

/** The language to hyphenate and speak a section in. Layout programs write "en" there unless told otherwise. */
export function likelyLanguage(ofSection: string, ofBook: string): string {
  const [section, book] = [tidy(ofSection), tidy(ofBook)];
  const isLeftOver = /^en\b/.test(section) && /^(?:et|ru)\b/.test(book);
  return isLeftOver ? book : section || book;
}
