import interCyrillic from '@fontsource/inter/files/inter-cyrillic-400-normal.woff2';
import interBoldCyrillic from '@fontsource/inter/files/inter-cyrillic-600-normal.woff2';
import interLatin from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import interBoldLatin from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import interExtended from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import interBoldExtended from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2';
import ranges from '@fontsource/inter/unicode.json';
import italicCyrillic from '@fontsource/literata/files/literata-cyrillic-400-italic.woff2';
import literataCyrillic from '@fontsource/literata/files/literata-cyrillic-400-normal.woff2';
import literataBoldCyrillic from '@fontsource/literata/files/literata-cyrillic-600-normal.woff2';
import italicLatin from '@fontsource/literata/files/literata-latin-400-italic.woff2';
import literataLatin from '@fontsource/literata/files/literata-latin-400-normal.woff2';
import literataBoldLatin from '@fontsource/literata/files/literata-latin-600-normal.woff2';
import italicExtended from '@fontsource/literata/files/literata-latin-ext-400-italic.woff2';
import literataExtended from '@fontsource/literata/files/literata-latin-ext-400-normal.woff2';
import literataBoldExtended from '@fontsource/literata/files/literata-latin-ext-600-normal.woff2';

const SANS = 'Inter, system-ui, sans-serif';
const SERIF = 'Literata, Georgia, serif';

export const fonts = {
  sans: { fontFamily: SANS, fontWeight: '400' },
  sansBold: { fontFamily: SANS, fontWeight: '600' },
  serif: { fontFamily: SERIF, fontWeight: '400' },
  serifItalic: { fontFamily: SERIF, fontWeight: '400', fontStyle: 'italic' },
  serifBold: { fontFamily: SERIF, fontWeight: '600' },
} as const;

const unicodeRanges = [ranges.cyrillic, ranges['latin-ext'], ranges.latin];

const faces = [
  { family: 'Inter', weight: '400', files: [interCyrillic, interExtended, interLatin] },
  { family: 'Inter', weight: '600', files: [interBoldCyrillic, interBoldExtended, interBoldLatin] },
  { family: 'Literata', weight: '400', files: [literataCyrillic, literataExtended, literataLatin] },
  {
    family: 'Literata',
    weight: '400',
    style: 'italic',
    files: [italicCyrillic, italicExtended, italicLatin],
  },
  {
    family: 'Literata',
    weight: '600',
    files: [literataBoldCyrillic, literataBoldExtended, literataBoldLatin],
  },
];

/** Only declares the faces: the browser fetches an alphabet when a page first shows it. */
export function loadFonts(): Promise<void> {
  for (const { family, files, ...look } of faces) {
    files.forEach((file, index) => {
      const descriptors = { ...look, display: 'swap', unicodeRange: unicodeRanges[index] } as const;
      document.fonts.add(new FontFace(family, `url("${file}")`, descriptors));
    });
  }
  return Promise.resolve();
}
