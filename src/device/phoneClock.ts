import { getCalendars, getLocales } from 'expo-localization';

import { isKnownZone, zoneWithOffset } from '@/domain/time/zones';

import type { Clock } from './device';

export const phoneClock: Clock = {
  now: () => Date.now(),
  region() {
    // Hermes caches the zone, so it is read from Android instead.
    const [{ timeZone, uses24hourClock }] = getCalendars();
    const [{ languageTag, decimalSeparator, digitGroupingSeparator }] = getLocales();
    const isKnown = timeZone !== null && isKnownZone(timeZone);
    return {
      zone: isKnown ? timeZone : zoneWithOffset(new Date().getTimezoneOffset(), Date.now()),
      uses24Hour: uses24hourClock ?? true,
      locale: languageTag,
      decimalMark: decimalSeparator === ',' ? ',' : '.',
      groupMark: digitGroupingSeparator ?? '',
      currency: null,
    };
  },
};
