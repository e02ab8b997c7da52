// Hermes has no Intl.DisplayNames, so the app's tables of names are taken from Node's CLDR data.
import { writeFileSync } from 'node:fs';

import moment from 'moment-timezone';
import zoneFacts from 'moment-timezone/data/meta/latest.json';

const COUNTRIES = moment.tz.countries();
const LOCALES = COUNTRIES.flatMap((country) => [
  `en-${country}`,
  new Intl.Locale(`und-${country}`).maximize().baseName,
]);
/** Withdrawn, or never money in an account. */
const UNUSED = ['ANG', 'CUC', 'HRK', 'SLL', 'SVC', 'XDR', 'XSU', 'ZWL'];
const CURRENCIES = Intl.supportedValuesOf('currency').filter((code) => !UNUSED.includes(code));

const currencyName = new Intl.DisplayNames('en', { type: 'currency' });
const countryName = new Intl.DisplayNames('en', { type: 'region' });

/** A zone lists every country that keeps its time. The one that it is in is first, bar Crimea's. */
const zonesIn = (country: string) =>
  Object.values(zoneFacts.zones)
    .filter(
      ({ name, countries }) => country === (name === 'Europe/Simferopol' ? 'UA' : countries[0]),
    )
    .map(({ name }) => name);

const signsOf = (currency: string) =>
  LOCALES.flatMap((locale) =>
    (['symbol', 'narrowSymbol'] as const).flatMap((currencyDisplay) =>
      new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay })
        .formatToParts(1)
        .filter(({ type, value }) => type === 'currency' && value !== currency)
        .map(({ value }) => value.replace(/\p{Cf}/gu, '')),
    ),
  );

// A few entries begin with "Vote", a slip in the data.
const signs = [...new Set(CURRENCIES.flatMap(signsOf))].filter((sign) => !sign.startsWith('Vote'));
const write = (path: string, table: object) => writeFileSync(path, JSON.stringify(table, null, 2));

write(
  'src/domain/money/currencyNames.json',
  Object.fromEntries(CURRENCIES.map((code) => [code, currencyName.of(code)])),
);
write('src/domain/money/letteredSigns.json', signs.filter((sign) => /\p{L}/u.test(sign)).sort());
write(
  'src/domain/time/countryZones.json',
  Object.fromEntries(COUNTRIES.map((code) => [countryName.of(code), zonesIn(code)])),
);
