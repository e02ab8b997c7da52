export const daySearch = [
  `CREATE TABLE day_search (sessionDate TEXT PRIMARY KEY NOT NULL, dayText TEXT NOT NULL)`,
  // substr() ends a text at a NUL, where an older group_concat() would end the whole day.
  `INSERT INTO day_search SELECT sessionDate, group_concat(substr(searchText, 1), ' ')
    FROM trades GROUP BY sessionDate`,
];
