import type { FileTable, TableRow } from '../table/table';

/** What a column can hold. A date and its time of day may be in one column or in two. */
export type FileField =
  | 'id'
  | 'account'
  | 'instrument'
  | 'direction'
  | 'size'
  | 'entryPrice'
  | 'exitPrice'
  | 'opened'
  | 'openedTime'
  | 'closed'
  | 'closedTime'
  | 'net'
  | 'gross'
  | 'commission'
  | 'fees'
  | 'swap'
  | 'currency'
  | 'result'
  | 'note'
  | 'tags'
  | 'tradingDay'
  | 'afterClose'
  | 'addedLater'
  | 'notLogged'
  // With no direction, `id` and `opened` are the buy's, and `sellId` and `closed` the sale's.
  | 'sellId';

/** Each field's column, counted from 0. */
export type FieldColumns = Partial<Record<FileField, number>>;

export interface ReportDetails {
  account: string | null;
  currency: string | null;
}

export interface Format {
  /** Part of every row's stored key, so it never changes. */
  id: string;
  name: string;
  /** Which report to export. It gives a menu path only where the vendor's own help does. */
  help: string;
  headings: Partial<Record<FileField, string>>;
  /** A table with all of these columns is in this format. */
  recognisedBy: FileField[];
  /** For translated headings: the English ones in their fixed order, and the files that keep it. */
  fixedOrder?: { headings: string[]; kinds: FileTable['kind'][] };
  /** How a cost is signed. Unset, a commission goes by its column, and a swap is negative. */
  costsAre?: 'positive' | 'negative';
  /** Which rows make one trade. Unset, each row is a trade. */
  joins?: 'overlapping' | 'sameEntry';
  /** The spelling in which the platform always puts the month first. */
  monthFirstWhen?: RegExp;
  /** Offered when the file states no zone. Unset, the phone's is. */
  likelyZone?: string;
  /** Other tables follow that of the trades. */
  hasSections?: boolean;
  isLeftOut?(cell: (field: FileField) => string): boolean;
  /** The nearest row comes first. */
  detailsIn?(rowsAbove: TableRow[]): ReportDetails;
  currencyOf?(instrument: string): string | null;
  /** Undoes what the file's writer did to the trader's own words. */
  restoreText?(cell: string): string;
  /** What the preview should say of a file with these currencies. */
  noteFor?(currencies: string[]): string | null;
}

/** A heading without what differs between saves: case, spaces and punctuation. */
export const plainHeading = (heading: string): string =>
  heading.toLowerCase().replace(/[\s_.,:;*/&()[\]"'\u200b-]/g, '');

/** What a pattern first captures in any of these rows' cells. */
export const capturedIn = (rows: TableRow[], pattern: RegExp): string | null =>
  rows.flatMap(({ cells }) => cells.map((cell) => pattern.exec(cell)?.[1])).find(Boolean) ?? null;
