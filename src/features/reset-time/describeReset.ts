import type { Region, ResetSetting } from '@/domain/model';
import { formatTimeOfDay } from '@/domain/time/words';
import { zoneCity } from '@/domain/time/zoneNames';

/** "00:00, local time" or "17:00 Chicago". */
export function describeReset({ resetTime, resetZone }: ResetSetting, region: Region): string {
  const time = formatTimeOfDay(resetTime, region);
  return resetZone === null ? `${time}, local time` : `${time} ${zoneCity(resetZone)}`;
}
