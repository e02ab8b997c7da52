import { sweepScreenshots } from '@/services/screenshots';

import { checklist, home, launch, onboard, traderAfter } from '../lock/trader';
import { importOn, previewOn, recordsOf, row, topstep, tradesOf, undo, waitUntil } from './journal';

const atNoon = (settings = {}, ...steps) =>
  traderAfter([
    onboard({ firstLoss: false, maxTrades: 10, ...settings }),
    checklist,
    waitUntil('07 12:00'),
    home,
    ...steps,
  ]);

const LOSS = row(1, '07 09:30', '07 09:40', -600);
const WIN = row(2, '07 10:00', '07 10:10', 700);
const LAST_WEEK = row(3, '01 10:00', '01 10:10', -50);
const TUESDAY = row(4, '05 10:00', '05 10:10', -500);

it('leaves today’s trades until the checklist is done, and any that are still to come', async () => {
  const trader = await traderAfter([onboard(), waitUntil('07 09:50')]);
  const file = topstep(LOSS, WIN, TUESDAY);
  expect(await importOn(trader, file)).toMatchObject({
    added: [{}],
    waiting: [{}],
    future: [{}],
    lock: null,
  });
  await trader.play(checklist);
  expect(await importOn(trader, file)).toMatchObject({ added: [{}], known: [{}] });
  expect(await trader.play(home)).toMatchObject({ state: 'closed', reason: 'loss', used: 1 });
});

it('locks at a limit that a later win would hide, and undo does not reopen the day', async () => {
  const trader = await atNoon({ lossLimit: '500' });
  const { preview, accept } = await previewOn(trader, topstep(WIN, LOSS));
  expect(preview.lock?.access).toMatchObject({ kind: 'closed', cause: 'loss_limit' });
  await accept();
  expect(await trader.play(launch)).toMatchObject({ covered: true });

  await trader.play(undo);
  expect(await trader.play(home)).toMatchObject({ state: 'closed', used: 0 });
});

it('pauses after imported losses', async () => {
  const trader = await atNoon({ pauseAfter: { losses: 1, minutes: 15 } });
  await importOn(trader, topstep(LOSS));
  expect(await trader.play(home)).toMatchObject({ state: 'open', pausedFor: '00:15:00' });
});

it('counts the broker’s amount for a trade that was logged as less', async () => {
  const trader = await atNoon({ lossLimit: '500' }, { do: 'trade', result: 'loss', pnl: '60' });
  await importOn(trader, topstep(LOSS));
  expect(await trader.play(home)).toMatchObject({ reason: 'loss_limit', used: 1 });
});

it('still counts an undone trade in strict mode, and only once if it is imported again', async () => {
  const trader = await atNoon({ strict: true });
  await importOn(trader, topstep(LOSS, WIN));
  await trader.play(undo);
  expect(await trader.play(home)).toMatchObject({ used: 2 });
  await importOn(trader, topstep(LOSS, WIN));
  expect(await trader.play(home)).toMatchObject({ used: 2 });
});

it('gives the week’s net to ask about, without last week’s trades', async () => {
  const trader = await atNoon({ weeklyLoss: '1000' });
  const { preview, accept } = await previewOn(trader, topstep(LOSS, LAST_WEEK, TUESDAY));
  expect(preview.lock?.weekNet).toBe('-1100');
  await accept();
  await trader.play(waitUntil('08 09:00'));
  expect(await trader.play(home)).toMatchObject({ dayOff: true });
});

it('starts no lock that its preview did not show', async () => {
  const trader = await atNoon({ weeklyLoss: '1000' });
  const { accept } = await previewOn(trader, topstep(LOSS));
  await trader.play({ do: 'trade', result: 'loss', pnl: '450', instrument: 'ES' });
  await expect(accept()).rejects.toThrow('changed since the preview');
  expect(await trader.play(home)).toMatchObject({ state: 'open', used: 1 });
});

describe('all or nothing', () => {
  const FILE = topstep(LOSS, LAST_WEEK, TUESDAY);
  const countsOf = (trader) =>
    Object.entries(recordsOf(trader))
      .map(([name, rows]) => `${name}: ${rows.length}`)
      .join();

  const JOBS = {
    async import(trader) {
      return (await previewOn(trader, FILE)).accept;
    },
    async undo(trader) {
      await importOn(trader, FILE);
      return () => trader.act(undo);
    },
  };

  async function prepared(job) {
    const trader = await atNoon({ firstLoss: true });
    return { trader, run: await JOBS[job](trader) };
  }

  it.each([
    ['import', 'kill'],
    ['import', 'fail'],
    ['undo', 'kill'],
  ])(
    'an %s that meets a %s at any point',
    async (job, effect) => {
      const whole = await prepared(job);
      const nothing = countsOf(whole.trader);
      const recorded = whole.trader.phone.faults.record();
      await whole.run();
      const [calls, all] = [[...recorded], countsOf(whole.trader)];
      const outcomes = new Set();

      for (const [index, { kind }] of calls.entries()) {
        for (const when of kind === 'read' ? ['before'] : ['before', 'after']) {
          const { trader, run } = await prepared(job);
          const struck = trader.phone.faults.inject({ effect, when, nth: index + 1 });
          const told = run().then(
            () => all,
            () => nothing,
          );
          await (effect === 'kill' ? struck : told);
          await new Promise(setImmediate);
          trader.phone.faults.clear();

          const { covered } = await trader.play(launch);
          await trader.play(home);
          await sweepScreenshots(trader.openApp());
          const outcome = countsOf(trader);
          outcomes.add(outcome);
          if (effect === 'fail') expect(outcome).toBe(await told);
          // The blocker had the lock before the app was opened again.
          if (outcome === all) expect(covered).toBe(true);
        }
      }
      expect(outcomes).toEqual(new Set([nothing, all]));
    },
    300_000,
  );

  it('writes nothing if it is cancelled at the last moment', async () => {
    const { trader, run } = await prepared('import');
    const before = recordsOf(trader);
    const finish = () => {
      throw new Error('Cancelled');
    };
    await expect(run({ advance() {}, finish })).rejects.toThrow('Cancelled');
    expect(recordsOf(trader)).toEqual(before);
    expect(await tradesOf(trader)).toEqual([]);
  });
});
