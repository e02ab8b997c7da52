// Android 9 has SQLite 3.22: no UPSERT, RETURNING, window functions, FILTER, TRUE or FALSE.
export const firstRelease = [
  `CREATE TABLE profile (
    id TEXT PRIMARY KEY NOT NULL,
    traderType TEXT NOT NULL,
    maxTradesPerDay INTEGER NOT NULL,
    firstLossEndsDay INTEGER NOT NULL,
    optionalLimits TEXT NOT NULL,
    resetTime TEXT NOT NULL,
    resetZone TEXT,
    strict INTEGER NOT NULL,
    strictEndsAt INTEGER,
    createdAt INTEGER NOT NULL
  )`,
  `CREATE TABLE pending_settings (
    effectiveDate TEXT PRIMARY KEY NOT NULL,
    maxTradesPerDay INTEGER NOT NULL,
    firstLossEndsDay INTEGER NOT NULL,
    optionalLimits TEXT NOT NULL
  )`,
  `CREATE TABLE rules (
    id TEXT PRIMARY KEY NOT NULL,
    text TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  )`,
  `CREATE TABLE protected_apps (
    packageId TEXT PRIMARY KEY NOT NULL,
    label TEXT NOT NULL,
    addedAt INTEGER NOT NULL,
    lastSeenAt INTEGER,
    leavesAt INTEGER
  )`,
  `CREATE TABLE day_sessions (
    date TEXT PRIMARY KEY NOT NULL,
    startsAt INTEGER NOT NULL,
    endsAt INTEGER NOT NULL,
    state TEXT NOT NULL,
    checklistCompletedAt INTEGER,
    maxTradesSnapshot INTEGER,
    firstLossSnapshot INTEGER,
    optionalLimitsSnapshot TEXT,
    closedAt INTEGER,
    closeReason TEXT,
    events TEXT NOT NULL,
    firstLogged TEXT NOT NULL,
    verdict TEXT NOT NULL,
    trades INTEGER NOT NULL,
    wins INTEGER NOT NULL,
    losses INTEGER NOT NULL,
    breakevens INTEGER NOT NULL,
    net TEXT,
    pricedWins INTEGER NOT NULL,
    pricedLosses INTEGER NOT NULL,
    won TEXT,
    lost TEXT
  )`,
  `CREATE INDEX day_sessions_by_start ON day_sessions (startsAt, date)`,
  `CREATE INDEX day_sessions_by_verdict ON day_sessions (verdict, date, net)`,
  `CREATE TABLE checklist_items (
    sessionDate TEXT NOT NULL,
    position INTEGER NOT NULL,
    label TEXT NOT NULL,
    ruleId TEXT,
    checked INTEGER NOT NULL,
    PRIMARY KEY (sessionDate, position)
  ) WITHOUT ROWID`,
  `CREATE TABLE trades (
    sessionDate TEXT NOT NULL,
    position INTEGER NOT NULL,
    result TEXT NOT NULL,
    searchText TEXT NOT NULL,
    id TEXT NOT NULL UNIQUE,
    loggedAt INTEGER NOT NULL,
    instrument TEXT NOT NULL,
    direction TEXT NOT NULL,
    pnl TEXT,
    note TEXT,
    afterClose INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (sessionDate, position)
  ) WITHOUT ROWID`,
  `CREATE TABLE screenshots (
    tradeId TEXT NOT NULL,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    fileUri TEXT NOT NULL UNIQUE,
    createdAt INTEGER NOT NULL,
    PRIMARY KEY (tradeId, position)
  ) WITHOUT ROWID`,
  `CREATE TABLE reminders (
    id TEXT PRIMARY KEY NOT NULL,
    time TEXT NOT NULL,
    weekdays TEXT NOT NULL,
    label TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    notificationIds TEXT NOT NULL
  )`,
  `CREATE TABLE watch (date TEXT PRIMARY KEY NOT NULL, details TEXT NOT NULL)`,
  `CREATE TABLE blocker_log (cursor INTEGER NOT NULL)`,
  `INSERT INTO blocker_log (cursor) VALUES (0)`,
];
