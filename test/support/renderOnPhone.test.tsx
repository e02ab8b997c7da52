import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { AppState, Modal, Text, useColorScheme } from 'react-native';

import { DAWNLATCH } from '../phone/apps';
import { renderOnPhone } from './renderOnPhone';
import { DAY } from './testPhone';

const Stack = createNativeStackNavigator();
const First = ({ navigation }) => <Text onPress={() => navigation.navigate('Second')}>first</Text>;
const Second = () => <Text>second</Text>;
const linking = { prefixes: ['dawnlatch://'], config: { screens: { Second: 'second' } } };

const twoScreens = () => (
  <NavigationContainer linking={linking}>
    <Stack.Navigator>
      <Stack.Screen name="First" component={First} />
      <Stack.Screen name="Second" component={Second} />
    </Stack.Navigator>
  </NavigationContainer>
);

test('Back pops a screen, then leaves the app', async () => {
  const app = await renderOnPhone(twoScreens);
  await app.user.press(screen.getByText('first'));
  await app.back();
  expect(screen.getByText('first')).toBeVisible();
  await app.back();
  expect(app.phone.showing(DAWNLATCH)).toBe(false);
  expect(screen.queryByText('first')).toBeNull();
});

test('Back goes to an open Modal first', async () => {
  const close = jest.fn();
  const app = await renderOnPhone(() => <Modal onRequestClose={close} />);
  await app.back();
  expect([close.mock.calls.length, app.phone.showing(DAWNLATCH)]).toEqual([1, true]);
});

test('a link reaches a running app and a cold one, and a restart forgets it', async () => {
  const app = await renderOnPhone(twoScreens);
  await app.open('dawnlatch://second');
  expect(screen.getByText('second')).toBeVisible();
  await app.restart();
  expect(screen.queryByText('second')).toBeNull();
  await app.onPhone((phone) => phone.kill());
  await app.open('dawnlatch://second');
  expect(screen.getByText('second')).toBeVisible();
});

test('AppState follows the window, and a killed process hears nothing', async () => {
  const app = await renderOnPhone(() => null);
  const heard: string[] = [];
  AppState.addEventListener('change', (state) => heard.push(state));
  await app.onPhone((phone) => phone.goHome());
  await app.open();
  await app.restart();
  expect(heard).toEqual(['background', 'active']);
});

test('the colour scheme follows the phone', async () => {
  const Scheme = () => <Text>{useColorScheme()}</Text>;
  const app = await renderOnPhone(() => <Scheme />, { colorScheme: 'dark' });
  expect(screen.getByText('dark')).toBeVisible();
  await app.onPhone((phone) => phone.setColorScheme('light'));
  expect(screen.getByText('light')).toBeVisible();
});

test('a long wait fires a ticking timer once, at the new time', async () => {
  function Ticks({ clock }) {
    const [ticks, setTicks] = useState<number[]>([]);
    useEffect(() => {
      const timer = setInterval(() => setTicks((before) => [...before, clock.now()]), 1000);
      return () => clearInterval(timer);
    }, [clock]);
    return <Text>{ticks.join()}</Text>;
  }
  const app = await renderOnPhone(({ device }) => <Ticks clock={device.clock} />, { start: 0 });
  await app.wait(DAY);
  expect(screen.getByText(String(DAY))).toBeVisible();
});

test('a long list mounts its first screenful only', async () => {
  const rows = Array.from({ length: 500 }, (_, row) => `row ${row}`);
  await renderOnPhone(() => (
    <FlashList data={rows} renderItem={({ item }) => <Text>{item}</Text>} />
  ));
  expect(screen.getByText('row 12')).toBeOnTheScreen();
  expect(screen.queryByText('row 499')).toBeNull();
});
