import type { Today } from '@/domain/lock/today';
import type { LocalTime, Trade } from '@/domain/model';
import { formatTimeAndDay } from '@/domain/time/words';

/** The sentence that says what locking will do. */
export const lockConsequence = ({ endsAt }: Today, localTime: LocalTime): string =>
  `Your apps lock until ${formatTimeAndDay(endsAt, localTime)}. Close open positions or set their stops first.`;

/** What editing or deleting this trade cannot undo, if anything. */
export function changeCaveat(trade: Trade, { day }: Today, strict: boolean): string | null {
  if (trade.sessionDate !== day.date) return null;
  if (day.state === 'closed')
    return 'Your session is closed. Editing or deleting this trade will not reopen the day.';
  return strict
    ? 'Strict mode is on. Edited or deleted, this trade still counts towards today’s limits as first logged.'
    : null;
}
