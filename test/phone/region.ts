import type { Region } from '@/domain/model';

type Conventions = Omit<Region, 'zone'>;

// Making an Intl formatter costs more than most commands do.
const known = new Map<string, Conventions>();

function readConventions(locale: string): Conventions {
  const parts = new Intl.NumberFormat(locale).formatToParts(1234567.8);
  const mark = (type: string) => parts.find((part) => part.type === type)?.value;
  return {
    uses24Hour: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
    locale,
    decimalMark: mark('decimal') === ',' ? ',' : '.',
    groupMark: mark('group') ?? '',
    currency: null,
  };
}

export function regionOf(locale: string, zone: string): Region {
  const conventions = known.get(locale) ?? readConventions(locale);
  known.set(locale, conventions);
  return { zone, ...conventions };
}
