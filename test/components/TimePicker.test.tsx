import { fireEvent, screen } from '@testing-library/react-native';

import { TimePicker } from '@/components/TimePicker';

import { draw, press } from './draw';

const onConfirm = jest.fn();
const picker = (props = {}) => (
  <TimePicker
    visible
    title="Reset time"
    value="00:00"
    uses24Hour={false}
    onConfirm={onConfirm}
    onDismiss={jest.fn()}
    {...props}
  />
);

async function enter(text: string) {
  draw(picker());
  await press('Type the time');
  fireEvent.changeText(screen.getByLabelText('Time'), text);
  await press('Set time');
}

afterEach(() => onConfirm.mockClear());

it.each([
  ['00:05', 'PM', '12:05'],
  ['12:05', 'AM', '00:05'],
  ['08:30', 'PM', '20:30'],
])('turns %s, switched to %s, into %s', async (value, half, time) => {
  draw(picker({ value }));
  await press(half);
  await press('Type the time');
  await press('Use the dial');
  await press('Set time');

  expect(onConfirm).toHaveBeenCalledWith(time);
});

it.each([
  ['8:30', '08:30'],
  ['830', '08:30'],
  [' 1730 ', '17:30'],
  ['17', '17:00'],
  ['17,45', '17:45'],
  ['0', '00:00'],
  ['12 am', '00:00'],
  ['12:15 PM', '12:15'],
  ['8.30 p.m.', '20:30'],
])('reads "%s" as %s', async (text, time) => {
  await enter(text);
  expect(onConfirm).toHaveBeenCalledWith(time);
});

it.each(['', 'noon', '25:00', '8:60', '8:3', '17 am'])(
  'refuses "%s", and keeps it',
  async (text) => {
    await enter(text);

    expect(onConfirm).not.toHaveBeenCalled();
    expect(screen.getByRole('alert', { name: 'Enter a time such as 5:30 PM.' })).toBeVisible();
    expect(screen.getByLabelText('Time')).toHaveDisplayValue(text);
  },
);

it('forgets a change that was cancelled', async () => {
  draw(picker());
  await press('PM');
  screen.rerender(picker({ visible: false }));
  screen.rerender(picker());
  await press('Set time');

  expect(onConfirm).toHaveBeenCalledWith('00:00');
});
