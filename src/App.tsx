import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ToastHost } from '@/components/Toast';
import { ScreenshotUpkeep } from '@/features/trades/ScreenshotUpkeep';
import { Navigation } from '@/navigation/Navigation';
import { DataErrorScreen } from '@/screens/DataErrorScreen';
import { StartingScreen } from '@/screens/StartingScreen';
import type { Host } from '@/services/runner';
import { AppStoreContext, createAppStore, useAppStore } from '@/store/appStore';
import { useKeepCurrent } from '@/store/useKeepCurrent';
import { usePreference } from '@/store/useOverview';
import { ThemeProvider } from '@/theme/ThemeProvider';

function Contents() {
  const store = useAppStore();
  useKeepCurrent(store);
  const [appearance] = usePreference('appearance');
  const hasOverview = useStore(store.shown, ({ overview }) => overview !== null);
  const fault = useStore(store.shown, (shown) => shown.fault);

  return (
    <ThemeProvider appearance={appearance}>
      {/* A fault hides the screens without unmounting them, so that what was typed stays. */}
      <View style={fault === null ? styles.fill : styles.hidden}>
        {hasOverview ? <Navigation /> : <StartingScreen />}
      </View>
      {fault !== null && (
        <DataErrorScreen fault={fault} onRetry={() => void store.catchUpOrShowFault()} />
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
            <Contents />
          </AppStoreContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
