import type { Format } from './format';

export const ninjaTrader: Format = {
  id: 'ninjatrader',
  name: 'NinjaTrader',
  help: 'In the Control Center choose New, then Trade Performance. Export its Trades as CSV.',
  // Profit is already net, and the fee columns can be wrong, so they are not read.
  headings: {
    account: 'Account',
    instrument: 'Instrument',
    direction: 'Market pos.',
    size: 'Qty',
    entryPrice: 'Entry price',
    exitPrice: 'Exit price',
    opened: 'Entry time',
    closed: 'Exit time',
    net: 'Profit',
  },
  recognisedBy: ['instrument', 'direction', 'closed', 'net'],
  joins: 'overlapping',
  noteFor: (currencies) =>
    currencies.length > 0
      ? null
      : 'These profits have no currency sign. Check that the report shows money, not points or ticks.',
};
