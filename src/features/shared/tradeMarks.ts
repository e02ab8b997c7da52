import type { DayDate, Trade } from '@/domain/model';

const AFTER_CLOSE = {
  label: 'After close',
  icon: 'weather-night',
  tone: 'caution',
  meaning: 'It came after the session had closed, or on a day off.',
} as const;
const NOT_LOGGED = {
  label: 'Not logged',
  icon: 'eye-outline',
  tone: 'caution',
  meaning: 'It came from your broker’s file, and was not logged that day.',
} as const;
const ADDED_LATER = {
  label: 'Added later',
  icon: 'history',
  tone: 'neutral',
  meaning: 'It was put on this day after the day had ended.',
} as const;
const AFTER_TODAY = {
  label: 'After today',
  icon: 'clock-alert-outline',
  tone: 'caution',
  meaning: 'The clock was ahead when it was logged. No figure counts it until its day comes.',
} as const;

/** What is unusual about how a trade came to be in the journal. */
export const marksOf = (trade: Trade, today: DayDate) =>
  [
    trade.afterClose && AFTER_CLOSE,
    trade.notLogged && NOT_LOGGED,
    trade.addedLater && ADDED_LATER,
    trade.sessionDate > today && AFTER_TODAY,
  ].filter((mark) => mark !== false);
