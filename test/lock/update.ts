import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

// `npm run fixture:update` writes these for a release.
const FOLDER = join(__dirname, '../fixtures/update');

export const EARLIER_PHONES = readdirSync(FOLDER, { recursive: true })
  .map(String)
  .filter((path) => path.endsWith('.zip'));

/** What an earlier release left on a phone, and what it would have `shown` next. */
export function earlierPhone(path: string) {
  const files = unzipSync(readFileSync(join(FOLDER, path)));
  const { stored, shown } = JSON.parse(strFromU8(files['phone.json']));
  return { saved: { stored, database: files.database }, shown, backup: files.backup };
}
