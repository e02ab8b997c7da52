import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { TabDock } from '@/navigation/TabDock';

import { draw, press } from './draw';

const Tabs = createBottomTabNavigator();
const Page = ({ route }) => <Screen title={route.name}>{null}</Screen>;

beforeEach(() => {
  draw(
    <NavigationContainer>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabDock {...props} />}
      >
        <Tabs.Screen name="Home" component={Page} />
        <Tabs.Screen name="Journal" component={Page} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
});

it('opens a tab, and marks it alone as selected', async () => {
  await press('Journal', 'tab');

  expect(screen.getByRole('heading')).toHaveTextContent('Journal');
  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(/Journal/);
});

it('has the content scroll clear of it, however tall it grows', () => {
  fireEvent(screen.getByRole('tab', { name: 'Home' }), 'layout', {
    nativeEvent: { layout: { height: 140 } },
  });

  const content = StyleSheet.flatten(
    screen.UNSAFE_getByType(ScrollView).props.contentContainerStyle,
  );
  expect(content.paddingBottom).toBeGreaterThan(140);
});
