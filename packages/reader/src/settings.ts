export const THEME_NAMES = ['light', 'sepia', 'dark'] as const;
export const TYPEFACES = ['original', 'serif', 'sans'] as const;
export const HIGHLIGHT_COLOURS = ['yellow', 'green', 'blue', 'pink'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];
export type Typeface = (typeof TYPEFACES)[number];
export type HighlightColour = (typeof HIGHLIGHT_COLOURS)[number];

export interface Settings {
  theme: ThemeName;
  typeface: Typeface;
  /** In CSS pixels. */
  fontSize: number;
  /** As a multiple of the font size. */
  lineHeight: number;
  /** On each side, in CSS pixels. */
  margin: number;
  flow: 'pages' | 'scroll';
  hyphenate: boolean;
}

export interface PageColours {
  paper: string;
  ink: string;
  link: string;
  highlights: Record<HighlightColour, string>;
}

export const pageColours: Record<ThemeName, PageColours> = {
  light: {
    paper: '#FFFDF9',
    ink: '#1F1B16',
    link: '#9E2A36',
    highlights: { yellow: '#FBE9A0', green: '#CDEBC5', blue: '#CDE3F7', pink: '#F9D3DA' },
  },
  sepia: {
    paper: '#F3E7CF',
    ink: '#3B2F20',
    link: '#8E2530',
    highlights: { yellow: '#EDD596', green: '#CBDDAE', blue: '#C6D8DF', pink: '#EFC6BE' },
  },
  dark: {
    paper: '#171412',
    ink: '#E4DCD0',
    link: '#F0919A',
    highlights: { yellow: '#574715', green: '#24472D', blue: '#233F59', pink: '#5A2B36' },
  },
};

export const defaultSettings: Settings = {
  theme: 'light',
  typeface: 'original',
  fontSize: 18,
  lineHeight: 1.5,
  margin: 24,
  flow: 'pages',
  hyphenate: true,
};
