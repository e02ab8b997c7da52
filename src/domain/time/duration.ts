import { counted } from '../counted';
import { MINUTE } from './units';

/** "45 minutes", "2 hours 5 minutes" or "3 days 4 hours". */
export function formatDuration(milliseconds: number): string {
  const minutes = Math.max(1, Math.round(Math.abs(milliseconds) / MINUTE));
  const hours = Math.floor(minutes / 60);
  const parts =
    hours < 24
      ? { hour: hours, minute: minutes % 60 }
      : { day: Math.floor(hours / 24), hour: hours % 24 };
  return Object.entries(parts)
    .flatMap(([unit, count]) => (count > 0 ? counted(count, unit) : []))
    .join(' ');
}
