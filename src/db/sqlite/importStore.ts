import type { ImportedRow, LastImport, UndoStep } from '@/domain/import/plan/records';

import type { ImportStore } from '../repository';
import type { Connection, Statement } from './connection';
import { saving } from './ledgerStore';
import { COPY_STAGED, DROP_STAGED, removalTable, staged, stagedName } from './staging';
import { insertAll } from './table';
import { dayTable } from './tables/days';
import { importedRowTable, lastImportTable, undoTable } from './tables/imports';
import { renewLookups } from './tables/lookups';
import { screenshotTable, tradeTable } from './tables/trades';

const statements = (...sqls: string[]) => sqls.map((sql): Statement => [sql, []]);

const removing = ({ name }: { name: string }, values: string[]) =>
  values.map((value) => ({ tableName: name, value }));

const removedFrom = ({ name }: { name: string }) =>
  `SELECT value FROM ${removalTable.name} WHERE tableName = '${name}'`;

const CHANGED_DATES = `SELECT date FROM ${stagedName(dayTable.name)} UNION ${removedFrom(dayTable)}`;

const MAKE_WAY = statements(
  `DELETE FROM trades WHERE id IN (${removedFrom(tradeTable)})`,
  `DELETE FROM screenshots WHERE tradeId IN (${removedFrom(tradeTable)})`,
  `DELETE FROM day_sessions WHERE date IN (${CHANGED_DATES})`,
  `DELETE FROM imported_rows WHERE tradeId IN (${removedFrom(importedRowTable)})`,
  `DELETE FROM imported_rows WHERE key IN (SELECT key FROM ${stagedName(importedRowTable.name)})`,
);

const FORGET_LAST_IMPORT = statements('DELETE FROM last_import', 'DELETE FROM undo_steps');

export function importStore({ query, batch }: Connection): ImportStore {
  const queryIn = <Row>(sql: string, list: string[]) =>
    query<Row>(`${sql} IN (${list.map(() => '?')})`, list);
  const valuesIn = async (sql: string, list: string[]) =>
    (await queryIn<{ value: string }>(sql, list)).map(({ value }) => value);

  return {
    readHoldersOf: (keys) =>
      valuesIn('SELECT DISTINCT tradeId AS value FROM imported_rows WHERE key', keys),

    readImportedRows: (tradeIds) =>
      queryIn<ImportedRow>('SELECT * FROM imported_rows WHERE tradeId', tradeIds),

    readDatesOf: (tradeIds) =>
      valuesIn('SELECT DISTINCT sessionDate AS value FROM trades WHERE id', tradeIds),

    async readLastImport() {
      const [row] = await query<{ details: string }>('SELECT details FROM last_import');
      return row ? (JSON.parse(row.details) as LastImport) : null;
    },

    async readUndoSteps(piece) {
      const sql = 'SELECT steps FROM undo_steps ORDER BY rowid LIMIT 1 OFFSET ?';
      const [row] = await query<{ steps: string }>(sql, [piece]);
      return row ? (JSON.parse(row.steps) as UndoStep[]) : null;
    },

    stageChanges: ({ days, droppedDates, trades, deletedIds, unlinkedIds, rows, undoSteps }) =>
      batch([
        ...insertAll(removalTable, [
          ...removing(dayTable, droppedDates),
          ...removing(tradeTable, deletedIds),
          ...removing(importedRowTable, unlinkedIds),
        ]),
        ...insertAll(staged(dayTable), days),
        ...insertAll(staged(tradeTable), trades),
        ...insertAll(staged(screenshotTable), trades),
        ...insertAll(staged(importedRowTable), rows),
        ...insertAll(staged(undoTable), [undoSteps]),
      ]),

    // In this order, a trade can move between the ledger's days and the staged ones, either way.
    saveWithStaged: (before, after, lastImport) =>
      batch([
        ...MAKE_WAY,
        ...(lastImport === 'unchanged'
          ? []
          : [...FORGET_LAST_IMPORT, ...insertAll(lastImportTable, lastImport ? [lastImport] : [])]),
        ...saving(before, after),
        ...COPY_STAGED,
        ...renewLookups(CHANGED_DATES),
        ...DROP_STAGED,
      ]),
  };
}
