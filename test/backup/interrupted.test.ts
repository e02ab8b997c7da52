import { backUp } from '@/services/backup/backUp';
import { sweepScreenshots } from '@/services/screenshots';

import { home } from '../lock/trader';
import { BINANCE } from '../phone/apps';
import { backupOf, contentsOf, restoreOn, traderWithJournal, UNWATCHED } from './support';

const FAULTS = [
  ['kill', 'after'],
  ['fail', 'before'],
  ['fail', 'after'],
] as const;

async function callsMadeBy(job) {
  const trader = await traderWithJournal('second');
  const calls = trader.phone.faults.record();
  await job(trader);
  return [...calls];
}

function outcomeOf(trader, fault, job) {
  const struck = trader.phone.faults.inject(fault);
  const ended = job(trader).then(
    () => 'done',
    () => 'failed',
  );
  return fault.effect === 'kill' ? Promise.race([ended, struck.then(() => 'killed')]) : ended;
}

it.each(FAULTS)('restores all or nothing with a %s %s any call', async (effect, when) => {
  const source = await traderWithJournal('first', { apps: [BINANCE] });
  const zip = await backupOf(source);
  const job = (trader) => restoreOn(trader, zip);
  const calls = await callsMadeBy(job);
  const seen = new Set();

  for (let nth = 1; nth <= calls.length; nth++) {
    const trader = await traderWithJournal('second');
    const before = contentsOf(trader);
    const outcome = await outcomeOf(trader, { effect, when, nth }, job);
    trader.phone.faults.clear();
    const lockedMeanwhile = trader.phone.service.lastPublished()?.packages;
    await trader.play(home);
    await sweepScreenshots(trader.openApp());

    const after = contentsOf(trader);
    const isRestored = after.rows.rules[0].text === 'first';
    expect(after).toEqual(isRestored ? contentsOf(source) : before);
    expect(outcome).not.toBe(isRestored ? 'failed' : 'done');
    expect(trader.phone.documents.scratch.size).toBe(0);
    if (isRestored && effect === 'kill') expect(lockedMeanwhile).toContain(BINANCE);
    seen.add(isRestored);
  }
  expect(seen.size).toBe(2);
});

it.each(FAULTS)('saves a whole backup or none with a %s %s any call', async (effect, when) => {
  const calls = await callsMadeBy(backupOf);
  const trader = await traderWithJournal();

  for (let nth = 1; nth <= calls.length; nth++) {
    const outcome = await outcomeOf(trader, { effect, when, nth }, backupOf);
    trader.phone.faults.clear();
    const [zip] = trader.phone.documents.saved.values();
    if (zip) expect(await restoreOn(trader, zip)).toMatchObject({ trades: 1, screenshots: 2 });
    else expect(outcome).not.toBe('done');
  }
});

it('keeps its files and staged records through a sweep', async () => {
  const [first, second] = [await traderWithJournal(), await traderWithJournal('second')];
  const zip = await backupOf(first);
  const paused = second.phone.faults.inject({
    effect: 'hang',
    kind: 'screenshots',
    name: 'create',
    nth: 2,
  });
  const restoring = restoreOn(second, zip);
  await paused;
  await sweepScreenshots(second.openApp());
  second.phone.faults.release();
  await restoring;

  expect(contentsOf(second)).toEqual(contentsOf(first));
});

it('leaves nothing behind when cancelled at the last moment', async () => {
  const zip = await backupOf(await traderWithJournal());
  const trader = await traderWithJournal('second');
  const before = contentsOf(trader);
  const monitor = {
    ...UNWATCHED,
    finish() {
      throw new Error('Cancelled');
    },
  };

  await expect(restoreOn(trader, zip, { monitor })).rejects.toThrow('Cancelled');
  await expect(backUp(trader.openApp(), monitor)).rejects.toThrow('Cancelled');
  expect(contentsOf(trader)).toEqual(before);
  expect([...trader.phone.documents.saved, ...trader.phone.documents.scratch]).toEqual([]);
});
