import isEqual from 'fast-deep-equal';

import { wasAfterClose } from '../../lock/tradeChanges';
import type { DaySession, Trade } from '../../model';
import type { FileTrade, TradeFigures } from '../fileTrade';
import type { Draft } from './draft';
import { isOwn } from './ownExport';

const hadChecklist = (day: DaySession) => day.checklistCompletedAt !== null;

type Times = TradeFigures & Pick<FileTrade, 'hasTimeOfDay'>;

/** An hour that is a guess shows nothing, so then only a day off counts. */
const openedAfterClose = (day: DaySession, { openedAt, closedAt, hasTimeOfDay }: Times) =>
  wasAfterClose(day, openedAt ?? (hasTimeOfDay ? closedAt : day.startsAt));

/** Strict mode counts the week's undone trades by id, so one that is imported again has the same. */
function steadyIdOf({ stored, isInWeek }: Draft, day: DaySession, { rows: [row] }: FileTrade) {
  const isFree = row && !stored.rows.has(row.key) && !stored.trades.has(row.key);
  return isFree && isInWeek(day.date) ? row.key : null;
}

export function newTrade(draft: Draft, newId: () => string, imported: FileTrade): Trade {
  const day = draft.days.of(imported);
  // No mark in a file keeps a trade from counting towards today's limits.
  const keepsMark = imported.afterClose && day.date !== draft.today;
  return {
    id: steadyIdOf(draft, day, imported) ?? newId(),
    sessionDate: day.date,
    position: draft.takePosition(day.date),
    loggedAt: imported.closedAt,
    openedAt: imported.openedAt,
    instrument: imported.instrument,
    direction: imported.direction,
    result: imported.result,
    pnl: imported.pnl,
    note: imported.note,
    tags: imported.tags,
    afterClose: keepsMark || openedAfterClose(day, imported),
    addedLater: imported.addedLater,
    notLogged: isOwn(imported) ? imported.notLogged : hadChecklist(day),
    updatedAt: draft.now,
    screenshots: [],
  };
}

export const pairedTrade = (draft: Draft, logged: Trade, imported: FileTrade): Trade => ({
  ...logged,
  pnl: imported.pnl ?? logged.pnl,
  loggedAt: imported.hasTimeOfDay
    ? imported.closedAt
    : Math.max(logged.loggedAt, imported.openedAt ?? 0),
  openedAt: imported.openedAt ?? logged.openedAt,
  afterClose: logged.afterClose || openedAfterClose(draft.days.on(logged.sessionDate), imported),
  updatedAt: draft.now,
});

/** Our own export pairs the other way round: the broker's figures stay, and gain the trader's words. */
export function describedTrade(draft: Draft, brokers: Trade, exported: FileTrade): Trade {
  const trade = {
    ...brokers,
    result: exported.result === 'breakeven' ? exported.result : brokers.result,
    note: brokers.note ?? exported.note,
    tags: brokers.tags.length > 0 ? brokers.tags : exported.tags,
    notLogged: brokers.notLogged && exported.notLogged,
  };
  return isEqual(trade, brokers) ? brokers : { ...trade, updatedAt: draft.now };
}

function retimed(draft: Draft, trade: Trade, figures: Times): Trade {
  const day = draft.days.at(figures.closedAt);
  const stays = day.date === trade.sessionDate;
  if (stays && !figures.hasTimeOfDay) return trade;
  const wasLogged =
    trade.addedLater || (!trade.notLogged && hadChecklist(draft.days.on(trade.sessionDate)));
  return {
    ...trade,
    sessionDate: day.date,
    position: stays ? trade.position : draft.takePosition(day.date),
    loggedAt: figures.closedAt,
    openedAt: figures.openedAt,
    afterClose: (wasLogged && stays && trade.afterClose) || openedAfterClose(day, figures),
    notLogged: !wasLogged && hadChecklist(day),
    updatedAt: draft.now,
  };
}

/** Takes only what the broker has changed, so that the trader's other edits stay. */
export function updatedTrade(draft: Draft, trade: Trade, was: TradeFigures, is: Times): Trade {
  const hasNewTimes = was.closedAt !== is.closedAt || was.openedAt !== is.openedAt;
  const timed = hasNewTimes ? retimed(draft, trade, is) : trade;
  if (was.pnl === is.pnl) return timed;
  const isCalledBreakeven = trade.result === 'breakeven' && was.result !== 'breakeven';
  const result = isCalledBreakeven ? trade.result : is.result;
  return { ...timed, pnl: is.pnl, result, updatedAt: draft.now };
}
