export const wrapUps = [
  `CREATE TABLE wrap_ups (
    sessionDate TEXT PRIMARY KEY NOT NULL,
    answers TEXT NOT NULL,
    forTomorrow TEXT
  ) WITHOUT ROWID`,
  'CREATE INDEX checklist_days ON day_sessions (date) WHERE checklistCompletedAt IS NOT NULL',
];
