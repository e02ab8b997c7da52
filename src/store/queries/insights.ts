import type { DailyLimits } from '@/domain/insights/trial';
import type { DateRange } from '@/domain/review/journalFilter';
import { readInsights, readRulesKept, tryLimits } from '@/services/insights';

import { useRegion } from '../useOverview';
import { useLongRead } from '../useRead';
import { keys } from './keys';

export function useInsights(range: DateRange) {
  const { zone } = useRegion();
  return useLongRead(keys.insights(range, zone), (runner, signal) =>
    readInsights(runner, range, zone, signal),
  );
}

export const useRulesKept = (range: DateRange) =>
  useLongRead(keys.rulesKept(range), (runner, signal) => readRulesKept(runner, range, signal));

export const useTrial = (range: DateRange, limits: DailyLimits) =>
  useLongRead(keys.trial(range, limits), (runner, signal) =>
    tryLimits(runner, range, limits, signal),
  );
