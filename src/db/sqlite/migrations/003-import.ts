export const importRecords = [
  `CREATE TABLE imported_rows (
    key TEXT PRIMARY KEY NOT NULL,
    tradeId TEXT NOT NULL,
    sessionDate TEXT NOT NULL,
    net TEXT,
    openedAt INTEGER,
    closedAt INTEGER NOT NULL
  )`,
  'CREATE INDEX imported_rows_by_trade ON imported_rows (tradeId)',
  'CREATE INDEX imported_rows_by_day ON imported_rows (sessionDate)',
  'CREATE TABLE last_import (details TEXT NOT NULL)',
  'CREATE TABLE undo_steps (steps TEXT NOT NULL)',
];
