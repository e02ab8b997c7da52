import moment from 'moment-timezone';
import Papa from 'papaparse';

import { readTable } from '@/domain/import/table/readTable';
import { atOnce } from '@/domain/import/work';

import { CSV_FILES, fixture, fixtureRows, read, workbookOf } from './files';

type Rows = string[][];

const csv = (rows: Rows, config: Papa.UnparseConfig = {}) => Papa.unparse(rows, config);
const eachCell = (rows: Rows, change: (cell: string) => string) =>
  rows.map((row) => row.map(change));
const withCommas = (rows: Rows) =>
  eachCell(rows, (cell) =>
    /^[-$(]*[\d,]+\.\d+\)?$/.test(cell)
      ? cell.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'))
      : cell,
  );
const withDates = (spelling: string) => (rows: Rows) =>
  csv(
    eachCell(rows, (cell) =>
      cell.replace(
        /(\d{4}-\d\d-\d\d|\d+\/\d+\/\d{4})(T?)/,
        (_, date, joiner) =>
          moment.utc(date, date.includes('/') ? 'M/D/YYYY' : 'YYYY-MM-DD').format(spelling) +
          (joiner && ' '),
      ),
    ),
  );
const TITLE = [['Trades, all accounts, January'], ['Saved on', '2027-01-12'], []];

const SAVES: Record<string, (rows: Rows) => string | Uint8Array> = {
  semicolons: (rows) => csv(rows, { delimiter: ';' }),
  'tabs in UTF-16': (rows) =>
    new Uint8Array(Buffer.from(`\ufeff${csv(rows, { delimiter: '\t' })}`, 'utf16le')),
  'every cell quoted': (rows) => csv(rows, { quotes: true }),
  'old Mac line ends': (rows) => csv(rows, { newline: '\r' }),
  'decimal commas': (rows) => csv(withCommas(rows)),
  'a title, semicolons and decimal commas': (rows) =>
    csv([...TITLE, ...withCommas(rows)], { delimiter: ';' }),
  'a title and a total': (rows) => csv([...TITLE, ...rows, ['Total', '', '12.00']]),
  'empty rows': (rows) => csv(rows.flatMap((row) => [[], row, row.map(() => '')])),
  'repeated headings': (rows) =>
    csv([...rows.slice(0, -1), ...rows.slice(0, 1), ...rows.slice(-1)]),
  'reversed columns': (rows) => csv(rows.map((row) => [...row].reverse())),
  'headings in capitals': ([headings = [], ...rows]) =>
    csv([headings.map((heading) => heading.toUpperCase()), ...rows]),
  'no-break spaces': (rows) => csv(eachCell(rows, (cell) => cell.replace(/ (?=\d)/g, '\u00a0'))),
  'ISO dates': withDates('YYYY-MM-DD'),
  'dotted dates': withDates('DD.MM.YYYY'),
  'short dates, day first': withDates('D/M/YY'),
  'named months': withDates('DD-MMM-YYYY'),
  'long dates': withDates('dddd, MMMM D, YYYY'),
  'a workbook around it': (rows) => workbookOf(rows),
};

describe.each(CSV_FILES)('%s', (name) => {
  test.each(Object.entries(SAVES))('gives the same trades with %s', (_, save) => {
    const { trades } = read(fixture(name));
    expect(read(save(fixtureRows(name)))).toMatchObject({ trades, unread: [] });
  });
});

describe.each(['mt4.htm', 'mt5.html'])('%s, saved again from a spreadsheet', (name) => {
  test.each(Object.entries(SAVES))('gives the same trades with %s', (_, save) => {
    const [sheet = []] = atOnce(readTable(fixture(name))).sheets;
    const rows = sheet.map(({ cells }) =>
      Array.from({ length: 14 }, (_, at) =>
        (cells[at] ?? '').replace(/^(\d{4})\.(\d\d)\./, '$1-$2-'),
      ),
    );
    expect(read(save(rows))).toMatchObject({ trades: read(fixture(name)).trades, unread: [] });
  });
});
