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
export const isSessionOver = (day: DaySession, today: DayDate, isTodayDone: boolean): boolean =>
  day.checklistCompletedAt !== null && (day.date === today ? isTodayDone : day.date < today);

export function isWrapUpDue(
  { date, wrapUp }: LastSession,
  today: DayDate,
  isTodayDone: boolean,
): boolean {
  if (wrapUp) return false;
  return date === today ? isTodayDone : date >= addDays(today, -DAYS_ON_OFFER);
}
