import { type Calendar, dayInForce } from './ledger';

/** Why "Delete all data" is refused, or null if it is allowed. */
export function whyNotErase(calendar: Calendar): string | null {
  if (dayInForce(calendar).state === 'closed') return 'Not while your session is closed';
  return calendar.profile.strict ? 'Not while strict mode is on' : null;
}
