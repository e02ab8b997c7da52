import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { startTransition, useEffect, useState } from 'react';

import { ReadHabitsAhead } from '@/features/trades/useHabits';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { JournalScreen } from '@/screens/journal/JournalScreen';
import type { TabRoutes } from '@/screens/routes';
import { HomeScreen } from '@/screens/session/HomeScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { afterLull } from '@/store/afterLull';

import { TabDock } from './TabDock';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const drawDock = (props: BottomTabBarProps) => <TabDock {...props} />;

const HIDDEN_TABS = 3;

/** Once Home is showing, the other tabs are drawn behind it, one at a time. */
function useTabsDrawnAhead(): number {
  const [drawn, setDrawn] = useState(0);
  useEffect(() => {
    if (drawn === HIDDEN_TABS) return;
    return afterLull(() => startTransition(() => setDrawn(drawn + 1)));
  }, [drawn]);
  return drawn;
}

export function Tabs() {
  const drawn = useTabsDrawnAhead();

  return (
    <>
      <Navigator tabBar={drawDock} screenOptions={{ headerShown: false }}>
        <Screen name="Home" component={HomeScreen} />
        <Screen name="Journal" component={JournalScreen} options={{ lazy: drawn < 1 }} />
        <Screen name="History" component={HistoryScreen} options={{ lazy: drawn < 2 }} />
        <Screen name="Settings" component={SettingsScreen} options={{ lazy: drawn < 3 }} />
      </Navigator>
      <ReadHabitsAhead />
    </>
  );
}
