import type { Today } from '@/domain/lock/today';
import type { Trade } from '@/domain/model';

/** What editing or deleting this trade cannot undo, if anything. */
export function changeCaveat(trade: Trade, { day, access }: Today, strict: boolean): string | null {
  if (trade.sessionDate !== day.date) return null;
  if (access.kind === 'closed')
    return 'Your session is closed. Editing or deleting this trade will not reopen the day.';
  return strict
    ? 'Strict mode is on. Edited or deleted, this trade still counts towards today’s limits as first logged.'
    : null;
}
