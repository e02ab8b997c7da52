import moment from 'moment-timezone';

import type { BlockerHealth } from './blocker';
import type { Instant, LocalTime, ProtectedApp } from './model';

/** A part that the blocker would not give is null. */
export interface Findings {
  version: string;
  make: string;
  android: string;
  health: BlockerHealth | null;
  snapshot: string | null;
  apps: ProtectedApp[];
  installedIds: string[] | null;
  covers: { packageId: string; wall: Instant; delay: number }[] | null;
  errors: { at: Instant; cause: string }[];
}

export interface ReportSection {
  title: string;
  lines: string[];
}

const NO_ANSWER = 'no answer';

const HEALTH_WORDS: Record<BlockerHealth, string> = {
  running: 'running',
  stalled: 'switched on, but not running',
  off: 'switched off',
  unreachable: NO_ANSWER,
};

const orNone = (lines: string[]) => (lines.length > 0 ? lines : ['None']);

/** It is given nothing of the journal, and names no app that is off the list. */
export function reportOf(found: Findings, { now, region }: LocalTime): ReportSection[] {
  const stamp = (at: Instant) => moment.tz(at, region.zone).format('D MMM HH:mm:ss');
  const apps = found.apps.map(({ label, packageId, lastSeenAt }) => {
    const seen = lastSeenAt === null ? 'not seen yet' : `last seen ${stamp(lastSeenAt)}`;
    const isMissing = found.installedIds?.includes(packageId) === false;
    return `${label} (${packageId}): ${isMissing ? 'not installed' : seen}`;
  });
  const covers = found.covers?.flatMap(({ packageId, wall, delay }) => {
    const app = found.apps.find((other) => other.packageId === packageId);
    return app ? `${stamp(wall)}: ${app.label}, ${delay} ms` : [];
  });

  return [
    {
      title: 'App and phone',
      lines: [
        `Dawnlatch ${found.version}`,
        `${found.make}, Android ${found.android}`,
        `${moment.tz(now, region.zone).format('D MMM YYYY HH:mm')}, ${region.zone}`,
      ],
    },
    {
      title: 'Blocker',
      lines: [
        `Service: ${HEALTH_WORDS[found.health ?? 'unreachable']}`,
        `Snapshot: ${found.snapshot ?? NO_ANSWER}`,
      ],
    },
    { title: 'Protected apps', lines: orNone(apps) },
    { title: 'Recent covers and their delay', lines: orNone(covers ?? ['No answer']) },
    {
      title: 'Last errors',
      lines: orNone(found.errors.map(({ at, cause }) => `${stamp(at)}: ${cause}`)),
    },
  ];
}

export const reportText = (report: ReportSection[]): string =>
  report.map(({ title, lines }) => [title.toUpperCase(), ...lines, ''].join('\n')).join('\n');
