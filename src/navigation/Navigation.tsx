import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { NotificationUpkeep } from '@/features/reminders/NotificationUpkeep';
import type { StackRoutes } from '@/screens/routes';
import { useAppStore } from '@/store/appStore';
import { useTheme } from '@/theme/useTheme';

import { RootStack } from './RootStack';

/** Sent by the Block Overlay's "Back to the app". */
const HOME_LINK = 'dawnlatch://home';

export function Navigation() {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const { overviewStore } = useAppStore();
  const [isReady, setReady] = useState(false);
  // The navigators draw no header or tab bar of their own, only the ground behind a screen.
  const colors = { ...DefaultTheme.colors, background: useTheme().colors.canvas };

  const openHome = useCallback(() => {
    if (overviewStore.getState().overview?.session) {
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    }
  }, [navigation, overviewStore]);

  const openLogTrade = useCallback(() => {
    if (overviewStore.getState().overview?.session)
      navigation.navigate('LogTrade', undefined, { pop: true });
  }, [navigation, overviewStore]);

  useEffect(() => {
    const links = Linking.addEventListener('url', ({ url }) => {
      if (url === HOME_LINK) openHome();
    });
    return () => links.remove();
  }, [openHome]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <RootStack />
      {isReady && <NotificationUpkeep onOpenHome={openHome} onLogTrade={openLogTrade} />}
    </NavigationContainer>
  );
}
