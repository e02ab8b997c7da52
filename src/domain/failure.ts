import { Refusal } from './refusal';

const LONGEST_CAUSE = 100;
// SHMSIZE is how a full disk stops a database from opening.
const FULL_DISK = /SQLITE_FULL|SQLITE_IOERR_SHMSIZE|disk is full|ENOSPC|no space left/i;

/** The SQLite library rejects with strings and plain `{ message }` objects, as well as errors. */
function messageOf(error: unknown): string {
  if (typeof error === 'string') return error;
  return typeof error === 'object' && error && 'message' in error ? messageOf(error.message) : '';
}

/** What went wrong, in one short line, less any part that matches a pattern in `hidden`. */
export function causeOf(error: unknown, hidden: RegExp[] = []): string {
  const line = messageOf(error).replace(/\s+/g, ' ').trim() || 'No reason was given';
  const cause = hidden.reduce((text, part) => text.replace(part, '…'), line);
  return cause.length > LONGEST_CAUSE ? `${cause.slice(0, LONGEST_CAUSE)}…` : cause;
}

export const isDiskFull = (error: unknown): boolean => FULL_DISK.test(messageOf(error));

export const FREE_STORAGE = 'Your phone has no free storage. Make some room, then try again.';

/** A refusal speaks for itself. For any other error, `outcome` says what did not happen. */
export function failureMessage(error: unknown, outcome = 'That was not saved.'): string {
  if (error instanceof Refusal) return error.message;
  return `${outcome} ${isDiskFull(error) ? FREE_STORAGE : `Try again. Details: ${causeOf(error)}`}`;
}
