import { Damage } from '@/domain/damage';
import { startAfresh } from '@/services/recovery/recover';
import { editTrade } from '@/services/trades';

import { checklist, home, onboard, traderAfter } from '../lock/trader';
import {
  exportOf,
  importOn,
  january,
  previewOn,
  recordsOf,
  row,
  topstep,
  tradesOf,
  undo,
  waitUntil,
} from './journal';

const atNoon = (settings = {}) =>
  traderAfter([onboard({ firstLoss: false, ...settings }), checklist, waitUntil('07 12:00'), home]);

const LOSS = row(1, '07 09:30', '07 09:40', -600);

async function move(trader, to: string) {
  const [{ id, instrument, direction, result, pnl, note, tags }] = await tradesOf(trader);
  const entry = { id, instrument, direction, result, pnl, note, tags, at: Date.parse(january(to)) };
  await editTrade(trader.openApp(), entry);
}

describe('an imported trade that is given another time', () => {
  it.each(['07 09:10', '05 10:00'])('comes back from the export, when moved to %s', async (to) => {
    const trader = await atNoon();
    await importOn(trader, topstep(LOSS));
    await move(trader, to);

    const other = await atNoon();
    await importOn(other, await exportOf(trader));
    expect(await tradesOf(other)).toMatchObject([{ loggedAt: Date.parse(january(to)) }]);
  });

  it('is no longer "not logged" on a day that had no checklist', async () => {
    const trader = await atNoon();
    await importOn(trader, topstep(LOSS));
    await move(trader, '05 10:00');
    expect(await tradesOf(trader)).toMatchObject([{ addedLater: true, notLogged: false }]);
  });

  it('gets no opening time back from an undo', async () => {
    const trader = await atNoon();
    await importOn(trader, topstep(LOSS));
    await importOn(trader, topstep(LOSS, row(2, '07 09:35', '07 09:45', -10)));
    await move(trader, '05 10:00');
    await trader.play(undo);
    expect(await tradesOf(trader)).toMatchObject([{ pnl: '-600', openedAt: null }]);
  });
});

describe('our own export, after the broker’s file', () => {
  const logged = { do: 'trade', result: 'loss', pnl: '590', note: 'Chased it', tags: ['late'] };

  it('doubles nothing on the phone that made it', async () => {
    const trader = await atNoon();
    await trader.play(logged);
    const exported = await exportOf(trader);
    await importOn(trader, topstep(LOSS));
    const before = await tradesOf(trader);

    await importOn(trader, exported);
    expect(await tradesOf(trader)).toEqual(before);
  });

  it('gives another phone’s trade its words, which an undo takes back', async () => {
    const trader = await atNoon();
    await trader.play(logged);
    const exported = await exportOf(trader);
    const other = await atNoon();
    await importOn(other, topstep(LOSS));
    const [[brokers], before] = [await tradesOf(other), recordsOf(other)];

    await importOn(other, exported);
    await importOn(other, exported);
    expect(await tradesOf(other)).toEqual([
      { ...brokers, note: 'Chased it', tags: ['late'], notLogged: false },
    ]);
    await other.play(undo);
    expect(recordsOf(other)).toEqual(before);
  });
});

it('keeps a day that an import closed, if a kill just after it damages the database', async () => {
  const whole = await atNoon({ firstLoss: true });
  const { accept } = await previewOn(whole, topstep(LOSS));
  const calls = whole.phone.faults.record();
  await accept();

  let closedDays = 0;
  for (const [index, { kind }] of [...calls].entries()) {
    if (kind !== 'write') continue;
    const trader = await atNoon({ firstLoss: true });
    const { phone, play, openApp } = trader;
    const previewed = await previewOn(trader, topstep(LOSS));
    const killed = phone.faults.inject({ effect: 'kill', when: 'after', nth: index + 1 });
    void previewed.accept().catch(() => undefined);
    await killed;
    if (phone.database.query('SELECT 1 FROM trades').length === 0) continue;

    closedDays++;
    phone.database.load(phone.database.export().slice().fill(0, 8192));
    await expect(play(home)).rejects.toThrow(Damage);
    await startAfresh(openApp());
    expect(await play(home)).toMatchObject({ state: 'closed', reason: 'loss', used: 1 });
  }
  expect(closedDays).toBeGreaterThan(0);
});
