import { strToU8, unzipSync, zipSync } from 'fflate';

import { BACKUP_LIMITS, FORMAT_VERSION } from '@/domain/backup/format';
import { Refusal } from '@/domain/refusal';
import { restore } from '@/services/backup/restore';

import { backupOf, contentsOf, edited, restoreOn, traderWithJournal, UNWATCHED } from './support';

const PART = 'journal/00001.json';
const TEXT = strToU8('Date,Instrument\n');

const adding =
  (path: string, bytes = TEXT) =>
  (zip) =>
    zipSync({ ...unzipSync(zip), [path]: bytes });
const without = (start: string) => (zip) =>
  zipSync(unzipSync(zip, { filter: ({ name }) => !name.startsWith(start) }));
const editing = (path: string, edit) => (zip) => edited(zip, path, edit);

/** Sets a field of the manifest's listing, which is the last in the central directory. */
const listing = (field: number, value: number) => (zip) => {
  const copy = Buffer.from(zip);
  copy.writeUInt16LE(value, copy.lastIndexOf('PK\x01\x02') + field);
  return copy;
};

it.each([
  ['an empty file', () => new Uint8Array(), /cut short/],
  ['half a file', (zip) => zip.slice(0, zip.length / 2), /cut short/],
  ['a file one byte short', (zip) => zip.slice(0, -1), /cut short/],
  ['a spreadsheet', () => TEXT, /not a Dawnlatch backup/],
  ['some other zip', () => zipSync({ 'a.csv': TEXT }), /not a Dawnlatch backup/],
  [
    'another app’s manifest',
    () => zipSync({ 'manifest.json': strToU8('{"version":3}') }),
    /not a Dawnlatch backup/,
  ],
  ['a zip of the zip', (zip) => zipSync({ 'backup.zip': zip }), /holds another zip/],
  [
    'two backups in one',
    (zip) => zipSync({ a: unzipSync(zip), b: unzipSync(zip) }),
    /more than one backup/,
  ],
  [
    'a newer format',
    adding(
      'manifest.json',
      strToU8(`{"format":"dawnlatch-backup","version":${FORMAT_VERSION + 1}}`),
    ),
    /newer version/,
  ],
  ['a password', listing(8, 1), /password/],
  ['LZMA', listing(10, 14), /compressed in a way/],
  ['more bytes than it lists', listing(24, 5), /checksum/],
  [
    'a path that climbs',
    adding('screenshots/../../a.png'),
    /outside its own folder \(screenshots\/\.\./,
  ],
  ['a path that climbs on Windows', adding('..\\a.png'), /outside its own folder/],
  ['an absolute path', adding('/a.png'), /outside its own folder/],
  ['a drive letter', adding('C:\\a.png'), /outside its own folder/],
  [
    'a record with a path',
    editing(PART, ([day]) => (day.trades[0].screenshots[0].fileUri = '../a.png')),
    /not valid.*fileUri/,
  ],
  [
    'oversized records',
    adding(PART, new Uint8Array(BACKUP_LIMITS.jsonBytes + 1)),
    /limit is 16 MB/,
  ],
  ['records that are not JSON', adding(PART), /00001.json has a record that is not valid/],
  ['no manifest', without('manifest'), /manifest.json is missing/],
  ['no settings', without('settings'), /settings.json is missing/],
  ['no journal', without('journal'), /00001.json is missing/],
  ['a trade taken out', editing(PART, ([day]) => day.trades.pop()), /trades are missing/],
  [
    'a trade twice',
    editing(PART, ([day]) => day.trades.push({ ...day.trades[0], position: 2 })),
    /same trade twice/,
  ],
  ['an amount in words', editing(PART, ([day]) => (day.trades[0].pnl = 'lots')), /not valid.*pnl/],
  ['days out of order', editing(PART, (days) => days.reverse()), /out of order/],
  ['a day that lasts years', editing(PART, ([day]) => (day.endsAt *= 2)), /not valid.*endsAt/],
  [
    'no trades allowed',
    editing('settings.json', ({ profile }) => (profile.limits.maxTradesPerDay = 0)),
    /maxTradesPerDay/,
  ],
  [
    'an unknown zone',
    editing('settings.json', ({ profile }) => (profile.resetZone = 'Mars/Base')),
    /resetZone/,
  ],
  [
    'a lock with no day',
    editing('settings.json', (all) => (all.lock = { date: '2020-01-01', millisecondsLeft: 1 })),
    /closed day/,
  ],
])('refuses %s, names the cause and changes nothing', async (_name, spoil, message) => {
  const zip = await backupOf(await traderWithJournal());
  const trader = await traderWithJournal('second');
  const before = contentsOf(trader);

  const error = await restoreOn(trader, spoil(zip)).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Refusal);
  expect(error.message).toMatch(message);
  expect(contentsOf(trader)).toEqual(before);
});

it('notices a flipped byte in any record or picture, and is misled by none elsewhere', async () => {
  const trader = await traderWithJournal();
  const zip = await backupOf(trader);
  const before = contentsOf(trader);
  const contents = Object.values(unzipSync(zip)).map((bytes) => ({
    start: Buffer.from(zip).indexOf(bytes),
    length: bytes.length,
  }));

  const onlyIfWhole = async (summary) => summary.unreadableScreenshots === 0;

  for (let at = 0; at < zip.length; at++) {
    const flipped = zip.slice();
    flipped[at] ^= 1 << (at % 8);
    const outcome = await restoreOn(trader, flipped, { confirm: onlyIfWhole }).then(
      (restored) => (restored ? 'restored' : 'declined'),
      (error) => error.name,
    );
    // Some of a zip's own fields, such as each entry's date, have no checksum and are never read.
    const isContent = contents.some(({ start, length }) => at >= start && at < start + length);
    expect(`${at}: ${outcome}`).toMatch(
      isContent ? /Refusal|declined/ : /Refusal|declined|restored/,
    );
    expect(contentsOf(trader)).toEqual(before);
  }
});

it('refuses a file past the size limit without copying it', async () => {
  const { phone, openApp } = await traderWithJournal();
  const picked = { uri: 'content://huge', name: null, size: BACKUP_LIMITS.bytes + 1 };
  jest.spyOn(openApp().device.documents, 'pickFile').mockResolvedValue(picked);
  const calls = phone.faults.record();

  await expect(restore(openApp(), UNWATCHED, async () => true)).rejects.toThrow(
    'The limit is 256 GB.',
  );
  expect(calls).not.toContainEqual({ kind: 'documents', name: 'open' });
});
