import { useStore } from 'zustand';

import type { ReviewPeriod } from '@/domain/insights/reviewPeriod';

import { useAppStore } from './appStore';

/** The period that Insights shows. It is kept through a look at the Journal. */
export function useReviewPeriod(): [ReviewPeriod, (period: ReviewPeriod) => void] {
  const { reviewPeriodStore } = useAppStore();
  return [useStore(reviewPeriodStore), (period) => reviewPeriodStore.setState(period, true)];
}
