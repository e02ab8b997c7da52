import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { checklist, home, onboard, traderAfter } from '../lock/trader';
import { DAY } from '../support/testPhone';
import { attach, backupOf, contentsOf, restoreOn, traderWithJournal } from './support';

const ZIP_PIECES = [
  ...['PK\x03\x04', 'PK\x01\x02', 'PK\x05\x06', 'PK\x06\x06', 'PK\x06\x07', 'PK\x07\x08'].map(
    (signature) => strToU8(signature),
  ),
  zipSync({}),
  zipSync({ 'manifest.json': strToU8('{}') }),
  // Longer than one chunk of reading.
  new Uint8Array(300_000).fill(7),
];

const image = fc
  .array(fc.oneof(fc.constantFrom(...ZIP_PIECES), fc.uint8Array()), { maxLength: 6 })
  .map((pieces) => new Uint8Array(Buffer.concat(pieces)));

const trade = fc.record({
  result: fc.constantFrom('win', 'loss', 'breakeven'),
  pnl: fc.constantFrom('', '0.1', '80.1234', '9999999999.9999'),
  instrument: fc.constantFrom('NQ', '=EUR/USD', '日経225'),
  note: fc.string({ unit: 'grapheme', maxLength: 30 }),
  images: fc.array(image, { maxLength: 3 }),
});

it('gives back every row and every byte after deleting all data', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(trade, { maxLength: 4 }), { maxLength: 4 }),
      async (days) => {
        const trader = await traderAfter([onboard({ rules: ['Größe halbieren 📉'] })]);
        for (const trades of days) {
          await trader.play(checklist);
          for (const { images, ...fields } of trades) {
            expect(await trader.play({ do: 'trade', ...fields })).toEqual({ refused: false });
            await attach(trader, trader.tradeIds.at(-1), images);
          }
          trader.phone.wait(DAY);
        }
        const zip = await backupOf(trader);
        const before = contentsOf(trader);
        await trader.play({ do: 'deleteAll' });
        expect(contentsOf(trader)).toMatchObject({ rows: { profile: [], trades: [] } });
        expect(trader.phone.pictures.files.size).toBe(0);

        await restoreOn(trader, zip);
        expect(contentsOf(trader)).toEqual(before);
        expect(trader.phone.documents.scratch.size).toBe(0);
      },
    ),
    { numRuns: 40 },
  ));

it('carries a journal of several parts to another phone', async () => {
  const old = await traderAfter([onboard()]);
  for (let day = 0; day < 130; day++) {
    await old.play(checklist);
    await old.act({ do: 'trade', result: 'win', pnl: `${day}.10` });
    old.phone.wait(DAY);
  }
  const zip = await backupOf(old);
  const fresh = await traderAfter([], { start: old.phone.now() });

  expect(await restoreOn(fresh, zip)).toMatchObject({ journalParts: 2, days: 130, trades: 130 });
  expect(contentsOf(fresh)).toEqual(contentsOf(old));
  expect(await fresh.play(home)).toEqual(await old.play(home));
});

it('replaces another journal, with its screenshots and reminders', async () => {
  const [first, second] = [await traderWithJournal(), await traderWithJournal('second')];
  await restoreOn(second, await backupOf(first));

  expect(contentsOf(second)).toEqual(contentsOf(first));
  expect(second.phone.notifications.triggers().map(({ id }) => id)).toEqual(['reminder:first:1']);
});

it('leaves alone the screenshots that the phone already has', async () => {
  const trader = await traderWithJournal();
  const zip = await backupOf(trader);
  const before = contentsOf(trader);
  const calls = trader.phone.faults.record();
  await restoreOn(trader, zip);

  expect(contentsOf(trader)).toEqual(before);
  expect(calls).not.toContainEqual({ kind: 'handle', name: 'write' });
});

it('mends a screenshot that was spoilt on the phone', async () => {
  const trader = await traderWithJournal();
  const zip = await backupOf(trader);
  const { files } = trader.phone.pictures;
  files.set([...files.keys()][0], strToU8('first ENTRY'));
  await restoreOn(trader, zip);

  const shown = contentsOf(trader).rows.screenshots.map(({ fileUri }) => files.get(fileUri));
  expect(shown.map((bytes) => Buffer.from(bytes).toString())).toEqual([
    'first entry',
    'first exit',
  ]);
  expect(files.size).toBe(2);
});

it('backs up around a screenshot whose file is gone', async () => {
  const [first, second] = [await traderWithJournal(), await traderWithJournal('second')];
  const { files } = first.phone.pictures;
  files.delete([...files.keys()][0]);

  expect(await restoreOn(second, await backupOf(first))).toMatchObject({
    screenshots: 1,
    missingScreenshots: 1,
  });
  expect(contentsOf(second)).toEqual(contentsOf(first));
});

it('backs up with a clock that a zip cannot record', async () => {
  const trader = await traderAfter([onboard()], { start: '1971-01-07T09:00:00Z' });
  expect(await restoreOn(trader, await backupOf(trader))).toMatchObject({
    createdAt: trader.phone.now(),
  });
});

const BYTE_ORDER_MARK = strToU8('\uFEFF');

it.each([
  ['deflated', (path, bytes) => ({ [path]: bytes })],
  [
    'by macOS',
    (path, bytes) => ({
      [`Mön backup/${path}`]: bytes,
      [`__MACOSX/Mön backup/${path.replace(/[^/]+$/, '._$&')}`]: strToU8('Finder'),
      'Mön backup/screenshots/.DS_Store': strToU8('Finder'),
    }),
  ],
  [
    'by Windows',
    (path, bytes) => ({
      [`backup\\${path.replace('/', '\\')}`]: bytes,
      'backup\\screenshots\\Thumbs.db': bytes,
    }),
  ],
  [
    'after Notepad',
    (path, bytes) => ({
      [path]: path.endsWith('.json') ? Uint8Array.of(...BYTE_ORDER_MARK, ...bytes) : bytes,
    }),
  ],
])('restores a backup that was packed again %s', async (_how, repack) => {
  const [first, second] = [await traderWithJournal(), await traderWithJournal('second')];
  const files = Object.entries(unzipSync(await backupOf(first))).reverse();
  await restoreOn(
    second,
    zipSync(Object.assign({}, ...files.map(([path, bytes]) => repack(path, bytes)))),
  );
  expect(contentsOf(second)).toEqual(contentsOf(first));
});
