import type {
  Checklist,
  ChecklistItem,
  DayEvent,
  DaySession,
  Tally,
  TradeOutcome,
} from '@/domain/model';
import { verdictOf } from '@/domain/review/verdict';

import type { RowOf, Table } from '../table';
import { limitColumns, withLimits } from './limitColumns';

type SnapshotColumns =
  | { maxTradesSnapshot: number; firstLossSnapshot: number; optionalLimitsSnapshot: string }
  | { maxTradesSnapshot: null };

export type DayRow = RowOf<
  Omit<DaySession, 'tally' | 'limitsSnapshot'>,
  'events' | 'firstLogged' | 'closedApps'
> &
  Tally &
  SnapshotColumns;

export const dayTable: Table<DaySession> = {
  name: 'day_sessions',
  key: 'date',
  toRows(day) {
    const { tally, limitsSnapshot, ...columns } = day;
    const limits = limitsSnapshot && limitColumns(limitsSnapshot);
    const row = {
      ...columns,
      ...tally,
      maxTradesSnapshot: limits?.maxTradesPerDay ?? null,
      firstLossSnapshot: limits?.firstLossEndsDay ?? null,
      optionalLimitsSnapshot: limits?.optionalLimits ?? null,
      closedApps: JSON.stringify(day.closedApps),
      events: JSON.stringify(day.events),
      firstLogged: JSON.stringify(day.firstLogged),
      verdict: verdictOf(day),
    };
    return [row];
  },
};

const snapshotIn = (row: SnapshotColumns) =>
  row.maxTradesSnapshot === null
    ? null
    : withLimits({
        maxTradesPerDay: row.maxTradesSnapshot,
        firstLossEndsDay: row.firstLossSnapshot,
        optionalLimits: row.optionalLimitsSnapshot,
      }).limits;

export function toDay(row: DayRow): DaySession {
  const { date, startsAt, endsAt, state, checklistCompletedAt, closedAt, closeReason } = row;
  const { trades, wins, losses, breakevens, net, pricedWins, pricedLosses, won, lost } = row;
  return {
    date,
    startsAt,
    endsAt,
    state,
    checklistCompletedAt,
    limitsSnapshot: snapshotIn(row),
    closedAt,
    closeReason,
    hoursZone: row.hoursZone,
    closedApps: JSON.parse(row.closedApps) as DaySession['closedApps'],
    events: JSON.parse(row.events) as DayEvent[],
    tally: { trades, wins, losses, breakevens, net, pricedWins, pricedLosses, won, lost },
    firstLogged: JSON.parse(row.firstLogged) as TradeOutcome[],
  };
}

export const checklistTable: Table<Checklist> = {
  name: 'checklist_items',
  key: 'sessionDate',
  toRows: ({ sessionDate, items }) =>
    items.map((item, position) => ({ sessionDate, position, ...item })),
};

export const toChecklistItem = ({ label, ruleId, checked }: RowOf<ChecklistItem>) => ({
  label,
  ruleId,
  checked: Boolean(checked),
});
