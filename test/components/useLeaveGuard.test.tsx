import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useLeaveGuard } from '@/components/useLeaveGuard';

import { draw, press } from './draw';

const Routes = createNativeStackNavigator();
const Start = () => null;

function Form({ navigation }) {
  const [text, setText] = useState('');
  const { dialog, leave } = useLeaveGuard(text !== '');

  return (
    <Screen title="Form" onBack={navigation.goBack}>
      <TextField label="Note" value={text} onChangeText={setText} />
      <Button label="Save" onPress={leave} />
      <Button
        label="Save and go to the start"
        onPress={() => leave(() => navigation.popTo('Start'))}
      />
      {dialog}
    </Screen>
  );
}

const note = () => screen.queryByLabelText('Note');

beforeEach(() => {
  draw(
    <NavigationContainer initialState={{ routes: [{ name: 'Start' }, { name: 'Form' }] }}>
      <Routes.Navigator screenOptions={{ headerShown: false }}>
        <Routes.Screen name="Start" component={Start} />
        <Routes.Screen name="Form" component={Form} />
      </Routes.Navigator>
    </NavigationContainer>,
  );
});

it('lets an unchanged form go', async () => {
  expect(note()).toBeVisible();
  await press('Back');
  expect(note()).toBeNull();
});

it('asks each time, and keeps the text until it is discarded', async () => {
  await userEvent.type(note(), 'Chased');
  await press('Back');
  await press('Keep editing');
  expect(note()).toHaveDisplayValue('Chased');
  expect(screen.queryByTestId('dialog')).toBeNull();

  await press('Back');
  await press('Discard');
  expect(note()).toBeNull();
});

it.each(['Save', 'Save and go to the start'])('"%s" leaves without asking', async (button) => {
  await userEvent.type(note(), 'Chased');
  await press(button);

  expect(screen.queryByTestId('dialog')).toBeNull();
  expect(note()).toBeNull();
});
