import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { ThemePreference } from '../../store/domain/settings';
import { colorsByScheme } from '../ui/colors';
import { ColorSchemeContext } from '../ui/theme';

/** Applies one colour scheme to the app, the navigators, the status bar and the root view. */
export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ThemePreference }>): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  const navigationTheme = useMemo(() => {
    const { primary, background, surface, text, border, error } = colorsByScheme[scheme];
    return {
      ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
      colors: { primary, background, card: surface, text, border, notification: error },
    };
  }, [scheme]);
  useEffect(() => void setBackgroundColorAsync(colorsByScheme[scheme].background), [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ColorSchemeContext>
  );
}
