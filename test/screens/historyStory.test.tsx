import { TRADINGVIEW } from '../phone/apps';
import { HOUR } from '../support/testPhone';
import { at, attempt, day, group, loss, renderHistory } from './historySteps';

async function storyOf(app, row) {
  await app.press(row);
  return group('The story of the day')
    .getAllByText(/\w/)
    .map(({ props }) => props.children);
}

test('a broken day tells what was ticked then, the close, and each attempt', async () => {
  const date = '2027-01-04';
  const app = await renderHistory(
    [
      [at(date, '08:15'), attempt(TRADINGVIEW)],
      day(date, at(date, '10:42'), loss('85.50'), at(date, '11:05'), attempt()),
      [at('2027-01-05'), { do: 'settings', maxTrades: 5 }],
    ],
    { rules: ['I set my stop first'] },
  );

  expect(await storyOf(app, /^Mon 4 Jan/)).toEqual([
    'Broken day',
    'You tried to open a locked app twice. That sets the streak back to 0.',
    ...['Tried to open TradingView', '08:15'],
    ...['Checklist done', '09:00'],
    ...['I know my max trades: 3', 'I accept the first loss ends the day', 'I set my stop first'],
    ...['Your first loss ended the day', '10:42'],
    ...['Tried to open MetaTrader 5', '11:05'],
    'Wrap up this day',
  ]);
});

test('switching the blocker off is given as the reason, with its time', async () => {
  const date = '2027-01-04';
  const app = await renderHistory([
    day(date, loss(), at(date, '13:30'), { do: 'service', on: false }),
  ]);
  const story = await storyOf(app, /^Today\. Broken.*Blocker switched off$/);

  expect(story[1]).toMatch(/^The blocker was switched off during a lock\./);
  expect(story.slice(-3, -1)).toEqual(['The blocker was switched off', '13:30']);
});

test('an unguarded day tells when the blocker was off and for how long, once', async () => {
  const app = await renderHistory([day('2027-01-04', { do: 'endDay' })]);
  for (const change of [app.phone.stallService, app.phone.reviveService]) {
    await app.wait(HOUR);
    await app.onPhone(() => change());
    await app.restart();
  }
  await app.press('History', 'tab');
  const story = await storyOf(app, /^Today\. Unguarded.*Ended by you\. Blocker was off$/);

  expect(story[0]).toBe('Unguarded day');
  expect(story.slice(-3, -1)).toEqual(['The blocker was not running for 1 hour', '10:00']);
  expect(story).not.toContain('The blocker was not running');
});

test('a time on the evening before the day’s date names its weekday', async () => {
  const app = await renderHistory([at('2027-01-03', '18:30'), { do: 'checklist' }], {
    resetTime: '17:00',
  });
  expect(await storyOf(app, /^Today/)).toEqual(
    expect.arrayContaining(['Clean so far', 'Sun 18:30']),
  );
});

test('a long checklist starts folded, so that the rest of the day is in view', async () => {
  const app = await renderHistory([day('2027-01-04', loss())], { rules: ['A', 'B', 'C'] });
  const story = await storyOf(app, /^Today\. Clean/);
  expect(story).toContain('5 items ticked');
  expect(story).not.toContain('A');
});
