import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastProvider } from '@/components/ui/toast-provider';
import { COLOR_SCHEMES } from '@/constants/colors';
import { JournalContext } from '@/features/journal/journal-hooks';
import { ColorSchemeContext } from '@/hooks/use-colors';

import { FailureScreen } from './failure-screen';
import { LaunchGate } from './launch-gate';
import { RootStack } from './root-stack';
import { useJournalLifecycle } from './use-journal-lifecycle';

export function AppShell(): ReactNode {
  const journal = useJournalLifecycle();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const backgroundColor = COLOR_SCHEMES[colorScheme].page;

  useEffect(() => {
    void setBackgroundColorAsync(backgroundColor);
  }, [backgroundColor]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
      <StatusBar style="auto" />
      <KeyboardProvider preload={false}>
        <ColorSchemeContext value={colorScheme}>
          <JournalContext value={journal}>
            <LaunchGate>
              <ErrorBoundary
                onError={() => journal.diagnostics.report('app_error', 'render_failed')}
                fallbackRender={({ resetErrorBoundary }) => (
                  <FailureScreen failure="render-error" onRetry={resetErrorBoundary} />
                )}
              >
                <ToastProvider>
                  <RootStack />
                </ToastProvider>
              </ErrorBoundary>
            </LaunchGate>
          </JournalContext>
        </ColorSchemeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
