// The same keys, row by row, on each layout; then the shifted keys that give a letter in Russian.
const RUSSIAN = 'ёйцукенгшщзхъфывапролджэячсмитьбюёхъжэбю';
const ENGLISH = '`qwertyuiop[]asdfghjkl;\'zxcvbnm,.~{}:"<>';
const ESTONIAN = 'ˇqwertyuiopüõasdfghjklöäzxcvbnm,.~üõöä;:';

function keysOf(typedOn: string, meant: string): Map<string, string> {
  // Reversed, so that a plain key wins over a shifted one.
  return new Map([...typedOn].map((key, index) => [key, meant.charAt(index)] as const).reverse());
}

const FROM_RUSSIAN = [keysOf(RUSSIAN, ENGLISH), keysOf(RUSSIAN, ESTONIAN)];
const TO_RUSSIAN = [keysOf(ENGLISH, RUSSIAN), keysOf(ESTONIAN, RUSSIAN)];

export function isCyrillic(text: string): boolean {
  return /\p{Script=Cyrillic}/u.test(text);
}

/** What the same key presses give on the other alphabet's layouts: "djqyf" was meant as "война". */
export function onOtherLayouts(query: string): string[] {
  const keys = [...query.normalize().toLowerCase()];
  const layouts = isCyrillic(query) ? FROM_RUSSIAN : TO_RUSSIAN;
  return [...new Set(layouts.map((layout) => keys.map((key) => layout.get(key) ?? key).join('')))];
}
