import { counted } from '../counted';
import { type Mark, type MarkedTrades, MARKS } from '../insights/marks';
import type { DaySession, Region } from '../model';
import { formatAmount } from '../money/amount';
import { howOften } from './happenings';
import { countEvents, isDayOff, verdictOf } from './verdict';

/** What a day's story says of its trading, beside the verdict. */
export interface Remark {
  kind: Mark | 'nothingLogged' | 'satOut';
  words: string;
}

const MARK_WORDS: Record<Mark, string> = {
  afterClose: 'after the close',
  notLogged: 'not logged',
  addedLater: 'added later',
};

function loggingRemarks(day: DaySession, marked: MarkedTrades, isOver: boolean): Remark[] {
  const { trades } = day.tally;
  const visits = countEvents(day, 'visit');
  if (visits > 0 && marked.logged === 0) {
    const ending = isOver ? 'logged nothing' : 'have logged nothing yet';
    const words = `You opened your trading apps${howOften(visits) || ' once'}, and ${ending}.`;
    return [{ kind: 'nothingLogged', words }];
  }
  // An outage hides visits, so only a day that was watched throughout is known to be quiet.
  const wasQuiet = day.events.every(({ kind }) => kind === 'break');
  return isOver && trades === 0 && wasQuiet && verdictOf(day) === 'clean'
    ? [{ kind: 'satOut', words: 'No trades. Sitting out is part of trading too.' }]
    : [];
}

export function tradingRemarks(
  day: DaySession,
  marked: MarkedTrades,
  isOver: boolean,
  region: Region,
): Remark[] {
  const onMarks = MARKS.filter((mark) => marked[mark].trades > 0).map((kind) => {
    const { trades, net } = marked[kind];
    const how = kind === 'afterClose' && isDayOff(day) ? 'on your day off' : MARK_WORDS[kind];
    const sum = net === null ? '' : `: ${formatAmount(net, region)}`;
    return { kind, words: `${counted(trades, 'trade')} ${how}${sum}` };
  });
  return [...loggingRemarks(day, marked, isOver), ...onMarks];
}
