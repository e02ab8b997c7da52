import type { Format } from './format';

export const tradeZella: Format = {
  id: 'tradezella',
  name: 'TradeZella',
  help: 'Export your trades as CSV, with all columns. Mistakes become tags.',
  headings: {
    account: 'Account Name',
    instrument: 'Symbol',
    direction: 'Side',
    size: 'Quantity',
    opened: 'Open Date',
    openedTime: 'Open Time',
    closed: 'Close Date',
    closedTime: 'Close Time',
    net: 'Net P&L',
    gross: 'Gross P&L',
    tags: 'Mistakes',
    note: 'Notes',
  },
  // Traders' own sheets use such headings too, so a table that lacks any is matched by hand.
  recognisedBy: [
    'instrument',
    'direction',
    'opened',
    'openedTime',
    'closed',
    'closedTime',
    'net',
    'tags',
  ],
};
