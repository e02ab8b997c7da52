import { counted } from '../counted';
import type { Limits, Region, TraderType } from '../model';
import type { LimitsFormValues } from './limitsForm';
import { ruleTitle, ruleValue } from './ruleGroups';

type StartingPoint = Pick<
  Limits,
  'maxTradesPerDay' | 'firstLossEndsDay' | 'maxLosses' | 'pauseAfter' | 'days' | 'promptAfter'
>;

const CAUTIOUS: StartingPoint = {
  maxTradesPerDay: 3,
  firstLossEndsDay: true,
  maxLosses: null,
  pauseAfter: null,
  days: null,
  promptAfter: 30,
};

/** Each sets the same rules, so that taking a second leaves nothing of the first. */
export const STARTING_POINTS: Record<TraderType, StartingPoint> = {
  prop: {
    maxTradesPerDay: 5,
    firstLossEndsDay: false,
    maxLosses: 2,
    pauseAfter: { losses: 1, minutes: 15 },
    days: [1, 2, 3, 4, 5],
    promptAfter: 20,
  },
  scalper: {
    maxTradesPerDay: 12,
    firstLossEndsDay: false,
    maxLosses: 4,
    pauseAfter: { losses: 2, minutes: 15 },
    days: null,
    promptAfter: 20,
  },
  swing: {
    ...CAUTIOUS,
    maxTradesPerDay: 5,
    firstLossEndsDay: false,
    maxLosses: 3,
    promptAfter: 120,
  },
  personal: CAUTIOUS,
  other: CAUTIOUS,
};

/** All that taking a starting point sets, and the rules of `current` that it switches off. */
export function startingPointLines(type: TraderType, current: LimitsFormValues, region: Region) {
  const point = STARTING_POINTS[type];
  const valueOf = (key: keyof StartingPoint) => ruleValue(key, { ...current, ...point }, region);
  const dropped = (['maxLosses', 'pauseAfter', 'days'] as const).filter(
    (key) => point[key] === null && current[key] !== null,
  );
  return [
    `${counted(point.maxTradesPerDay, 'trade')} a day`,
    point.firstLossEndsDay
      ? 'The first loss ends the day'
      : `${point.maxLosses} losses end the day, not the first loss`,
    point.pauseAfter && `Pause ${valueOf('pauseAfter')}`,
    point.days && `${valueOf('days')} only`,
    `Ask me what to log after ${valueOf('promptAfter')}`,
    type === 'prop' ? 'Ask for my daily loss limit and market' : null,
    ...dropped.map((key) => `“${ruleTitle(key)}” goes off`),
  ].filter((line) => line !== null);
}
