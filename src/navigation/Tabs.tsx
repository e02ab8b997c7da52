import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { JournalScreen } from '@/screens/journal/JournalScreen';
import type { TabRoutes } from '@/screens/routes';
import { HomeScreen } from '@/screens/session/HomeScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { TabDock } from './TabDock';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const drawDock = (props: BottomTabBarProps) => <TabDock {...props} />;

export function Tabs() {
  return (
    <Navigator tabBar={drawDock} screenOptions={{ headerShown: false }}>
      <Screen name="Home" component={HomeScreen} />
      <Screen name="Journal" component={JournalScreen} />
      <Screen name="History" component={HistoryScreen} />
      <Screen name="Settings" component={SettingsScreen} />
    </Navigator>
  );
}
