const BASE_FONT_PIXELS = 16;
const PIXELS_A_POINT = 4 / 3;
const SIZE_KEYWORDS: Record<string, number> = {
  'xx-small': 0.6,
  'x-small': 0.75,
  small: 0.89,
  medium: 1,
  large: 1.2,
  'x-large': 1.5,
  'xx-large': 2,
};
const RENAMED: Record<string, string> = {
  'text-combine': 'text-combine-upright',
  'text-combine-horizontal': 'text-combine-upright',
};

const FIXED_SIZE = /(\bfont(?:-size)?\s*:[^;{}/\d.]*)([\d.]+)(px|pt)\b/gi;
const KEYWORD_SIZE = /(\bfont-size\s*:\s*)((?:xx?-)?(?:small|large)|medium)\b/gi;
const PAGE_BREAK = /\b(?:page-)?break-(before|after)\s*:\s*(?:always|page|left|right|recto|verso)\b/gi;
const GENERIC_SERIF = /(\bfont-family\s*:(?:[^;{}]*,)?\s*)serif(?=\s*(?:[;},!]|$))/gi;
const COLOUR_SCHEME = /\(\s*prefers-color-scheme\s*:\s*(\w+)\s*\)/gi;

/** The reader's theme need not be the phone's, so a book's dark rules would turn its line art white on white. */
export function inLightScheme(css: string): string {
  return css.replace(COLOUR_SCHEME, (_, scheme: string) =>
    /dark/i.test(scheme) ? '(width < 0)' : '(width >= 0)',
  );
}

/** Gives the properties that EPUB 3.0 prefixed their standard names. */
export function unprefix(css: string): string {
  return css
    .replace(/-epub-([a-z-]+)(?=\s*:)/gi, (_, property: string) => RENAMED[property] ?? property)
    .replace(/(text-combine-upright\s*:\s*)horizontal/gi, '$1all');
}

/** Makes a book's sizes follow the reader's font size, and its page breaks end a screen. */
export function makeReflowable(css: string): string {
  return css
    .replace(FIXED_SIZE, (_, property: string, size: string, unit: string) => {
      const pixels = Number(size) * (unit.toLowerCase() === 'pt' ? PIXELS_A_POINT : 1);
      return `${property}${Number((pixels / BASE_FONT_PIXELS).toFixed(4))}rem`;
    })
    .replace(KEYWORD_SIZE, (_, property: string, keyword: string) => {
      return `${property}${SIZE_KEYWORDS[keyword.toLowerCase()]}rem`;
    })
    .replace(PAGE_BREAK, 'break-$1: column')
    .replace(GENERIC_SERIF, '$1Literata, serif');
}
