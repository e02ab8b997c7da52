import type { Choice } from '@/components/choice';
import type { Direction, TradeResult } from '@/domain/model';

export const DIRECTION_LOOKS = {
  long: { value: 'long', label: 'Long', icon: 'arrow-top-right' },
  short: { value: 'short', label: 'Short', icon: 'arrow-bottom-right' },
} as const satisfies Record<Direction, Choice<Direction>>;

export const RESULT_LOOKS = {
  win: { value: 'win', label: 'Win', tone: 'brand' },
  loss: { value: 'loss', label: 'Loss', tone: 'loss' },
  breakeven: { value: 'breakeven', label: 'Breakeven', tone: 'neutral' },
} as const satisfies Record<TradeResult, Choice<TradeResult>>;
