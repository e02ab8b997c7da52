import type { ImportedRow, LastImport, UndoStep } from '@/domain/import/plan/records';

import type { Table } from '../table';

export const importedRowTable: Table<ImportedRow> = {
  name: 'imported_rows',
  key: 'key',
  toRows: (row) => [{ ...row }],
};

export const lastImportTable: Table<LastImport> = {
  name: 'last_import',
  key: 'rowid',
  toRows: (details) => [{ details: JSON.stringify(details) }],
};

/** The latest import's steps, many to a row, since they are only ever read together. */
export const undoTable: Table<UndoStep[]> = {
  name: 'undo_steps',
  key: 'rowid',
  toRows: (steps) => (steps.length > 0 ? [{ steps: JSON.stringify(steps) }] : []),
};

export const IMPORT_TABLES = [importedRowTable, lastImportTable, undoTable];
