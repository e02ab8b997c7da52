import { screen } from '@testing-library/react-native';

import { DAY } from '../support/testPhone';
import { driveSetting, INTO } from './rulesDriver';

const rules = ['News', 'Stops', 'Size'];
const openRules = (steps = []) => driveSetting('Rules', { rules, firstLoss: false }, steps);

const EDITS = {
  adding: {
    expected: ['News', 'Stops', 'Size', 'Sleep well'],
    async edit(app) {
      await app.press('Add a rule');
      await app.enter('Rule', ' Sleep\nwell ');
      await app.press('Add');
    },
  },
  renaming: {
    expected: ['News', 'Hard stops', 'Size'],
    async edit(app) {
      await app.press('Edit rule: Stops');
      await app.enter('Rule', 'Hard stops');
      await app.press('Done');
    },
  },
  reordering: {
    expected: ['Size', 'News', 'Stops'],
    async edit(app) {
      await app.press('Edit rule: Size');
      await app.press('Move up');
      await app.press('Move up');
      await app.press('Done');
    },
  },
  disabling: { expected: ['Stops', 'Size'], edit: (app) => app.press('News', 'switch') },
  deleting: {
    expected: ['News', 'Size'],
    async edit(app) {
      await app.press('Edit rule: Stops');
      await app.press('Delete rule');
    },
  },
};

describe.each(Object.entries(EDITS))('%s a rule', (_, { edit, expected }) => {
  const checklist = ['I know my max trades: 3', ...expected];

  async function editAndSave(steps) {
    const app = await openRules(steps);
    await edit(app);
    await app.press('Save');
    await app.press('Home', 'tab');
    return app;
  }

  test('before the checklist changes today’s', async () => {
    const app = await editAndSave([]);
    expect(await app.checklist()).toEqual(checklist);
  });

  test('while open leaves today’s rules, and changes the next checklist', async () => {
    const app = await editAndSave(INTO.open);
    const shown = screen.getAllByText(/^(News|Stops|Size|Hard stops|Sleep well)$/);
    expect(shown.map((text) => text.props.children)).toEqual(rules);
    await app.wait(DAY);
    expect(await app.checklist()).toEqual(checklist);
  });

  test('while closed leaves it closed, and changes the next checklist', async () => {
    const app = await editAndSave(INTO.closed);
    expect(screen.getByRole('button', { name: 'Log a late trade' })).toBeOnTheScreen();
    await app.wait(DAY);
    expect(await app.checklist()).toEqual(checklist);
  });
});

test('an empty, overlong or repeated rule is refused, and what was typed stays', async () => {
  const app = await openRules();
  await app.press('Add a rule');
  for (const [typed, message] of [
    ['  ', 'Write the rule first.'],
    ['x'.repeat(121), 'Use at most 120 characters.'],
    ['stops', 'That rule is already on your list.'],
  ]) {
    await app.enter('Rule', typed);
    await app.press('Add');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Rule')).toHaveProp('value', typed);
  }
});

test('Back asks before dropping a typed rule, and before leaving unsaved changes', async () => {
  const app = await openRules();
  await app.press('Add a rule');
  await app.enter('Rule', 'Sleep well');
  await app.back();
  await app.press('Keep editing');
  await app.press('Add');
  expect(screen.getByRole('switch', { name: 'Sleep well' })).toBeChecked();

  await app.back();
  await app.press('Discard');
  expect(await app.checklist()).toEqual(['I know my max trades: 3', ...rules]);
});

test('a link to Home asks before dropping a typed rule', async () => {
  const app = await openRules();
  await app.press('Add a rule');
  await app.enter('Rule', 'Sleep well');
  await app.open('dawnlatch://home');
  await app.press('Keep editing');
  expect(screen.getByLabelText('Rule')).toHaveDisplayValue('Sleep well');
});

test('ideas follow the trader type, and one that is added is no longer offered', async () => {
  const app = await openRules();
  const idea = 'I will not chase a missed move';
  expect(screen.queryByText(idea)).toBeNull();
  await app.press('Trader type');
  await app.press('Scalper', 'radio');
  await app.press(`Add: ${idea}`);
  await app.press('Save');
  expect(await app.checklist()).toContain(idea);

  await app.openSetting('Rules');
  expect(screen.getByText('Ideas for scalpers')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: `Add: ${idea}` })).toBeNull();
});

test('a failed save is shown, and the changes stay in the form', async () => {
  const app = await openRules();
  await EDITS.adding.edit(app);
  app.phone.faults.inject({ kind: 'write', effect: 'fail' });
  await app.press('Save');
  expect(screen.getByText(/That was not saved/)).toBeOnTheScreen();

  await app.press('Save');
  expect(await app.checklist()).toContain('Sleep well');
});
