import type { Format } from './format';

export const tradovate: Format = {
  id: 'tradovate',
  name: 'Tradovate',
  help: 'Download the Performance report as CSV.',
  headings: {
    id: 'buyFillId',
    sellId: 'sellFillId',
    instrument: 'symbol',
    opened: 'boughtTimestamp',
    closed: 'soldTimestamp',
    net: 'pnl',
  },
  recognisedBy: ['id', 'sellId', 'instrument', 'opened', 'closed', 'net'],
  joins: 'overlapping',
  // A spreadsheet that rewrites the dates in its own order also drops their seconds.
  monthFirstWhen: /^\d+\/\d+\/\d{4}\s\d+:\d\d:\d\d/,
  currencyOf: () => 'USD',
  noteFor: () => 'Tradovate’s Performance report has no fees, so these amounts are before fees.',
};
