import { runningPause } from '@/domain/lock/access';
import { noteEvent } from '@/domain/lock/events';
import { noteAnswer } from '@/domain/lock/importLog';
import { isClosed, type Ledger } from '@/domain/lock/ledger';
import { takeBreak } from '@/domain/lock/pauses';
import type { TradeEntry } from '@/domain/lock/trades';
import type { WrapUp } from '@/domain/review/wrapUp';
import { MINUTE } from '@/domain/time/units';

import type { Dice } from './dice';
import type { SampleSession } from './session';
import { SET_UP } from './trader';

const MOST_EVENTS = 8;
const SETUPS = ['breakout', 'pullback', 'pullback', 'reversal'];

const TAGS_IN_NOTES = {
  breakout: /opening range|second move/,
  pullback: /Pullback/,
  reversal: /Swept|Failed breakout|Faded/,
  news: /news|Fed/,
  chased: /Chased|before the candle/,
  tired: /Slept/,
};

const LINES = {
  up: [
    'Same again: wait for the retest.',
    'One good trade is a good day.',
    'Let the second half run to the target.',
    'Nothing in the first five minutes.',
  ],
  down: [
    'Stop first, then the entry.',
    'If I miss the entry, I miss the trade.',
    'Half size until I have a green day.',
    'No trades over lunch.',
  ],
};

/** What the trader does around their trades. It has its own dice, and changes no trade's result. */
export function createHabits(dice: Dice) {
  /** Only the first few of a busy day, which keeps ten years quick. */
  const isFree = (session: SampleSession) =>
    session.day().events.length < MOST_EVENTS &&
    !isClosed(session.day()) &&
    !runningPause(session.ledger());

  function visit(session: SampleSession) {
    if (!isFree(session)) return;
    const appLabel = dice.pick(SET_UP.apps).label;
    session.act((ledger) => noteEvent(ledger, { kind: 'visit', appLabel }));
  }

  return {
    visit,

    tagsFor({ note, result }: TradeEntry): string[] {
      const noted = Object.keys(TAGS_IN_NOTES).filter((tag) => TAGS_IN_NOTES[tag].test(note ?? ''));
      if (noted.length > 0 || dice.chance(0.4)) return noted;
      return [dice.chance(result === 'win' ? 0.1 : 0.2) ? 'chased' : dice.pick(SETUPS)];
    },

    afterTrade(session: SampleSession) {
      if (dice.chance(0.12) && isFree(session)) session.act((ledger) => takeBreak(ledger, 15));
      if (session.ledger().trades.at(-1)?.afterClose && dice.chance(0.75))
        session.act((ledger) => foundInBrokersFile(ledger, dice.between(2, 6)));
    },

    lastLook(session: SampleSession) {
      if (!isFree(session) || dice.chance(0.4)) return;
      visit(session);
      if (dice.chance(0.5)) session.act(noteAnswer);
    },

    /** The last day always has one, so that Home has none to offer. */
    wrapUp(session: SampleSession, isLast: boolean): WrapUp | null {
      const { date, checklistCompletedAt, tally } = session.day();
      if (checklistCompletedAt === null || (!isLast && dice.chance(0.25))) return null;
      const isDown = Number(tally.net) < 0;
      return {
        sessionDate: date,
        answers: SET_UP.rules.map(({ id, text }, index) => ({
          ruleId: id,
          label: text,
          wasKept: !dice.chance(isDown ? 0.12 + 0.14 * index : 0.08),
        })),
        forTomorrow: isLast || dice.chance(0.6) ? dice.pick(LINES[isDown ? 'down' : 'up']) : null,
      };
    },
  };
}

export type Habits = ReturnType<typeof createHabits>;

/** Leaves the last trade as an import would have, had the trader not logged it. */
function foundInBrokersFile(ledger: Ledger, minutesHeld: number): Ledger {
  const trades = ledger.trades.map((trade, index, all) => {
    if (index < all.length - 1) return trade;
    const openedAt = trade.loggedAt - minutesHeld * MINUTE;
    return { ...trade, notLogged: true, openedAt, note: null, tags: [] };
  });
  return { ...ledger, trades };
}
