import { january, tradesOf, waitUntil } from '../import/journal';
import { checklist, loss, onboard, traderAfter } from '../lock/trader';

it.each([
  ['07 23:59', '07 08:30', false],
  ['07 08:30', '07 23:59', true],
])(
  'marks an earlier trade by its time, when %s is corrected to %s',
  async (was, is, afterClose) => {
    const trader = await traderAfter([
      onboard(),
      checklist,
      { do: 'endDay' },
      waitUntil('08 08:00'),
      { ...loss, at: january(was) },
      { do: 'editTrade', n: 1, at: january(is) },
    ]);
    expect(await tradesOf(trader)).toMatchObject([{ afterClose }]);
  },
);
