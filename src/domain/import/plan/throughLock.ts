import { termsOf } from '../../lock/access';
import { type Ledger, tradesOn } from '../../lock/ledger';
import { changeTrades } from '../../lock/tradeChanges';
import type { Trade } from '../../model';
import { byDate } from '../../time/dates';
import type { WeekChanges } from './records';

/** Makes the week's changes as if by hand. The ledger must hold all of the week's trades. */
export function throughLock(stored: Ledger, week: WeekChanges, phoneZone: string): Ledger {
  const { newDays, droppedDates, saved, deleted } = week;
  const today = stored.checkpoint.date;
  const logged = new Set(tradesOn(stored, today).map(({ id }) => id));
  const joinsToday = ({ id, sessionDate }: Trade) => sessionDate === today && !logged.has(id);

  let ledger = changeTrades(
    { ...stored, days: [...stored.days, ...newDays].sort(byDate) },
    { saved: saved.filter((trade) => !joinsToday(trade)), deleted },
    phoneZone,
  );
  // One at a time until the day closes, since a later win must not hide a limit that was met.
  const joining = saved.filter(joinsToday);
  while (joining.length > 0) {
    const next = joining.splice(0, termsOf(ledger).inSession ? 1 : joining.length);
    ledger = changeTrades(ledger, { saved: next }, phoneZone);
  }
  // Strict mode still counts what an emptied day held.
  const days = ledger.days.filter(
    ({ date, firstLogged }) => !droppedDates.includes(date) || firstLogged.length > 0,
  );
  return { ...ledger, days };
}
