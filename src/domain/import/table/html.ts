import { Parser } from 'htmlparser2';

import { Refusal } from '../../refusal';
import type { Work } from '../work';
import { addRow, placeCell, type TableRow } from './table';
import { eachTextPiece } from './text';

const ROW_END = '</tr>';
const ROW_START = /^\s*<tr(\s[^<>]*)?>\s*$/;
const PLAIN_CELL = /<td(\s[^<>]*)?>([^<>&]*)<\/td>/;
const HIDDEN = /\sclass=["']?hidden\b/;
const COLSPAN = /\scolspan=["']?(\d+)/;

const isCell = (tag: string) => tag === 'td' || tag === 'th';

/** MetaTrader 5's rows have a hidden cell that their headings lack. */
const spanOf = (isHidden: boolean, colspan?: string) =>
  isHidden ? 0 : Math.max(1, Number(colspan) | 0);

/** The rows of all a page's tables, with each cell in the column where a browser shows it. */
export function* readHtml(bytes: Uint8Array): Work<TableRow[]> {
  const rows: TableRow[] = [];
  let cells: string[] = [];
  let number = 0;
  let column = 0;
  let openCell: { text: string; span: number } | null = null;
  let isBetweenRows = false;

  function addCell(text: string, span: number) {
    if (span > 0) placeCell(cells, column, text.replace(/\s+/g, ' '));
    column += span;
  }

  function endRow() {
    addRow(rows, ++number, cells);
    cells = [];
    column = 0;
  }

  /** Nearly every row of a report is bare cells, over which the parser is several times slower. */
  function tookAsPlain(html: string): boolean {
    // Each cell gives three parts: what stands before it, its attributes and its text.
    const parts = html.split(PLAIN_CELL);
    if (!ROW_START.test(parts.filter((_, at) => at % 3 === 0).join(''))) return false;
    for (let at = 1; at < parts.length; at += 3) {
      const attributes = parts[at] ?? '';
      addCell(parts[at + 1] ?? '', spanOf(HIDDEN.test(attributes), COLSPAN.exec(attributes)?.[1]));
    }
    endRow();
    return true;
  }

  const parser = new Parser({
    onopentag(tag, attributes) {
      isBetweenRows = false;
      if (!isCell(tag)) return;
      openCell = { text: '', span: spanOf(attributes.class === 'hidden', attributes.colspan) };
    },
    ontext(more) {
      if (openCell) openCell.text += more;
    },
    onclosetag(tag, isImplied) {
      if (isCell(tag) && openCell) {
        addCell(openCell.text, openCell.span);
        openCell = null;
      } else if (tag === 'tr') {
        endRow();
        isBetweenRows = !isImplied;
      }
    },
  });
  const parse = (html: string) => {
    isBetweenRows = false;
    parser.write(html);
  };

  yield* eachTextPiece(bytes, (piece) => {
    const ended = piece.split(ROW_END);
    const rest = ended.pop() ?? '';
    for (const html of ended) if (!(isBetweenRows && tookAsPlain(html))) parse(html + ROW_END);
    parse(rest);
  });
  // The parser is never ended: it would close the open tags, and pass half a figure off as whole.
  if (column > 0 || openCell) {
    throw new Refusal(`This report breaks off in row ${number + 1}. Save it again.`);
  }
  return rows;
}
