import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { everyRecord } from '../../dev/replay/fillEveryTable';
import { version } from '../../package.json';
import { digestsOf } from '../fixtures/backup/digests';
import { home, traderAfter } from '../lock/trader';
import { restoreOn } from './support';

const folder = join(__dirname, '../fixtures/backup');
const zips = readdirSync(folder).filter((file) => file.endsWith('.zip'));

it('has a backup made by this release (`npm run fixture:backup`)', () => {
  expect(zips).toContain(`${version}.zip`);
});

it.each(zips)('restores %s whole, with its lock', async (zip) => {
  const { madeAt, records, pictures } = JSON.parse(
    readFileSync(join(folder, zip.replace('.zip', '.json')), 'utf8'),
  );
  const trader = await traderAfter([], { start: madeAt });
  await restoreOn(trader, readFileSync(join(folder, zip)));

  expect(await everyRecord(await trader.openApp().repository())).toMatchObject(records);
  expect(digestsOf(trader.phone.pictures.files)).toEqual(pictures);
  expect(await trader.play(home)).toMatchObject({
    date: '2027-01-15',
    state: 'closed',
    countdown: '08:00:00',
  });
});
