import { tradeFormValues } from '@/domain/forms/tradeForm';
import { finishSavedDrafts } from '@/services/draftPictures';
import { keepTradeDraft, readUnfinished } from '@/services/tradeDrafts';

import { importOn, row, topstep, tradesOf, waitUntil } from '../import/journal';
import { checklist, loss, onboard, traderAfter } from '../lock/trader';

it('keeps a note that was being typed, though an import has since changed its trade', async () => {
  const trader = await traderAfter([onboard(), checklist, loss, waitUntil('07 12:00')]);
  const runner = trader.openApp();
  const [trade] = await tradesOf(trader);
  const values = { ...tradeFormValues(trade, runner.device.clock.region()), note: 'Chased it' };
  const draft = { values, picked: [], dropped: [], begunAt: 0, editOf: trade.updatedAt };
  await keepTradeDraft(runner, draft);

  await importOn(trader, topstep(row(1, '07 08:50', '07 08:59', -82)));
  await finishSavedDrafts(runner);
  expect(await readUnfinished(runner, [])).toEqual([draft]);

  await trader.play({ do: 'editTrade', n: 1, note: 'Chased it' });
  expect(await readUnfinished(runner, [])).toEqual([]);
});
