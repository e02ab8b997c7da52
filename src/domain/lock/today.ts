import type { ChecklistItem, DaySession, Instant, Limits, Region, Trade, Verdict } from '../model';
import { type DayVerdict, type Streak, streakOf, weekVerdicts } from '../review/streak';
import { blockedAttempts, verdictOf } from '../review/verdict';
import { type Access, accessOf } from './access';
import { checklistOf } from './checklist';
import { isClockMoved } from './clock';
import { type Headroom, headroomOf } from './headroom';
import { dayInForce, type Ledger, limitsInForce, tradesOn } from './ledger';
import { limitUsageOf } from './limitUsage';
import { reopeningOf } from './reopening';

/** The day in force, as the screens show it. Its instants are in the app's time. */
export interface Today {
  day: DaySession;
  access: Access;
  /** `access.until`, or later if days off follow a lock. */
  reopensAt: Instant;
  /** The phone's clock was moved, and the day goes on as if it had not been. */
  isClockMoved: boolean;
  limits: Limits;
  /** The n of "n / max". */
  used: number;
  headroom: Headroom[];
  /** Latest first, with those logged after the close. */
  trades: Trade[];
  checklist: ChecklistItem[];
  blockedAttempts: number;
  verdict: Verdict;
  streak: Streak;
  week: DayVerdict[];
}

export function todayOf(ledger: Ledger, verdicts: readonly DayVerdict[], region: Region): Today {
  const day = dayInForce(ledger);
  const limits = limitsInForce(ledger);
  const usage = limitUsageOf(ledger);
  const access = accessOf(ledger, region.zone);
  return {
    day,
    access,
    reopensAt: reopeningOf(ledger, access, region.zone),
    isClockMoved: isClockMoved(ledger.checkpoint),
    limits,
    used: usage.trades,
    headroom: headroomOf(limits, usage, region),
    trades: tradesOn(ledger, day.date).sort(
      (a, b) => b.loggedAt - a.loggedAt || b.position - a.position,
    ),
    checklist: checklistOf(ledger, region),
    blockedAttempts: blockedAttempts(day),
    verdict: verdictOf(day),
    streak: streakOf(verdicts, day.date),
    week: weekVerdicts(verdicts, day.date),
  };
}
