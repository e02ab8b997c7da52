import type { ChecklistItem, DaySession, Instant, Limits, Region, Trade, Verdict } from '../model';
import { type DayVerdict, type Streak, streakOf, weekVerdicts } from '../review/streak';
import { blockedAttempts, verdictOf } from '../review/verdict';
import { checklistOf } from './checklist';
import { dayInForce, type Ledger, limitsInForce, spanInForce, tradesOn } from './ledger';
import { type Headroom, headroomOf } from './limits';
import { ringStart } from './snapshot';
import { limitUsageOf } from './limitUsage';

/** The day in force, as the screens show it. */
export interface Today {
  day: DaySession;
  /** The countdown's target. Use this, not the day's stored end, which a hold overrides. */
  endsAt: Instant;
  ringFrom: Instant;
  limits: Limits;
  /** The n of "n / max". */
  used: number;
  headroom: Headroom[];
  /** Newest first, with those logged after the close. */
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
  return {
    day,
    endsAt: spanInForce(ledger).endsAt,
    ringFrom: ringStart(ledger),
    limits,
    used: usage.trades,
    headroom: headroomOf(limits, usage, region),
    trades: tradesOn(ledger, day.date).reverse(),
    checklist: checklistOf(ledger, region),
    blockedAttempts: blockedAttempts(day),
    verdict: verdictOf(day),
    streak: streakOf(verdicts, day.date),
    week: weekVerdicts(verdicts, day.date),
  };
}
