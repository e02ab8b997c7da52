import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { LockTestVerdict } from '@/features/blocker/LockTestVerdict';
import { NotificationUpkeep } from '@/features/reminders/NotificationUpkeep';
import { ErrandContext } from '@/features/session/BackToBroker';
import type { StackRoutes } from '@/screens/routes';
import { useAppStore } from '@/store/appStore';
import { useTheme } from '@/theme/useTheme';

import { RootStack } from './RootStack';
import { type Entrance, useLinks } from './useLinks';

export function Navigation() {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const { overviewStore } = useAppStore();
  const [isReady, setReady] = useState(false);
  // The navigators draw no header or tab bar of their own, only the ground behind a screen.
  const colors = { ...DefaultTheme.colors, background: useTheme().colors.canvas };

  const open = useCallback(
    (entrance: Entrance) => {
      if (!overviewStore.getState().overview?.session) return;
      if (entrance === 'Home') navigation.navigate('Tabs', { screen: entrance }, { pop: true });
      else navigation.navigate(entrance, undefined, { pop: true });
    },
    [navigation, overviewStore],
  );
  const errand = useLinks(isReady, open);

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <ErrandContext value={errand}>
        <RootStack />
      </ErrandContext>
      {isReady && <NotificationUpkeep onOpen={open} />}
      <LockTestVerdict />
    </NavigationContainer>
  );
}
