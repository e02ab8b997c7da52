import type { BrokerFile } from './openFile';
import type { Answers, Assumptions } from './questions';
import type { Spelling } from './spelling';

export const NO_TIME_NOTE =
  'Trades that have a date but no time are placed at midday, so their hour is a guess.';
export const SHORTENED_NOTE =
  'Some instruments, notes or tags are too long for the journal, and are shortened.';

const NO_SECONDS =
  'This file has no seconds, most likely because a spreadsheet dropped them. Trades within one minute may be joined or split wrongly, which can hide a loss. Use the file as it was exported.';
const OTHER_ORDER =
  'These dates are read in another order than you chose the last time. If you imported the same trades then, undo that import first, or they will be doubled.';

interface Reading {
  file: BrokerFile;
  spelling: Spelling;
  assumed: Assumptions;
  remembered: Answers;
  needsSeconds: boolean;
}

const hasOtherOrder = ({ spelling, assumed, remembered }: Reading) =>
  (['dayFirst', 'yearFirst'] as const).some((about) => {
    const { shown, unsettled } = spelling[about];
    return (shown !== null || unsettled.length > 0) && remembered[about] === !assumed[about];
  });

/** What may make the file's trades other than the trader expects. */
export function warningsOf(reading: Reading): string[] {
  const { format, columns, strayCount } = reading.file;
  const strays = strayCount === 1 ? 'A row is' : 'Some rows are';
  return [
    strayCount > 0 &&
      `${strays} left out, from a table with other columns. If it lists trades, save it as a file of its own.`,
    format.joins &&
      columns.opened === undefined &&
      `This file has no ${format.headings.opened} column, so a trade that was closed in steps counts as several. Export it with that column.`,
    reading.needsSeconds && NO_SECONDS,
    hasOtherOrder(reading) && OTHER_ORDER,
  ].filter((warning) => typeof warning === 'string');
}
