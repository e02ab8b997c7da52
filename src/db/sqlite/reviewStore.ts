import type { ReviewedTrade } from '@/domain/insights/slices';
import type { Amount, DayDate } from '@/domain/model';

import type { ReviewStore } from '../repository';
import type { Connection } from './connection';
import { deleteFrom, insertAll, type RowOf } from './table';
import { toTags } from './tables/trades';
import { toWrapUp, type WrapUpRow, wrapUpTable } from './tables/wrapUps';

const TRADES_IN_ORDER = `
  SELECT sessionDate, position, loggedAt, openedAt, instrument, result, pnl, tags,
    afterClose, addedLater, notLogged
  FROM trades WHERE sessionDate BETWEEN ? AND ?
    AND (sessionDate > ? OR loggedAt > ? OR (loggedAt = ? AND position > ?))
  ORDER BY sessionDate, loggedAt, position LIMIT ?`;

const BEFORE_EVERY_TRADE = { sessionDate: '', loggedAt: 0, position: 0 };

export const reviewStore = ({ query, batch }: Connection): ReviewStore => ({
  async readTradesInOrder({ from, to }, after, limit) {
    const { sessionDate, loggedAt, position } = after ?? BEFORE_EVERY_TRADE;
    const rows = await query<RowOf<ReviewedTrade, 'tags'>>(TRADES_IN_ORDER, [
      ...[after?.sessionDate ?? from, to],
      ...[sessionDate, loggedAt, loggedAt, position],
      limit,
    ]);
    return rows.map((row) => ({
      ...row,
      tags: toTags(row.tags),
      afterClose: Boolean(row.afterClose),
      addedLater: Boolean(row.addedLater),
      notLogged: Boolean(row.notLogged),
    }));
  },

  async readWrappedDays({ from, to }, limit) {
    const rows = await query<WrapUpRow & { net: Amount | null }>(
      `SELECT wrap_ups.*, net FROM wrap_ups CROSS JOIN day_sessions ON date = sessionDate
       WHERE sessionDate BETWEEN ? AND ? ORDER BY sessionDate LIMIT ?`,
      [from, to, limit],
    );
    return rows.map((row) => ({ ...toWrapUp(row), net: row.net }));
  },

  async readWrapUps({ from, to }) {
    const sql = 'SELECT * FROM wrap_ups WHERE sessionDate BETWEEN ? AND ?';
    return (await query<WrapUpRow>(sql, [from, to])).map(toWrapUp);
  },

  async readLastSessionDate(upTo) {
    const [row] = await query<{ date: DayDate }>(
      `SELECT date FROM day_sessions WHERE checklistCompletedAt IS NOT NULL AND date <= ?
       ORDER BY date DESC LIMIT 1`,
      [upTo],
    );
    return row?.date ?? null;
  },

  saveWrapUp: (wrapUp) =>
    batch([deleteFrom(wrapUpTable, wrapUp.sessionDate), ...insertAll(wrapUpTable, [wrapUp])]),
});
