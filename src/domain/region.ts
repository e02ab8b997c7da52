/** How times and amounts are written: as the phone is set, in the trader's currency. */
export interface Region {
  zone: string;
  uses24Hour: boolean;
  /** A language tag, such as "en-IN". */
  locale: string;
  decimalMark: '.' | ',';
  groupMark: string;
  /** The account's currency, such as "USD". It is the trader's choice, so the phone gives none. */
  currency: string | null;
}
