import type { DayDate, Direction, Instant } from '../../model';
import { DAY, HOUR, MINUTE } from '../../time/units';
import { readTime, withCentury, withoutMidnight, type WrittenTime } from '../cells/timeCell';
import { readDirection } from '../cells/wordCell';
import type { FileField } from '../formats/format';
import { type Dialect, type RowCells, Unreadable } from './rowCells';

/** Which way a row traded, and from when to when. */
interface RowSpan {
  direction: Direction;
  opened: WrittenTime | null;
  closed: WrittenTime;
  openedAt: Instant | null;
  closedAt: Instant;
}

function timeIn(row: RowCells, field: FileField, timeOfDay: string, dialect: Dialect) {
  const cell = row.text(field);
  if (cell === '') return null;
  // A spreadsheet may add midnight to a date whose time is in another column, or in none.
  const date = timeOfDay || dialect.datesAlone.includes(field) ? withoutMidnight(cell) : cell;
  const text = timeOfDay ? `${date} ${timeOfDay}` : date;
  const time = readTime(dialect.yearFirst ? withCentury(text) : text, dialect.dayFirst);
  if (!time) throw row.isNot(field, 'a date and time', text);
  return time;
}

export function rowTradingDay(row: RowCells, dialect: Dialect): DayDate | null {
  const day = timeIn(row, 'tradingDay', '', dialect);
  return day && new Date(day.clock).toISOString().slice(0, 10);
}

const dateOf = ({ clock }: WrittenTime) => Math.floor(clock / DAY);

/** Within one second, the lower fill id came first. Ids are too long to compare as numbers. */
function wasSoldFirst(row: RowCells, bought: WrittenTime, sold: WrittenTime): boolean {
  if (sold.clock !== bought.clock) return sold.clock < bought.clock;
  const [buyId, sellId] = [row.text('id'), row.text('sellId')];
  return sellId.padStart(buyId.length, '0') < buyId.padStart(sellId.length, '0');
}

export function rowSpan(row: RowCells, dialect: Dialect): RowSpan {
  const hasOneDate = !row.has('opened') && row.has('closedTime') && row.text('openedTime') !== '';
  let opened = timeIn(row, hasOneDate ? 'closed' : 'opened', row.text('openedTime'), dialect);
  let closed = timeIn(row, 'closed', row.text('closedTime'), dialect);
  if (!closed) throw row.isNot('closed', 'a date and time');

  let direction = readDirection(row.text('direction'));
  if (row.has('sellId')) {
    if (!opened) throw row.isNot('opened', 'a date and time');
    direction = wasSoldFirst(row, opened, closed) ? 'short' : 'long';
    if (direction === 'short') [opened, closed] = [closed, opened];
  }
  // MetaTrader 5 calls both columns Time, so the earlier is the opening wherever it stands.
  if (opened && opened.clock > closed.clock && row.heading('opened') === row.heading('closed')) {
    [opened, closed] = [closed, opened];
  }
  if (!direction) throw row.isNot('direction', 'long, short, buy or sell');

  const instantOf = ({ clock, minutesAhead }: WrittenTime) =>
    minutesAhead === null ? dialect.instantOf(clock) : clock - minutesAhead * MINUTE;
  // The date of the close, with no time, says nothing of when it opened.
  const isUntold = opened?.hasTimeOfDay === false && dateOf(opened) === dateOf(closed);
  const openedAt = opened && !isUntold ? instantOf(opened) : null;
  let closedAt = instantOf(closed);
  if (openedAt !== null && closedAt < openedAt) {
    if (!closed.hasTimeOfDay && openedAt - closedAt < 12 * HOUR) closedAt = openedAt;
    // When the clocks go back an hour comes twice, and the close may be in the second.
    else closedAt = instantOf({ ...closed, clock: closed.clock + HOUR }) - HOUR;
    if (closedAt < openedAt) throw new Unreadable('It closes before it opens.');
  }
  return { direction, opened, closed, openedAt, closedAt };
}
