import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Stepper } from '@/components/Stepper';

import { draw, press } from './draw';

function drawStepper(start: number) {
  const form = { value: start };
  function Form() {
    const [value, setValue] = useState(start);
    form.value = value;
    return <Stepper label="Trades" min={1} max={50} value={value} onChange={setValue} />;
  }
  draw(<Form />);
  return { form, input: screen.getByLabelText('Trades') };
}

it.each([
  ['Increase Trades', 49, 50],
  ['Decrease Trades', 2, 1],
])('"%s" stops at its bound', async (name, start, bound) => {
  const { input } = drawStepper(start);
  await press(name);
  await press(name);

  expect(input).toHaveDisplayValue(String(bound));
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it.each(['12', '012', ' 12 '])('takes a typed "%s", and steps on from it', async (text) => {
  const { form, input } = drawStepper(3);
  fireEvent.changeText(input, text);
  expect(form.value).toBe(12);

  await press('Increase Trades');
  expect(input).toHaveDisplayValue('13');
});

it.each([
  ['51', 51],
  ['0', 0],
  ['', NaN],
  ['2.5', NaN],
  ['-4', NaN],
  ['1e1', NaN],
])(
  'keeps "%s" as typed, says why it is wrong, and gives the form no other number',
  (text, value) => {
    const { form, input } = drawStepper(3);
    fireEvent.changeText(input, text);

    expect(input).toHaveDisplayValue(text);
    expect(screen.getByRole('alert', { name: 'Enter a whole number from 1 to 50.' })).toBeVisible();
    expect(form.value).toBe(value);
  },
);

it.each([
  ['99', 'Decrease Trades', '50'],
  ['', 'Increase Trades', '1'],
])('steps from "%s" back into range', async (text, button, shown) => {
  const { input } = drawStepper(3);
  fireEvent.changeText(input, text);
  await press(button);

  expect(input).toHaveDisplayValue(shown);
  expect(screen.queryByRole('alert')).toBeNull();
});
