import type { Format } from './format';

export const bybit: Format = {
  id: 'bybit',
  name: 'Bybit',
  help: 'Export closed positions as CSV, not the order or trade history.',
  headings: {
    instrument: 'Market',
    direction: 'Direction',
    size: 'Quantity',
    entryPrice: 'avgEntryPrice',
    exitPrice: 'avgExitPrice',
    opened: 'Open Time',
    closed: 'Close Time',
    net: 'Realized P&L',
    commission: 'Opening Fee',
    fees: 'Closing Fee',
    swap: 'Funding Fee',
  },
  recognisedBy: ['instrument', 'direction', 'entryPrice', 'closed', 'net'],
  costsAre: 'positive',
  likelyZone: 'UTC',
  // An inverse contract, such as BTCUSD, is settled in its coin.
  currencyOf: (market) => /USD[TC]\b/.exec(market)?.[0] ?? /^(\w+)USD$/.exec(market)?.[1] ?? null,
};
