import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { COLOURS, type Scheme } from '@/theme/colours';
import { SchemeScope } from '@/theme/scheme';

type AppLookProps = { appearance: Scheme | 'system'; children: ReactNode };

// Turns the app light or dark, with the parts that the system draws: bars, pickers and the window behind.
export function AppLook({ appearance, children }: AppLookProps): ReactNode {
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? phoneScheme : appearance;
  const { page } = COLOURS[scheme];
  const navigation = scheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => colorScheme.set(appearance), [appearance]);
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <ThemeProvider value={{ ...navigation, colors: { ...navigation.colors, background: page } }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <SchemeScope scheme={scheme}>{children}</SchemeScope>
    </ThemeProvider>
  );
}
