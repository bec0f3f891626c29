import inter from '../../assets/fonts/Inter_400Regular.woff2';
import interBold from '../../assets/fonts/Inter_600SemiBold.woff2';
import literata from '../../assets/fonts/Literata_400Regular.woff2';
import literataItalic from '../../assets/fonts/Literata_400Regular_Italic.woff2';
import literataBold from '../../assets/fonts/Literata_600SemiBold.woff2';

const SANS = 'Inter, system-ui, sans-serif';
const SERIF = 'Literata, Georgia, serif';

export const fonts = {
  sans: { fontFamily: SANS, fontWeight: '400' },
  sansBold: { fontFamily: SANS, fontWeight: '600' },
  serif: { fontFamily: SERIF, fontWeight: '400' },
  serifItalic: { fontFamily: SERIF, fontWeight: '400', fontStyle: 'italic' },
  serifBold: { fontFamily: SERIF, fontWeight: '600' },
} as const;

const faces = [
  { family: 'Inter', weight: '400', file: inter },
  { family: 'Inter', weight: '600', file: interBold },
  { family: 'Literata', weight: '400', file: literata },
  { family: 'Literata', weight: '400', style: 'italic', file: literataItalic },
  { family: 'Literata', weight: '600', file: literataBold },
];

/** Only declares the faces: the browser fetches each when a page first shows it. `scripts/fonts.ts` makes the files. */
export function loadFonts(): Promise<void> {
  const sheet = document.createElement('style');
  sheet.append(
    ...faces.map(
      ({ family, weight, style = 'normal', file }) =>
        `@font-face{font-family:${family};font-weight:${weight};font-style:${style};font-display:swap;src:url("${file}")}`,
    ),
  );
  document.head.append(sheet);
  return Promise.resolve();
}
