import { DEFAULT_LIMITS } from '@/domain/lock/limits';
import type { Limits } from '@/domain/model';

/** The optional limits share one JSON column, so that a new one needs no migration. */
export type LimitColumns = {
  maxTradesPerDay: number;
  firstLossEndsDay: number;
  optionalLimits: string;
};

export const limitColumns = ({
  maxTradesPerDay,
  firstLossEndsDay,
  ...optional
}: Limits): LimitColumns => ({
  maxTradesPerDay,
  firstLossEndsDay: Number(firstLossEndsDay),
  optionalLimits: JSON.stringify(optional),
});

export function withLimits<Row extends LimitColumns>(row: Row) {
  const { maxTradesPerDay, firstLossEndsDay, optionalLimits, ...rest } = row;
  const limits: Limits = {
    ...DEFAULT_LIMITS,
    ...(JSON.parse(optionalLimits) as Partial<Limits>),
    maxTradesPerDay,
    firstLossEndsDay: Boolean(firstLossEndsDay),
  };
  return { ...rest, limits };
}
