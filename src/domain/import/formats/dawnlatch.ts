import { unguardedText } from '../../backup/csvRows';
import type { Format } from './format';

export const dawnlatch: Format = {
  id: 'dawnlatch',
  name: 'Dawnlatch',
  help: 'A CSV file exported by this app, with its notes and tags.',
  headings: {
    tradingDay: 'Trading day',
    opened: 'Opened',
    closed: 'Time',
    instrument: 'Instrument',
    direction: 'Direction',
    result: 'Result',
    net: 'P&L',
    afterClose: 'After close',
    addedLater: 'Added later',
    notLogged: 'Not logged',
    tags: 'Tags',
    note: 'Note',
  },
  recognisedBy: ['tradingDay', 'closed', 'instrument', 'direction', 'result', 'net'],
  restoreText: unguardedText,
};
