import { serialAsText } from '../cells/timeCell';
import { refuseIfTooLong } from '../limits';
import { between, type Work } from '../work';
import { addRow, placeCell, type TableRow } from './table';
import { eachTextPiece, openingText } from './text';
import { damaged, workbookParts } from './workbookParts';
import { type DateStyle, readDateStyles, readStrings, valueIn } from './workbookXml';

interface Workbook {
  strings: string[];
  /** By a style's number. */
  dateStyles: DateStyle[];
  /** Workbooks from old Macs count days from 1904. */
  extraDays: number;
}

const DAYS_TO_1904 = 1462;
const EXCEL_DIGITS = 15;
const LONGEST_CELL = 500_000;

// Sheets are cut into cells by pattern: with no optimising compiler, the XML parser alone takes
// several seconds over ten thousand rows.
const ROW_OR_CELL =
  /<(?:\w+:)?(?:(row)(\s[^<>]*)?>|c(\s[^<>]*?)?(?:\/>|>([^]*?)(<\/(?:\w+:)?c>|$)))/g;
const PLAIN_VALUE = /^<(?:\w+:)?(?:v|is><t)>([^<&_]*)(?:<\/[\w:]+>)+$/;
const attribute = (name: string) => {
  const pattern = new RegExp(`\\s${name}\\s*=\\s*["'](\\w*)`);
  return (attributes = '') => pattern.exec(attributes)?.[1];
};
const addressIn = attribute('r');
const typeIn = attribute('t');
const styleIn = attribute('s');

function cellText(xml: string, attributes: string, workbook: Workbook): string {
  const value = xml && (PLAIN_VALUE.exec(xml)?.[1] ?? valueIn(xml));
  const type = typeIn(attributes) ?? 'n';
  if (value === '') return '';
  if (type === 's') return workbook.strings[Number(value)] ?? '';
  if (type !== 'n') return value;
  const number = Number(value);
  const dateStyle = workbook.dateStyles[Number(styleIn(attributes))];
  if (dateStyle) {
    const days = number < 1 ? number : number + workbook.extraDays;
    return serialAsText(days, dateStyle.showsHours) ?? value;
  }
  if (!value.includes('.') || Math.abs(number) >= 10 ** EXCEL_DIGITS) return value;
  // 0.1 may be stored as 0.10000000000000001. A fourth place keeps 1.234 from reading as 1,234.
  return String(Number(number.toPrecision(EXCEL_DIGITS))).replace(/\.\d{3}$/, '$&0');
}

function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address.charAt(at) >= 'A'; at++) {
    column = column * 26 + parseInt(address.charAt(at), 36) - 9;
  }
  return column - 1;
}

function* readSheet(part: Uint8Array, workbook: Workbook): Work<TableRow[]> {
  const rows: TableRow[] = [];
  let cells: string[] = [];
  let number = 0;
  let column = -1;
  let unfinished = '';
  yield* eachTextPiece(part, (piece, isLast) => {
    const text = unfinished + piece;
    unfinished = /<[^<>]*$/.exec(text.slice(text.lastIndexOf('<')))?.[0] ?? '';
    for (const match of text.matchAll(ROW_OR_CELL)) {
      const { 1: isRow, 2: ofRow, 3: ofCell = '', 4: xml = '', 5: end } = match;
      if (isRow) {
        addRow(rows, number, cells);
        number = Number(addressIn(ofRow)) || number + 1;
        cells = [];
        column = -1;
      } else if (end === '') {
        unfinished = match[0];
      } else {
        const address = addressIn(ofCell);
        column = address ? columnOf(address) : column + 1;
        placeCell(cells, column, cellText(xml, ofCell, workbook));
      }
    }
    if (unfinished.length > (isLast ? 0 : LONGEST_CELL)) throw damaged();
  });
  addRow(rows, number, cells);
  return rows;
}

export function* readXlsx(bytes: Uint8Array): Work<TableRow[][]> {
  const parts = yield* between(0, 0.1, workbookParts(bytes));
  const part = (name: string) => parts.get(`xl/${name}.xml`) ?? new Uint8Array();
  const workbook: Workbook = {
    strings: yield* between(0.1, 0.25, readStrings(part('sharedStrings'))),
    dateStyles: yield* between(0.25, 0.25, readDateStyles(part('styles'))),
    extraDays: /date1904=["'](1|true)/.test(openingText(part('workbook'))) ? DAYS_TO_1904 : 0,
  };
  const sheetParts = [...parts].filter(([path]) => path.includes('/worksheets/'));
  const share = (done: number) => 0.25 + (0.75 * done) / sheetParts.length;
  const sheets: TableRow[][] = [];
  for (const [, sheet] of sheetParts) {
    const done = sheets.length;
    sheets.push(yield* between(share(done), share(done + 1), readSheet(sheet, workbook)));
    refuseIfTooLong(sheets.reduce((sum, rows) => sum + rows.length, 0));
  }
  return sheets;
}
