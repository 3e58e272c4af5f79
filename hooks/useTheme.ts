import { createContext, use } from 'react';
import type { StyleSheet } from 'react-native';
import { buildTheme, DEFAULT_ACCENT, type Theme } from '@/constants/theme';

export const ActiveTheme = createContext<Theme>(buildTheme('light', DEFAULT_ACCENT));

export function useTheme(): Theme {
  return use(ActiveTheme);
}

/** Makes a hook whose styles are built once a theme and shared by every caller. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const cache = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = cache.get(theme) ?? build(theme);
    cache.set(theme, styles);
    return styles;
  };
}
