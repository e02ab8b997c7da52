import type { Verdict } from '@/domain/model';
import { byDate } from '@/domain/time/dates';

import type { HistoryReader } from '../repository';
import type { Connection } from './connection';
import { type DayRow, toDay } from './tables/days';

const AFTER_EVERY_DATE = 'Z';

export const historyReader = ({ query }: Connection): HistoryReader => ({
  async readDays({ from, to }) {
    const sql = 'SELECT * FROM day_sessions WHERE date BETWEEN ? AND ? ORDER BY date';
    return (await query<DayRow>(sql, [from, to])).map(toDay);
  },

  async readListedDays(before, limit) {
    // The unary plus keeps SQLite to the page's own bound when it seeks.
    const sql = `SELECT * FROM day_sessions WHERE date < ? AND (verdict <> 'neutral' OR trades > 0)
      AND +date <= (SELECT date FROM checkpoint) ORDER BY date DESC LIMIT ?`;
    return (await query<DayRow>(sql, [before ?? AFTER_EVERY_DATE, limit])).map(toDay);
  },

  async readVerdicts() {
    // One row a verdict: ten years of single rows would be slow to cross the bridge.
    const groups = await query<{ verdict: Verdict; dates: string }>(
      `SELECT verdict, group_concat(date) AS dates FROM day_sessions
       WHERE verdict <> 'neutral' GROUP BY verdict`,
    );
    return groups
      .flatMap(({ verdict, dates }) => dates.split(',').map((date) => ({ date, verdict })))
      .sort(byDate);
  },

  async readNets(verdict, { from, to }) {
    // Joined, not summed: SQLite would add the amounts as floating point.
    const sql =
      'SELECT count(*) AS days, group_concat(net) AS nets FROM day_sessions WHERE verdict = ? AND date BETWEEN ? AND ?';
    const [row] = await query<{ days: number; nets: string | null }>(sql, [verdict, from, to]);
    return { days: row?.days ?? 0, nets: row?.nets?.split(',') ?? [] };
  },
});
