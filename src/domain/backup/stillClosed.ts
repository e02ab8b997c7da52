import type { Instant } from '../model';
import type { BackupSettings } from './records';

/** Whether the backup was made on a closed day that has not ended yet. */
export const isStillClosed = ({ lock, clocks }: BackupSettings, now: Instant): boolean =>
  lock !== null && now < clocks.wall + lock.millisecondsLeft;
