import fc from 'fast-check';

import { DEFAULT_LIMITS } from '@/domain/lock/limits';
import { endDay, catchUp } from '@/services/session';
import { changeSettings, protectApps } from '@/services/settings';
import { deleteTrade, editTrade, logTrade } from '@/services/trades';

import { checklist, entry, home, launch, MIDNIGHT, onboard, traderAfter } from './trader';

const history = { do: 'history', by: 'day' };

const commands = {
  win: (runner) => logTrade(runner, entry('a', 'win', '10')),
  anotherWin: (runner) => logTrade(runner, entry('b', 'win', '20')),
  loss: (runner) => logTrade(runner, entry('c', 'loss', '-40')),
  edit: (runner) => editTrade(runner, entry('a', 'loss', '-10')),
  remove: (runner) => deleteTrade(runner, 'a'),
  tighten: (runner) =>
    changeSettings(runner, { limits: { ...DEFAULT_LIMITS, maxTradesPerDay: 2 } }),
  untick: (runner) => protectApps(runner, []),
  endDay,
  catchUp,
};

async function resultOf(fire) {
  const { play, openApp } = await traderAfter([onboard(), checklist]);
  const outcomes = (await fire(openApp())).map(({ reason }) => reason?.message);
  return [outcomes, await play(launch), await play(home), await play(history)];
}

it('commands fired at once give the same result as one after another', () =>
  fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(Object.keys(commands), { minLength: 3 }),
      async (names) => {
        const atOnce = (runner) => Promise.allSettled(names.map((name) => commands[name](runner)));
        async function inTurn(runner) {
          const outcomes = [];
          for (const name of names)
            outcomes.push(...(await Promise.allSettled([commands[name](runner)])));
          return outcomes;
        }
        expect(await resultOf(atOnce)).toEqual(await resultOf(inTurn));
      },
    ),
    { seed: 1, numRuns: 20 },
  ));

it.each([
  ['win', 'open'],
  ['loss', 'closed'],
])('two quick saves of one %s make one trade', async (result, state) => {
  const { play, openApp } = await traderAfter([onboard({ maxTrades: 2, strict: true }), checklist]);
  const save = () => logTrade(openApp(), entry('a', result));
  await Promise.all([save(), save()]);
  expect(await play(home)).toMatchObject({ state, used: 1 });
  expect(await play(history)).toMatchObject({ rows: [{ trades: 1 }] });
});

describe('a form left open until the reset', () => {
  it('is refused at that instant, and saves to the new day after its checklist', async () => {
    const { phone, play, openApp } = await traderAfter([onboard(), checklist]);
    phone.wait(Date.parse(MIDNIGHT) - phone.now());
    await expect(commands.loss(openApp())).rejects.toThrow(/checklist/);
    await play(checklist);
    await commands.loss(openApp());
    expect((await play(history)).rows).toMatchObject([
      { date: '2027-01-08', trades: 1, reason: 'loss' },
      { date: '2027-01-07', trades: 0, reason: null },
    ]);
  });

  it('closes the old day, not the new one, when the reset passes during the save', async () => {
    const { phone, play, openApp } = await traderAfter([onboard(), checklist]);
    phone.wait(Date.parse(MIDNIGHT) - 1 - phone.now());
    const isReading = phone.faults.inject({ effect: 'hang', kind: 'read' });
    const saving = commands.loss(openApp());
    await isReading;
    phone.wait(2);
    phone.faults.release();
    await saving;
    expect(await play(home)).toMatchObject({ date: '2027-01-08', state: 'pre_checklist' });
    expect((await play(history)).rows).toMatchObject([{ date: '2027-01-07', reason: 'loss' }]);
  });
});
