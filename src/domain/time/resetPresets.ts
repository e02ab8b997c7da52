import type { ResetSetting } from '../model';

export const RESET_PRESETS: readonly { name: string; setting: ResetSetting }[] = [
  { name: 'Midnight', setting: { resetTime: '00:00', resetZone: null } },
  { name: 'Futures', setting: { resetTime: '17:00', resetZone: 'America/Chicago' } },
  { name: 'Forex', setting: { resetTime: '17:00', resetZone: 'America/New_York' } },
  { name: 'FTMO', setting: { resetTime: '00:00', resetZone: 'Europe/Prague' } },
  { name: 'Crypto', setting: { resetTime: '00:00', resetZone: 'UTC' } },
];

export const sameReset = (a: ResetSetting, b: ResetSetting): boolean =>
  a.resetTime === b.resetTime && a.resetZone === b.resetZone;
