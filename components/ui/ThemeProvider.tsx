import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { type AccentName, buildTheme, type ThemeMode } from '@/constants/theme';
import { ActiveTheme } from '@/hooks/useTheme';

interface Props {
  mode: ThemeMode;
  accent: AccentName;
  children: ReactNode;
}

/** Also colours what shows between and around screens: navigators, window and status bar. */
export function ThemeProvider({ mode, accent, children }: Props): ReactNode {
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = mode === 'system' ? phoneScheme : mode;
  const theme = useMemo(() => buildTheme(scheme, accent), [scheme, accent]);
  const { background } = theme.colors;

  const navigationTheme = useMemo(() => {
    const stock = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...stock, colors: { ...stock.colors, background } };
  }, [scheme, background]);

  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ActiveTheme value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationTheme value={navigationTheme}>{children}</NavigationTheme>
    </ActiveTheme>
  );
}
