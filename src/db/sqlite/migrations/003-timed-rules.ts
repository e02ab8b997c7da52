import type { Connection, Statement } from '../connection';

/** The last look at the phone, as format 2 kept it. */
interface OldDetails {
  seenAt: number;
  hold: { endsAt: number } | null;
  sighting: unknown;
  steady: number;
  missedLog: boolean;
  ticks: string[];
  unloggedVisit: { appLabel: string; at: number } | null;
}

const SCHEMA = [
  'ALTER TABLE profile ADD currency TEXT',
  'ALTER TABLE day_sessions ADD hoursZone TEXT',
  "ALTER TABLE day_sessions ADD closedApps TEXT NOT NULL DEFAULT '[]'",
  "CREATE INDEX closed_days ON day_sessions (date) WHERE state = 'closed'",
  'ALTER TABLE trades ADD openedAt INTEGER',
  "ALTER TABLE trades ADD tags TEXT NOT NULL DEFAULT '[]'",
  'ALTER TABLE trades ADD addedLater INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE trades ADD notLogged INTEGER NOT NULL DEFAULT 0',
  `CREATE TABLE sync (
    logCursor INTEGER NOT NULL,
    revision INTEGER NOT NULL,
    isSealed INTEGER NOT NULL
  )`,
  'INSERT INTO sync SELECT cursor, 0, 0 FROM blocker_log',
  'DROP TABLE blocker_log',
  'ALTER TABLE watch RENAME TO checkpoint',
];

/** A hold on a closed day becomes an offset between the phone's clock and the app's. */
function checkpointOf(old: OldDetails, dayEndsAt: number) {
  const { seenAt, hold, sighting, steady, missedLog, ticks, unloggedVisit: visit } = old;
  const clockOffset = hold ? hold.endsAt - dayEndsAt : 0;
  return {
    now: seenAt - clockOffset,
    zone: null,
    reading: sighting,
    steady,
    clockOffset,
    movedToday: Math.abs(clockOffset),
    movedInStrict: false,
    lead: hold && { by: clockOffset, at: steady },
    missedLog,
    blockerDown: null,
    ticks,
    pause: null,
    timeOff: [],
    unloggedVisit: visit && { packageId: '', label: visit.appLabel, at: visit.at, steady },
    installedTradingApps: null,
    newApps: [],
    lockTest: null,
  };
}

export async function timedRules({ query }: Connection): Promise<(string | Statement)[]> {
  const [[last], apps] = await Promise.all([
    query<{ date: string; details: string; endsAt: number }>(
      'SELECT date, details, endsAt FROM watch JOIN day_sessions USING (date)',
    ),
    query('SELECT packageId, label FROM protected_apps'),
  ]);
  if (!last) return SCHEMA;
  const checkpoint = checkpointOf(JSON.parse(last.details) as OldDetails, last.endsAt);
  return [
    ...SCHEMA,
    ['UPDATE checkpoint SET details = ?', [JSON.stringify(checkpoint)]],
    [
      "UPDATE day_sessions SET closedApps = ? WHERE date = ? AND state = 'closed'",
      [JSON.stringify(apps), last.date],
    ],
  ];
}
