import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { CheckCard, CheckRow } from '@/components/CheckRow';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { SegmentBar } from '@/components/SegmentBar';
import { Segmented } from '@/components/Segmented';
import { Switch, SwitchRow } from '@/components/Switch';
import { TextField } from '@/components/TextField';
import { showToast, ToastHost } from '@/components/Toast';

import { draw, press } from './draw';

const changed = jest.fn();
const wait = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

afterEach(() => changed.mockClear());

it.each([
  ['Switch', 'switch', (on) => <Switch label="Rule" value={on} onChange={changed} />],
  ['SwitchRow', 'switch', (on) => <SwitchRow title="Rule" value={on} onChange={changed} />],
  ['CheckRow', 'checkbox', (on) => <CheckRow title="Rule" checked={on} onChange={changed} />],
  ['CheckCard', 'checkbox', (on) => <CheckCard title="Rule" checked={on} onChange={changed} />],
])('%s is one %s, which tells and turns its state', async (_name, role, control) => {
  draw(control(false));
  expect(screen.getByRole(role)).not.toBeChecked();
  await press('Rule', role);

  screen.rerender(control(true));
  expect(screen.getByRole(role)).toBeChecked();
  await press('Rule', role);

  expect(changed.mock.calls).toEqual([[true], [false]]);
});

it.each([Segmented, ChoiceChips])('%p can start with nothing selected', async (Choices) => {
  const options = [
    { value: 'win', label: 'Win' },
    { value: 'loss', label: 'Loss' },
  ];
  draw(<Choices label="Result" options={options} value={null} onChange={changed} />);
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();

  await press('Loss', 'radio');
  expect(changed).toHaveBeenCalledWith('loss');

  screen.rerender(<Choices label="Result" options={options} value="loss" onChange={changed} />);
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Loss');
});

it.each(['busy', 'disabled'])('a %s button takes no press', async (state) => {
  draw(<Button label="Save" onPress={changed} {...{ [state]: true }} />);
  await press('Save');

  expect(screen.getByRole('button', { [state]: true })).toBeDisabled();
  expect(changed).not.toHaveBeenCalled();
});

it('a locked tick stays, and says why for a while after a tap', async () => {
  draw(<CheckRow checked title="Broker" lockedReason="Closed today." onChange={changed} />);
  expect(screen.queryByText('Closed today.')).toBeNull();

  await press('Broker', 'checkbox');
  expect(screen.getByRole('checkbox', { checked: true })).toBeDisabled();
  expect(screen.getByText('Closed today.')).toBeVisible();
  expect(changed).not.toHaveBeenCalled();

  await wait(5000);
  expect(screen.queryByText('Closed today.')).toBeNull();
});

it("a row's control is not inside its button", () => {
  draw(
    <Row title="Rule" onPress={changed} control={<Switch label="On" value onChange={changed} />} />,
  );

  expect(screen.getByRole('switch')).toBeVisible();
  expect(within(screen.getByRole('button')).queryByRole('switch')).toBeNull();
});

it('a field shows its error in place of its hint, and counts near its limit', () => {
  const field = (props) => (
    <TextField label="Note" hint="Optional" limit={5} onChangeText={changed} {...props} />
  );
  draw(field({ value: 'a' }));
  expect(screen.getByText('Optional')).toBeVisible();
  expect(screen.queryByText('1 / 5')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Note'), 'abcdef');

  screen.rerender(field({ value: changed.mock.lastCall[0], error: 'Too long' }));
  expect(screen.getByRole('alert', { name: 'Too long' })).toBeVisible();
  expect(screen.getByText('6 / 5')).toBeVisible();
  expect(screen.queryByText('Optional')).toBeNull();
});

it('a search can be cleared', async () => {
  draw(<SearchField label="Search apps" value="meta" onChangeText={changed} />);
  await press('Clear search');
  expect(changed).toHaveBeenCalledWith('');
});

it('a bar that has overrun tells the true count', () => {
  draw(<SegmentBar label="Trades used" value={4} total={3} />);
  expect(screen.getByRole('progressbar', { name: 'Trades used' })).toHaveAccessibilityValue({
    now: 3,
    max: 3,
    text: '4 of 3',
  });
});

it('a toast is announced, then goes', async () => {
  draw(<ToastHost />);
  act(() => showToast({ kind: 'locked', title: 'Session closed', message: 'Until 00:00.' }));
  expect(screen.getByRole('alert')).toHaveTextContent(/Session closed.*Until 00:00/);

  await wait(7000);
  expect(screen.queryByRole('alert')).toBeNull();
});

it('the toast’s live region is a view that Android cannot flatten away', () => {
  draw(<ToastHost />);
  const [region] = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props['aria-live'] === 'polite',
  );
  expect(region.props.collapsable).toBe(false);
});
