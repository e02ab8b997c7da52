import { SERVER_ZONE } from '../cells/fileZone';
import { capturedIn, type FileField, type Format } from './format';

const CLOSED_TRANSACTIONS =
  'Ticket,Open Time,Type,Size,Item,Price,S/L,T/P,Close Time,Price,Commission,Taxes,Swap,Profit';
const NO_TRADE = /^(balance|credit|(buy|sell) (limit|stop))$/i;
const FIGURES: FileField[] = ['size', 'gross', 'commission', 'fees', 'swap'];

export const metaTrader4: Format = {
  id: 'mt4',
  name: 'MetaTrader 4',
  help: 'On a computer, save the report of the Account History tab as HTML.',
  headings: {
    id: 'Ticket',
    instrument: 'Item',
    direction: 'Type',
    size: 'Size',
    entryPrice: 'Price',
    exitPrice: 'Price',
    opened: 'Open Time',
    closed: 'Close Time',
    gross: 'Profit',
    commission: 'Commission',
    fees: 'Taxes',
    swap: 'Swap',
  },
  recognisedBy: ['id', 'instrument', 'direction', 'size', 'opened', 'closed', 'gross'],
  fixedOrder: { headings: CLOSED_TRANSACTIONS.split(','), kinds: ['html'] },
  costsAre: 'negative',
  likelyZone: SERVER_ZONE,
  hasSections: true,
  // Closing one trade with its opposite leaves a row of size 0 with no amounts.
  isLeftOut: (cell) =>
    NO_TRADE.test(cell('direction')) ||
    (cell('size') !== '' && FIGURES.every((field) => /^[-0.,]*$/.test(cell(field)))),
  detailsIn: (rows) => ({
    account: capturedIn(rows, /^[^:\d]+:\s?(\d+)$/),
    currency: capturedIn(rows, /^Currency:\s?(\w+)$/) ?? capturedIn(rows, /:\s?([A-Z]{3})$/),
  }),
};
