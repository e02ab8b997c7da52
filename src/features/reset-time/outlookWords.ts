import type { ResetOutlook } from '@/domain/lock/resetOutlook';
import type { Instant, LocalTime, ResetSetting } from '@/domain/model';
import { skippedResetSentence } from '@/domain/time/skippedResets';
import { formatTimeAndDay } from '@/domain/time/words';

export const dayEndSentence = (endsAt: Instant, localTime: LocalTime): string =>
  `This trading day ends at ${formatTimeAndDay(endsAt, localTime)}.`;

/** `summary` says when today will end; `lead` and `message`, when the change takes effect. */
export function outlookWords(reset: ResetSetting, outlook: ResetOutlook, localTime: LocalTime) {
  const dayEnds =
    outlook.effect === 'next_day' ? [outlook.endsAt, outlook.nextEndsAt] : [outlook.endsAt];
  const skipped = skippedResetSentence(reset, dayEnds, localTime);
  const summary = `${dayEndSentence(outlook.endsAt, localTime)} ${skipped}`.trim();

  switch (outlook.effect) {
    case 'at_once':
      return { summary, lead: 'Takes effect at once.', message: 'Your session has not started.' };
    case 'ends_today':
      return {
        summary: 'That time has already passed today.',
        lead: 'Saving ends today at once.',
        message: `A new day starts now, and runs until ${formatTimeAndDay(outlook.endsAt, localTime)}.`,
      };
    case 'next_day':
      return {
        summary,
        lead: 'Takes effect from the next day,',
        message: `which will run until ${formatTimeAndDay(outlook.nextEndsAt, localTime)}.`,
      };
  }
}
