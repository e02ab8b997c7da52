import { holdingOf } from './access';
import type { Calendar } from './ledger';

/** Why "Delete all data" is refused, or null if it is allowed. */
export function whyNotErase(calendar: Calendar): string | null {
  const holding = holdingOf(calendar);
  if (holding) return `Not ${holding}`;
  return calendar.profile.strict ? 'Not while strict mode is on' : null;
}
