import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { backupSettingsSchema } from '@/domain/backup/records';
import { VALUE_LIMITS } from '@/domain/backup/valueCount';

import { backupOf, restoreOn, traderWithJournal } from './support';

afterEach(() => jest.restoreAllMocks());

async function withEmptyRules(count: number) {
  const trader = await traderWithJournal();
  const files = unzipSync(await backupOf(trader));
  const settings = strFromU8(files['settings.json']).replace(
    '"rules":[',
    `"rules":[${'{},'.repeat(count)}`,
  );
  return { trader, zip: zipSync({ ...files, 'settings.json': strToU8(settings) }) };
}

it('refuses five million empty rules before any is in memory', async () => {
  const { trader, zip } = await withEmptyRules(5e6);
  const parse = jest.spyOn(JSON, 'parse');

  await expect(restoreOn(trader, zip)).rejects.toThrow('more records than a backup can hold');
  expect(parse.mock.calls.filter(([text]) => text.length > 1e6).length).toBe(0);
});

it('stops at the first of many bad records, since a list of their faults would fill memory', async () => {
  const { trader, zip } = await withEmptyRules(20_000);
  const listFaults = jest.spyOn(backupSettingsSchema, 'safeParse');

  await expect(restoreOn(trader, zip)).rejects.toThrow('has a record that is not valid');
  expect(listFaults.mock.calls.length).toBe(0);
});

it('restores a file of very many good records, up to a limit for the whole backup', async () => {
  const trader = await traderWithJournal();
  const files = unzipSync(await backupOf(trader));
  const days = JSON.parse(strFromU8(files['journal/00001.json']));
  days[0].events = Array(20_000).fill({ kind: 'attempt', at: days[0].startsAt, appLabel: 'MT5' });
  const zip = zipSync({ ...files, 'journal/00001.json': strToU8(JSON.stringify(days)) });

  expect(await restoreOn(trader, zip)).toMatchObject({ trades: 1 });

  jest.replaceProperty(VALUE_LIMITS, 'backup', 20_000);
  await expect(restoreOn(trader, zip)).rejects.toThrow('more records than a backup can hold');
  await expect(backupOf(trader)).rejects.toThrow('more records than a backup can hold');
});
