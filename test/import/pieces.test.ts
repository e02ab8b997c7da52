import { strToU8 } from 'fflate';
import Papa from 'papaparse';

import { openFile } from '@/domain/import/openFile';
import { readTrades } from '@/domain/import/readTrades';
import type { Work } from '@/domain/import/work';

import { local, workbookOf } from './files';

const COUNT = 2500;
const noteOf = (minute: number) => `é📉 "${minute}", and more`;
const rows = [
  ['Symbol', 'Side', 'Closed', 'Net', 'Note'],
  ...Array.from({ length: COUNT }, (_, index) => {
    const minute = (index * 7) % COUNT;
    return [
      'NQ',
      'buy',
      new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString(),
      '1.5',
      noteOf(minute),
    ];
  }),
];

function inPieces<Result>(work: Work<Result>) {
  const shares = [0];
  let step = work.next();
  for (; !step.done; step = work.next()) shares.push(Number(step.value.toFixed(6)));
  shares.push(1);
  expect(shares.length).toBeGreaterThan(20);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  return step.value;
}

test.each([
  ['CSV', strToU8(Papa.unparse(rows))],
  ['XLSX', workbookOf(rows)],
  ['HTML', strToU8(`<table>${rows.map((row) => `<tr><td>${row.join('<td>')}`).join('')}</table>`)],
])(
  'a long %s file is read in pieces, with rising progress and nothing lost at the seams',
  (_, bytes) => {
    const file = inPieces(openFile(bytes));
    expect(inPieces(readTrades(file, { columns: file.columns }, local))).toMatchObject({
      unread: [],
      trades: Array.from({ length: COUNT }, (_, minute) => ({ pnl: '1.5', note: noteOf(minute) })),
    });
    expect(file.rows.at(-1)?.number).toBe(COUNT + 1);
  },
);
