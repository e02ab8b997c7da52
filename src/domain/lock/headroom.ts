import Big from 'big.js';

import type { ClosingLimits, Limits } from '../model';
import type { NumberMarks } from '../money/amount';
import { inUnits, thresholdOf } from './limits';
import { type Limit, LISTED_LIMITS } from './limitTable';
import type { LimitUsage } from './limitUsage';

type Key = keyof ClosingLimits;

export interface Headroom {
  limit: Limit;
  value: string;
  /** Null when the first loss would end the day before any of it could be used. */
  left: string | null;
  /** Why `left` is not simply the limit less what today has used. */
  note: string | null;
  /** From 0 to 1. */
  used: number;
}

/** The limits that the same trades use up, and that can therefore close the day first. */
const RIVALS: Partial<Record<Key, Key[]>> = {
  lossLimit: ['firstLossEndsDay', 'weeklyLoss', 'giveBack'],
  giveBack: ['firstLossEndsDay', 'lossLimit', 'weeklyLoss'],
  maxLosses: ['firstLossEndsDay', 'maxTradesPerDay'],
};

function whyWidened({ key, negative }: Limit): string {
  if (key === 'weeklyLoss') return 'Includes this week’s profit';
  return `Includes today’s ${negative ? 'profit' : 'loss'}`;
}

/** What is really left of each limit that is on. */
export function headroomOf(limits: Limits, usage: LimitUsage, marks: NumberMarks): Headroom[] {
  const rooms = LISTED_LIMITS.flatMap((limit) => {
    const threshold = thresholdOf(limit, limits);
    const isWaiting = limit.key === 'giveBack' && usage.givenBack === null;
    return threshold
      ? { limit, threshold, isWaiting, left: threshold.minus(limit.measure(usage)) }
      : [];
  });

  return rooms.map((room) => {
    const { limit, threshold, isWaiting } = room;
    const value = inUnits(limit, threshold, marks);
    const rivals = rooms.filter((other) => RIVALS[limit.key]?.includes(other.limit.key));
    if (rivals.some((other) => other.limit.unit === 'switch'))
      return { limit, value, left: null, note: null, used: 0 };
    if (isWaiting)
      return { limit, value, left: value, note: 'Starts once today is in profit', used: 0 };

    const nearest = rivals.reduce(
      (least, other) => (!other.isWaiting && other.left.lt(least.left) ? other : least),
      room,
    );
    const widened = room.left.gt(threshold) ? whyWidened(limit) : null;
    return {
      limit,
      value,
      left: inUnits(limit, nearest.left.gt(0) ? nearest.left : Big(0), marks),
      note: nearest === room ? widened : `${nearest.limit.title} comes first`,
      used: Math.min(1, Math.max(0, 1 - room.left.div(threshold).toNumber())),
    };
  });
}
