import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { use, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ColorSchemeContext, useColors } from '@/hooks/use-colors';

const MODAL_OPTIONS = { presentation: 'modal' } as const;

export function RootStack(): ReactNode {
  const colors = useColors();
  const baseTheme = use(ColorSchemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
    >
      <Stack
        screenOptions={{ headerShown: false }}
        // Each screen measures its own insets, because an iOS sheet starts below the status bar.
        screenLayout={({ children }) => <SafeAreaProvider>{children}</SafeAreaProvider>}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="triggers" />
        <Stack.Screen name="episode/new" options={MODAL_OPTIONS} />
        <Stack.Screen name="episode/[id]" options={MODAL_OPTIONS} />
        <Stack.Screen name="export" options={MODAL_OPTIONS} />
      </Stack>
    </ThemeProvider>
  );
}
