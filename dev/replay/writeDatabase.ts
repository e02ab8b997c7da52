import { writeFileSync } from 'node:fs';

import { version } from '../../package.json';
import { everyRecord, fillEveryTable } from './fillEveryTable';

async function writeDatabase() {
  const { phone, repository } = await fillEveryTable();
  const contents = { clocks: phone.clocks(), records: await everyRecord(repository) };
  const name = `test/fixtures/database/${version}`;
  // What a release wrote is never written again.
  writeFileSync(`${name}.sqlite`, phone.database.export(), { flag: 'wx' });
  writeFileSync(`${name}.json`, JSON.stringify(contents));
}

writeDatabase().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
