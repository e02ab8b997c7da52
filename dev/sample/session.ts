import type { BlockerHealth, LogEntry } from '@/domain/blocker';
import { catchUpCalendar, settle } from '@/domain/lock/catchUp';
import { checklistOf, itemKey, markItem, openSession } from '@/domain/lock/checklist';
import { dayInForce, type Ledger } from '@/domain/lock/ledger';
import { asOf } from '@/domain/lock/outlook';
import type { LocalTime } from '@/domain/model';

const MINUTE = 60_000;

type Decide = (ledger: Ledger, localTime: LocalTime) => Ledger;

export const doChecklist: Decide = (ledger, localTime) =>
  openSession(
    checklistOf(ledger, localTime.region).reduce(
      (ticked, item) => markItem(ticked, itemKey(item), true),
      ledger,
    ),
    localTime,
  );

/** A day in the past, put through the same rules as the runner's commands, with no I/O. */
export function createSession(stored: Ledger, { now, region }: LocalTime) {
  let ledger = stored;
  // A boot before any of the simulated phone's own.
  const reading = () => ({ wall: now, elapsed: now - stored.profile.createdAt, boot: 0 });

  function command(decide: Decide, entries: LogEntry[] = [], health: BlockerHealth = 'running') {
    const [localTime, news] = [
      { now, region },
      { entries, stoppedAt: null, reading: reading() },
    ];
    const current = { ...ledger, ...catchUpCalendar(ledger, news, localTime) };
    ledger = settle(decide(current, localTime), { health, news, tradingApps: null }, region);
  }

  const look: Decide = (current) => current;
  command(look);

  return {
    ledger: () => ledger,
    day: () => dayInForce(ledger),
    wait: (minutes: number) => void (now += Math.round(minutes * MINUTE)),
    /** Within a day there is nothing to catch up on, and skipping it makes ten years quick. */
    act: (decide: Decide) => void (ledger = decide(asOf(ledger, { now, region }), { now, region })),
    blockerLogs: (kind: LogEntry['kind'], packageId = '') =>
      command(
        look,
        [{ ...reading(), number: 0, kind, packageId, zone: region.zone }],
        kind === 'stopped' ? 'unreachable' : 'running',
      ),
    findBlocker: (health: BlockerHealth) => command(look, [], health),
  };
}

export type SampleSession = ReturnType<typeof createSession>;
