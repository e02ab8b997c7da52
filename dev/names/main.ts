// Hermes has no Intl.DisplayNames, so the app's tables of names are taken from Node's CLDR data.
import { writeFileSync } from 'node:fs';

import moment from 'moment-timezone';

const COUNTRIES = moment.tz.countries();
const LOCALES = COUNTRIES.flatMap((country) => [
  `en-${country}`,
  new Intl.Locale(`und-${country}`).maximize().baseName,
]);
/** Withdrawn, or never money in an account. */
const UNUSED = ['ANG', 'CUC', 'HRK', 'SLL', 'SVC', 'XDR', 'XSU', 'ZWL'];
const CURRENCIES = Intl.supportedValuesOf('currency').filter((code) => !UNUSED.includes(code));

function namesOf(codes: string[], type: 'currency' | 'region') {
  const names = new Intl.DisplayNames('en', { type });
  return Object.fromEntries(codes.map((code) => [code, names.of(code)]));
}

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

write('src/domain/money/currencyNames.json', namesOf(CURRENCIES, 'currency'));
write('src/domain/money/letteredSigns.json', signs.filter((sign) => /\p{L}/u.test(sign)).sort());
write('src/domain/time/countryNames.json', namesOf(COUNTRIES, 'region'));
