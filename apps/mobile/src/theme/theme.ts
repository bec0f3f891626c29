import { brand } from '@bookstore/domain/brand';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export type ColorRole = keyof typeof brand.colors.light;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
}

export const lightTheme: Theme = { isDark: false, colors: brand.colors.light };
export const darkTheme: Theme = { isDark: true, colors: brand.colors.dark };

/** Follows the system. A screen with a look of its own provides another theme to its children. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook that gives styles for the current theme, built once a theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
