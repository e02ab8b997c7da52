import { deleteAllData } from '@/services/deleteAllData';
import { readDayDetails } from '@/services/history';
import { readLastSession, saveWrapUp } from '@/services/wrapUps';

import { backupOf, restoreOn } from '../backup/support';
import { checklist, home, loss, onboard, traderAfter } from '../lock/trader';

const DATE = '2027-01-07';
const nextMorning = { do: 'wait', until: '2027-01-08T08:00-05:00' };

const wrapUp = (forTomorrow) => ({
  sessionDate: DATE,
  answers: [{ ruleId: 'a', label: 'Größe "halbieren" 📉', wasKept: false }],
  forTomorrow,
});

async function traderWhoWrote(line) {
  const trader = await traderAfter([onboard(), checklist, loss, nextMorning, home]);
  if (line) await saveWrapUp(trader.openApp(), wrapUp(line));
  return trader;
}

const storedOn = async (trader) => (await readLastSession(trader.openApp(), '2027-01-08')).wrapUp;

test('a wrap-up replaces the one before, and changes nothing else of its day', async () => {
  const trader = await traderWhoWrote(null);
  const before = await readDayDetails(trader.openApp(), DATE);
  for (const line of ['First', `It's the "last";`])
    await saveWrapUp(trader.openApp(), wrapUp(line));
  trader.phone.kill();

  expect(await readDayDetails(trader.openApp(), DATE)).toEqual({
    ...before,
    wrapUp: wrapUp(`It's the "last";`),
  });
});

test.each(['From the backup', null])(
  'a restore leaves just the backup’s wrap-up: %s',
  async (line) => {
    const zip = await backupOf(await traderWhoWrote(line));
    const other = await traderWhoWrote('On this phone');
    await restoreOn(other, zip);

    expect(await storedOn(other)).toEqual(line && wrapUp(line));
  },
);

test('deleting all data takes the wrap-ups, and one that is saved at that moment', async () => {
  const trader = await traderWhoWrote('Private');
  const deleting = deleteAllData(trader.openApp());
  await saveWrapUp(trader.openApp(), wrapUp('Late')).catch(() => undefined);
  await deleting;

  expect(trader.phone.database.query('SELECT * FROM wrap_ups')).toEqual([]);
  await expect(saveWrapUp(trader.openApp(), wrapUp('Later'))).rejects.toThrow('no checklist');
});
