import { SERVER_ZONE } from '../cells/fileZone';
import { capturedIn, type Format } from './format';

const POSITIONS =
  'Time,Position,Symbol,Type,Volume,Price,S/L,T/P,Time,Price,Commission,Swap,Profit';

export const metaTrader5: Format = {
  id: 'mt5',
  name: 'MetaTrader 5',
  help: 'On a computer, right-click in the History tab and choose Report. Save it as HTML or XLSX.',
  headings: {
    id: 'Position',
    instrument: 'Symbol',
    direction: 'Type',
    entryPrice: 'Price',
    exitPrice: 'Price',
    opened: 'Time',
    closed: 'Time',
    gross: 'Profit',
    commission: 'Commission',
    fees: 'Fee',
    swap: 'Swap',
  },
  recognisedBy: ['id', 'instrument', 'direction', 'opened', 'closed', 'gross'],
  fixedOrder: { headings: POSITIONS.split(','), kinds: ['html', 'xlsx', 'csv'] },
  costsAre: 'negative',
  likelyZone: SERVER_ZONE,
  hasSections: true,
  // In every language: "1000002 (USD, Broker-Demo, demo, Hedge)".
  detailsIn: (rows) => ({
    account: capturedIn(rows, /^(\d+)\s\(\w+,/),
    currency: capturedIn(rows, /^\d+\s\((\w+),/),
  }),
};
