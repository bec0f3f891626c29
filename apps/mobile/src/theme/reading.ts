import { pageColours, type ThemeName } from '@bookstore/reader/settings';

import { darkTheme, lightTheme, type Theme } from './theme';

function onPaper(name: ThemeName, theme: Theme, colors: Partial<Theme['colors']> = {}): Theme {
  const { paper, ink, link } = pageColours[name];
  return { ...theme, colors: { ...theme.colors, background: paper, text: ink, accent: link, ...colors } };
}

/** The app's controls around a book, in the colours of its page. */
export const readingThemes: Record<ThemeName, Theme> = {
  light: onPaper('light', lightTheme),
  sepia: onPaper('sepia', lightTheme, {
    surface: '#FBF3E1',
    sunken: '#E9DABB',
    line: '#DECDA9',
    muted: '#64553F',
  }),
  dark: onPaper('dark', darkTheme),
};
