import { Refusal } from '../../refusal';
import type { Work } from '../work';
import { addRow, placeCell, type TableRow } from './table';
import { parseMarkup } from './text';

const isCell = (tag: string) => tag === 'td' || tag === 'th';

/** The rows of all a page's tables, with each cell in the column where a browser shows it. */
export function* readHtml(bytes: Uint8Array): Work<TableRow[]> {
  const rows: TableRow[] = [];
  let cells: string[] = [];
  let number = 0;
  let column = 0;
  let span = 0;
  let text = '';
  yield* parseMarkup(bytes, {
    onopentag(tag, attributes) {
      if (!isCell(tag)) return;
      // MetaTrader 5's rows have a hidden cell that their headings lack.
      span = attributes.class === 'hidden' ? 0 : Math.max(1, Number(attributes.colspan) | 0);
      text = '';
    },
    ontext(more) {
      if (span > 0) text += more;
    },
    onclosetag(tag) {
      if (isCell(tag) && span > 0) {
        placeCell(cells, column, text.replace(/\s+/g, ' '));
        column += span;
        span = 0;
      } else if (tag === 'tr') {
        addRow(rows, ++number, cells);
        cells = [];
        column = 0;
      }
    },
  });
  if (column > 0 || span > 0) {
    throw new Refusal(`This report breaks off in row ${number + 1}. Save it again.`);
  }
  return rows;
}
