import isEqual from 'fast-deep-equal';

import type { CoverWords, Snapshot } from '../blocker';
import type { Region } from '../model';
import { MINUTE } from '../time/units';
import { type Access, termsOf } from './access';
import { lockWordsOf, timeOffNote } from './accessWords';
import { isClockMoved, runsOnRealTime } from './clock';
import { dayInForce, type Ledger, limitsInForce } from './ledger';
import { limitUsageOf } from './limitUsage';
import { newcomersOf } from './newApps';
import { daysOffFollow, reopeningOf } from './reopening';
import { SMALL_MOVES_MS, timeOf, timeOfReading } from './steadyTime';
import { type TimelinePeriod, clockCountsFrom, timelineOf } from './timeline';

const CLOCK_NOTE = 'The phone’s clock was moved, which does not shorten this.';

const TEST_WORDS: CoverWords = {
  look: 'plain',
  title: 'The lock works',
  reason: 'This is only a test. {app} is covered like this whenever it is locked.',
  countdownLabel: '',
  note: 'This does not count against your streak.',
};

export interface Publishing extends Pick<Snapshot, 'logSeen' | 'logCursor'> {
  region: Region;
  /** While nothing can be saved no checklist can be done, so opening an app is no attempt. */
  canSave: boolean;
}

function promptOf(ledger: Ledger): Snapshot['prompt'] {
  const { promptAfter, maxTradesPerDay, firstLossEndsDay } = limitsInForce(ledger);
  if (promptAfter === null || !termsOf(ledger).inSession) return null;
  const visit = ledger.checkpoint.unloggedVisit;
  return {
    after: promptAfter * MINUTE,
    startedAt: visit && timeOf(ledger.checkpoint, visit.steady),
    startedIn: visit?.packageId ?? '',
    title: 'Anything to log?',
    reason: 'You opened {app} at {time}, and have logged nothing since.',
    figure: `${limitUsageOf(ledger).trades} / ${maxTradesPerDay}`,
    caption: firstLossEndsDay ? 'trades used · your first loss ends the day' : 'trades used',
  };
}

function leaseOf(ledger: Ledger): Snapshot['lease'] {
  if (runsOnRealTime(ledger) && clockCountsFrom(ledger) === null) return null;
  const { startsAt, endsAt } = dayInForce(ledger);
  const slack = Math.max(0, SMALL_MOVES_MS - ledger.checkpoint.movedToday);
  return { from: startsAt, until: endsAt, slack };
}

function coverWordsOf(ledger: Ledger, access: Access, region: Region): CoverWords | null {
  const words = lockWordsOf(access, region);
  const day = dayInForce(ledger);
  if (!words || access.until !== day.endsAt) return words;
  const reopensAt = reopeningOf(ledger, access, region.zone);
  return daysOffFollow(day, reopensAt) ? { ...words, note: timeOffNote(reopensAt, region) } : words;
}

/** With no profile there are no packages, so nothing is locked. */
export function snapshotOf(
  ledger: Ledger | null,
  { region, canSave, ...log }: Publishing,
): Snapshot {
  // With no periods, the packages are covered and nothing counts.
  const bare: Snapshot = {
    packages: ledger?.apps.map((app) => app.packageId).sort() ?? [],
    newcomers: [],
    clocks: { wall: 0, elapsed: 0, boot: 0 },
    now: 0,
    words: [],
    periods: [],
    lease: null,
    prompt: null,
    test: null,
    ...log,
  };
  if (!ledger?.checkpoint.reading) return bare;

  const { checkpoint } = ledger;
  const words: CoverWords[] = [];
  function indexOf(wanted: CoverWords) {
    const index = words.findIndex((other) => isEqual(other, wanted));
    return index < 0 ? words.push(wanted) - 1 : index;
  }

  const flatten = ({
    wall,
    real,
    access,
    isReal,
    isAfterMove,
    alsoCovers = [],
  }: TimelinePeriod) => {
    const said = coverWordsOf(ledger, access, region);
    const namesMove = isReal && (isAfterMove ?? isClockMoved(checkpoint));
    return {
      wallFrom: wall?.startsAt ?? null,
      wallUntil: wall?.endsAt ?? null,
      realFrom: real?.startsAt ?? null,
      realUntil: real?.endsAt ?? null,
      words: said && indexOf(namesMove ? { ...said, note: CLOCK_NOTE } : said),
      alsoCovers,
      counts: access.countsAttempts && canSave && !isAfterMove,
      ringFrom: access.since,
      ringUntil: access.until,
      ringIsReal: isReal,
    };
  };

  const { lockTest } = checkpoint;
  return {
    ...bare,
    newcomers: newcomersOf(ledger),
    clocks: ledger.checkpoint.reading,
    now: timeOfReading(checkpoint),
    periods: timelineOf(ledger, region.zone).map(flatten),
    lease: leaseOf(ledger),
    prompt: promptOf(ledger),
    test: lockTest && {
      packageId: lockTest.packageId,
      until: timeOf(checkpoint, lockTest.endsAt),
      words: indexOf(TEST_WORDS),
    },
    words,
  };
}
