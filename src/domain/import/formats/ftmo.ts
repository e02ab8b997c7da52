import { SERVER_ZONE } from '../cells/fileZone';
import type { Format } from './format';

export const ftmo: Format = {
  id: 'ftmo',
  name: 'FTMO',
  help: 'Export the account’s trading journal as CSV or XLSX.',
  headings: {
    id: 'Ticket',
    instrument: 'Symbol',
    direction: 'Type',
    entryPrice: 'Price',
    exitPrice: 'Price',
    opened: 'Open',
    closed: 'Close',
    gross: 'Profit',
    commission: 'Commissions',
    swap: 'Swap',
  },
  recognisedBy: ['id', 'instrument', 'direction', 'opened', 'closed', 'gross', 'commission'],
  costsAre: 'negative',
  joins: 'sameEntry',
  likelyZone: SERVER_ZONE,
};
