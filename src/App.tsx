import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Appearance, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ToastHost } from '@/components/Toast';
import { ScreenshotUpkeep } from '@/features/trades/ScreenshotUpkeep';
import { Navigation } from '@/navigation/Navigation';
import { CrashScreen, DataErrorScreen } from '@/screens/FailureScreens';
import { StartingScreen } from '@/screens/StartingScreen';
import { recordError } from '@/services/errorLog';
import type { Host } from '@/services/runner';
import { AppStoreContext, createAppStore, useAppStore } from '@/store/appStore';
import { useKeepCurrent } from '@/store/useKeepCurrent';
import { usePreference } from '@/store/usePreference';
import { ThemeProvider } from '@/theme/ThemeProvider';

function Contents() {
  const { runner, overviewStore, catchUpOrShowFault } = useAppStore();
  useKeepCurrent();
  const [appearance] = usePreference('appearance');
  const hasOverview = useStore(overviewStore, ({ overview }) => overview !== null);
  const fault = useStore(overviewStore, (state) => state.fault);

  // Android's navigation bar follows the app's night mode: see MainActivity.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <ThemeProvider appearance={appearance}>
      {/* A fault hides the screens without unmounting them, so that what was typed stays. */}
      <View style={fault === null ? styles.fill : styles.hidden}>
        <ErrorBoundary
          FallbackComponent={CrashScreen}
          onError={(error) => recordError(runner, error)}
        >
          {hasOverview ? <Navigation /> : <StartingScreen />}
        </ErrorBoundary>
      </View>
      {fault !== null && (
        <DataErrorScreen cause={fault} onRetry={() => void catchUpOrShowFault()} />
      )}
      {hasOverview && <ScreenshotUpkeep />}
      <ToastHost />
    </ThemeProvider>
  );
}

export function App({ host }: { host: Host }) {
  const [store] = useState(() => createAppStore(host));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppStoreContext value={store}>
            <QueryClientProvider client={store.queryClient}>
              <Contents />
            </QueryClientProvider>
          </AppStoreContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
