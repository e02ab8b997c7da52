import type { KeyedRow } from '../fileTrade';
import type { FileRow, Part } from '../parts';
import type { ReadRow } from './readRow';
import { Unreadable } from './rowCells';

function countIn(counts: Map<string, number>, key: string): number {
  const count = (counts.get(key) ?? 0) + 1;
  counts.set(key, count);
  return count;
}

/**
 * Rows that are alike may be separate fills, and are numbered. They are one row if they have an
 * id, or are in two parts of the file, which then overlap.
 */
export function createKeyCounter() {
  const inFile = new Map<string, number>();
  const inPart = new Map<string, number>();
  const seen = new Map<string, FileRow>();
  let current: Part | null = null;

  return ({ row, hasId }: ReadRow, fileRow: FileRow): KeyedRow => {
    const { part } = fileRow;
    if (part !== current) inPart.clear();
    current = part;
    const figures = `${row.key}|${row.net}|${row.closedAt}`;
    const nth = countIn(inPart, hasId ? row.key : figures);
    const whole = hasId ? figures : `${figures}|${nth}`;
    const earlier = seen.get(whole);
    if (earlier) {
      const where = earlier.part.sheet === part.sheet ? '' : ' of another sheet';
      throw new Unreadable(`It repeats row ${earlier.number}${where}.`);
    }
    if (hasId && nth === 1 && inFile.has(row.key)) {
      throw new Unreadable('An earlier table in the file has its id, with other figures.');
    }
    seen.set(whole, fileRow);
    return { ...row, key: `${row.key}|${countIn(inFile, row.key)}` };
  };
}
