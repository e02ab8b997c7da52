import { Refusal } from '../refusal';

export const MAX_BYTES = 50e6;
const MAX_ROWS = 200_000;
/** Far more than any report has. Cells beyond it are left out. */
export const MAX_COLUMNS = 256;

/** Ask before reading a file into memory. */
export function refuseIfTooLarge(bytes: number): void {
  if (bytes > MAX_BYTES) {
    throw new Refusal('This file holds more than 50 MB. Export a shorter period.');
  }
}

export function refuseIfTooLong(rows: number): void {
  if (rows > MAX_ROWS) {
    throw new Refusal('This file has more than 200,000 rows. Export a shorter period.');
  }
}
