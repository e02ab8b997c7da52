import { Damage } from '@/domain/damage';
import { restoreOverDamage } from '@/services/recovery/recover';
import { catchUp } from '@/services/session';

import { checklist, home, loss, onboard, traderAfter } from '../lock/trader';
import { DAY } from '../support/testPhone';
import { backupOf, contentsOf, restoreOn, traderWithJournal, UNWATCHED } from './support';

it('backs up the trades and the lock that wait to be saved', async () => {
  const trader = await traderWithJournal();
  await trader.play(checklist);
  void trader.phone.faults.inject({ kind: 'write', effect: 'fail', times: Infinity });
  await trader.play({ ...loss, at: '2026-11-03T10:00-05:00' });
  await trader.play({ ...loss, at: '2027-01-07T08:00-05:00' });
  await trader.play(loss);
  expect((await catchUp(trader.openApp())).saveFailure?.unsavedTrades).toBe(3);
  const zip = await backupOf(trader);

  trader.phone.faults.clear();
  await trader.play(home);
  const other = await traderAfter([], { start: trader.phone.now() });
  await restoreOn(other, zip);
  expect(await other.play(home)).toMatchObject({ state: 'closed', reason: 'loss' });
  expect(contentsOf(other)).toEqual(contentsOf(trader));
});

it('can save a trade at any time after recovering with a backup whose day ended earlier', async () => {
  const other = await traderAfter([onboard({ resetTime: '17:00' }), checklist, loss]);
  const { phone, play, openApp } = await traderAfter([onboard(), checklist], {
    start: other.phone.now() + DAY,
  });
  phone.database.load(phone.database.export().slice().fill(0, 8192));
  await expect(play(home)).rejects.toThrow(Damage);
  phone.documents.alwaysChoose(await backupOf(other));
  await restoreOverDamage(openApp(), UNWATCHED, async () => true);

  await play({ ...loss, at: '2027-01-07T20:00-05:00' });
  expect((await catchUp(openApp())).saveFailure).toBeNull();
  expect(phone.database.query('SELECT sessionDate FROM trades')).toHaveLength(2);
});
