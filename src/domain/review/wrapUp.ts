import { isClosed } from '../lock/ledger';
import type { DayDate, DaySession } from '../model';
import { addDays } from '../time/dates';

export interface RuleAnswer {
  ruleId: string;
  /** The rule as that day's checklist worded it. */
  label: string;
  wasKept: boolean;
}

/** The trader's own account of a day. One that was skipped is stored empty. */
export interface WrapUp {
  sessionDate: DayDate;
  answers: RuleAnswer[];
  /** Shown above the next checklist. */
  forTomorrow: string | null;
}

/** The latest day that had a checklist. */
export interface LastSession {
  date: DayDate;
  wrapUp: WrapUp | null;
}

/** Long enough for a Friday to be wrapped up after a long weekend. */
const DAYS_ON_OFFER = 4;

export const skippedWrapUp = (sessionDate: DayDate): WrapUp => ({
  sessionDate,
  answers: [],
  forTomorrow: null,
});

export const saysAnything = (wrapUp: WrapUp | null): wrapUp is WrapUp =>
  !!wrapUp && (wrapUp.answers.length > 0 || wrapUp.forTomorrow !== null);

/** From then on the day can be wrapped up. */
export const isSessionOver = (day: DaySession, today: DayDate): boolean =>
  day.checklistCompletedAt !== null && (day.date < today || isClosed(day));

export function isWrapUpDue({ date, wrapUp }: LastSession, today: DaySession): boolean {
  if (wrapUp) return false;
  return date === today.date ? isClosed(today) : date >= addDays(today.date, -DAYS_ON_OFFER);
}
