import { NativeModules } from 'react-native';

import { editTrade } from '@/services/trades';

import { backupOf, traderWithJournal } from '../backup/support';
import { entry } from '../lock/trader';
import { sqliteModule } from '../phone/sqliteModule';
import { renderSession } from './sessionSteps';

// The journal is written before any app is rendered.
NativeModules.SQLite = sqliteModule;

export const DAMAGED = 'Your journal’s file is damaged';
export const PAGE = 4096;

/** A phone with yesterday's journal and its backup, after which these steps were played. */
export async function soundPhone(steps = []) {
  const trader = await traderWithJournal();
  // Without a tag nothing reads the table of tags, so damage to it would not be met yet.
  const tagged = { ...entry(trader.tradeIds[0], 'loss', '-80'), note: 'first', tags: ['FOMO'] };
  await editTrade(trader.openApp(), tagged);
  const zip = await backupOf(trader);
  for (const step of steps) await trader.play(step);
  const { database, stored } = trader.phone;
  const file = database.export().slice();
  const roots = database.query('SELECT name, rootpage FROM sqlite_master');

  return {
    zip,
    pages: file.length / PAGE,
    pageOf: (table: string) => Number(roots.find(({ name }) => name === table).rootpage),
    /** Pages count from 1. */
    renderWithZeroed: (page: number) =>
      renderSession({
        saved: {
          stored: structuredClone(stored),
          database: file.slice().fill(0, (page - 1) * PAGE, page * PAGE),
        },
      }),
  };
}
