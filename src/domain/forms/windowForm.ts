import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { openMinutes } from '../lock/tradingHours';
import type { TradingHours } from '../model';
import { timeOfDaySchema } from './timeRulesForm';

export type TradingWindow = TradingHours['windows'][number];

function whyUseless(window: TradingWindow, others: TradingWindow[]): string | null {
  const open = openMinutes({ windows: [...others, window] });
  if (open.every(Boolean)) return 'That leaves your apps open all day. Choose an earlier end.';
  return isEqual(open, openMinutes({ windows: others }))
    ? 'Your apps can already open in all of these hours.'
    : null;
}

/** A window of trading hours that is to stand beside `others`. */
export const windowSchema = (others: TradingWindow[]) =>
  z
    .object({ start: timeOfDaySchema, end: timeOfDaySchema })
    .transform(({ start, end }, context) => {
      const window: TradingWindow = [start, end];
      const message = whyUseless(window, others);
      if (message) context.addIssue({ code: 'custom', path: ['end'], message });
      return window;
    });
