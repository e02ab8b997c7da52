import { scene, type Tour } from '../tour';
import type { Trader } from '../trader';
import { at, CHECKLIST, onboard } from './steps';

async function openImport(t: Trader) {
  await t.press('Journal', 'tab');
  await t.press('Import trades');
}

async function upload(t: Trader, ...lines: string[]) {
  await t.press('Choose a file');
  const file = { name: 'trades.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
  await t.page.locator('input[type=file]').setInputFiles(file);
}

const backThen = (name: string | RegExp) => async (t: Trader) => {
  await t.press('Back');
  await t.press(name);
};

export const importing: Tour = {
  name: 'importing',
  scenes: [
    scene('import', 'Which file to save', async (t) => {
      await t.loadSample(35);
      await openImport(t);
    }),
    scene('import-samples', 'ReportHistory.html', (t) => t.press('Choose a file')),
    scene('import-zone', 'Which time zone?', (t) => t.press(/^ReportHistory/)),
    scene('import-preview', 'Times are in server time', (t) => t.press('Continue')),
    scene('import-new', 'New trades', (t) => t.press(/^\d+ new/)),
    scene('import-pairs', 'Trades you logged', backThen(/that you logged/)),
    scene('import-undo', 'Undo this import?', async (t) => {
      await backThen('Import')(t);
      await t.page.getByText(/trades imported/).waitFor();
      await t.restart();
      await openImport(t);
      await t.press(/^Undo the latest import/);
    }),
    scene('import-refused', 'Nothing was imported', async (t) => {
      await t.press('Cancel');
      await upload(
        t,
        'symbol,trade_type,quantity,order_execution_time',
        'INFY,buy,10,2027-01-05T09:15:00',
      );
    }),
    scene('import-columns', 'Match the columns', async (t) => {
      await t.press('OK');
      await t.press('Choose a file');
      await t.press(/^my-trades/);
    }),
    scene('import-column', 'Gap and go', (t) => t.press(/^Instrument/)),
    scene('import-accounts', 'Which accounts?', async (t) => {
      await t.press('Cancel');
      await t.press('Continue');
      await t.page.getByText('Which time zone?').waitFor();
      await t.press('Continue');
    }),
    scene('import-spreadsheet', '1 row could not be read', (t) => t.press('Continue')),
    scene('import-unread', 'Rows not read', (t) => t.press(/could not be read/)),
    scene('import-date-order', 'Day or month first?', async (t) => {
      const limits = { weeklyLoss: '400' };
      await t.play({ do: 'deleteAll' }, onboard(limits), CHECKLIST, at('11:00'));
      await openImport(t);
      await upload(t, 'Symbol,Side,Closed,Net', 'NQ,buy,01/07/2027 10:15 -05:00,-450');
      await t.press('Continue');
    }),
    scene('import-locks', 'Import and lock', (t) => t.press('Continue')),
    scene('import-year-order', 'Year or day first?', async (t) => {
      await t.play({ do: 'deleteAll' }, onboard({ weeklyLoss: '400' }), at('11:00'));
      await openImport(t);
      await upload(
        t,
        'Date,Symbol,Side,P&L',
        '27-01-05 10:15 -05:00,ES,Long,-450',
        'Date,Symbol,Side,Points',
        '27-01-06,ES,Long,5',
      );
      await t.press('Continue');
    }),
    scene('import-warning', /from a table with other columns/, (t) => t.press('Continue')),
    scene('import-weekly-question', /At your next checklist or trade/, (t) => t.press('Import')),
  ],
};
