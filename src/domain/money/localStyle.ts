/** How a locale writes money. In a layout, # stands for the figure and - for its sign. */
interface LocalStyle {
  /** Matches where each group mark goes in a whole number. */
  groupGaps: RegExp;
  places: number;
  unsigned: string;
  signed: string;
}

const THOUSANDS = /\B(?=(\d{3})+$)/g;
const LAKHS = /\B(?=(\d{2})*\d{3}$)/g;
const NO_CURRENCY = { places: 2, unsigned: '#', signed: '-#' };
const RIGHT_TO_LEFT_SIGN = /[\u0590-\u08ff\ufdfc][\u0590-\u08ff.]*/;

const digitRuns = (sample: string) =>
  (sample.match(/\p{Nd}+/gu) ?? []).map((run) => [...run].length);

/** The app's lines run left to right, so an Arabic sign is isolated from the figures around it. */
const layoutOf = (sample: string) =>
  sample
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}(.*\p{Nd})?/u, '#')
    .replace('−', '-')
    .replace(RIGHT_TO_LEFT_SIGN, '\u2068$&\u2069');

function readCurrencyStyle(locale: string, currency: string): Omit<LocalStyle, 'groupGaps'> {
  // Intl takes only codes of three letters, so USDT goes where the code USD would.
  const code = /^[A-Z]{3}$/.test(currency) ? currency : 'USD';
  const writer = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: code,
    currencyDisplay: code === currency ? 'symbol' : 'code',
  });
  const layout = (sample: number) => layoutOf(writer.format(sample)).replace(code, currency);
  return { places: digitRuns(writer.format(1))[1] ?? 0, unsigned: layout(1), signed: layout(-1) };
}

function readStyle(locale: string, currency: string | null): LocalStyle {
  const [, secondGroup] = digitRuns(new Intl.NumberFormat(locale).format(10_000_000));
  return {
    groupGaps: secondGroup === 2 ? LAKHS : THOUSANDS,
    ...(currency ? readCurrencyStyle(locale, currency) : NO_CURRENCY),
  };
}

const styles = new Map<string, LocalStyle>();

/** Intl is slow on Hermes and takes only floating-point numbers, so it just writes samples, once. */
export function localStyle(locale: string, currency: string | null): LocalStyle {
  const key = `${locale} ${currency}`;
  const style = styles.get(key) ?? readStyle(locale, currency);
  styles.set(key, style);
  return style;
}
