import { strToU8 } from 'fflate';

import { NO_FILTER } from '@/domain/review/journalFilter';
import { exportCsv } from '@/services/backup/exportCsv';

import { previewFile } from '../../dev/replay/importSteps';
import { contentsOf, UNWATCHED } from '../backup/support';

/** "05 09:30" is that day of January 2027, in New York. The test phone starts on the 7th. */
export const january = (when: string) => `2027-01-${when.replace(' ', 'T')}:00-05:00`;
export const waitUntil = (when: string) => ({ do: 'wait', until: january(when) });
export const undo = { do: 'undoImport' };

export const row = (id, opened, closed, pnl, instrument = 'NQH7', side = 'Long') =>
  [id, instrument, january(opened), january(closed), pnl, side].join();

export const topstep = (...rows: string[]) =>
  strToU8(['Id,ContractName,EnteredAt,ExitedAt,PnL,Type', ...rows].join('\n'));

export const previewOn = ({ phone, openApp }, bytes, { answers = {}, ...choices } = {}) =>
  previewFile({ phone, runner: openApp() }, bytes, answers, choices);

export const importOn = async (trader, bytes, options?) =>
  (await previewOn(trader, bytes, options)).accept();

/** Oldest first. */
export const tradesOf = async ({ openApp }, filter = {}) =>
  (
    await (await openApp().repository()).readJournal({ ...NO_FILTER, ...filter }, null, -1)
  ).reverse();

export async function exportOf({ phone, openApp }) {
  phone.documents.alwaysChoose();
  phone.documents.saved.clear();
  await exportCsv(openApp(), UNWATCHED, NO_FILTER);
  return [...phone.documents.saved.values()][0];
}

/** Every table but the record of what can be undone. */
export function recordsOf(trader) {
  const { last_import, undo_steps, ...rows } = contentsOf(trader).rows;
  return rows;
}
