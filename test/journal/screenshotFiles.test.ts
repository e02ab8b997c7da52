import { crc32, inflateSync } from 'node:zlib';

import { deleteAllData } from '@/services/deleteAllData';
import { attachScreenshots, sweepScreenshots } from '@/services/screenshots';
import { deleteTrade, editTrade, logTrade } from '@/services/trades';
import { readTrade } from '@/services/journal';

import { CHARTS } from '../phone/picturesCharts';
import { openJournal } from './openJournal';

const ENTRY = {
  id: 'nq',
  instrument: 'NQ',
  direction: 'long',
  result: 'win',
  pnl: null,
  note: null,
  tags: [],
  at: null,
} as const;

/** A trade with these charts already attached. */
async function withTrade(...charts: number[]) {
  const { phone, runner, restart } = await openJournal();
  const attach = (...added: number[]) =>
    attachScreenshots(
      runner,
      ENTRY.id,
      added.map((index) => phone.pictures.stage(CHARTS[index].bytes())),
    );
  await logTrade(runner, ENTRY);
  await attach(...charts);
  return {
    phone,
    runner,
    restart,
    attach,
    files: () => [...phone.pictures.files.keys()].sort(),
    records: () =>
      phone.database
        .query('SELECT fileUri FROM screenshots')
        .map(({ fileUri }) => fileUri)
        .sort(),
  };
}

const CHANGES = {
  attaching: ({ attach }) => attach(2, 3),
  editing: async ({ runner }) =>
    editTrade(runner, ENTRY, (await readTrade(runner, ENTRY.id)).screenshots.slice(1)),
  deleting: ({ runner }) => deleteTrade(runner, ENTRY.id),
};

describe.each([
  ['kill', 'before'],
  ['kill', 'after'],
  ['fail', 'before'],
] as const)('with a fault (%s, %s) at each step', (effect, when) => {
  test.each([
    ['attaching', 4],
    ['editing', 1],
    ['deleting', 0],
  ])('%s leaves a file for each record, and after a sweep no other', async (name, whenDone) => {
    const untroubled = await withTrade(0, 1);
    const calls = untroubled.phone.faults.record();
    await CHANGES[name](untroubled);
    expect(untroubled.files()).toHaveLength(whenDone);

    let straysSeen = 0;
    for (let nth = 1; nth <= calls.length; nth++) {
      const app = await withTrade(0, 1);
      await sweepScreenshots(app.runner);
      const struck = app.phone.faults.inject({ effect, when, nth });
      const ended = Promise.allSettled([CHANGES[name](app)]);
      await (effect === 'kill' ? struck : ended);
      straysSeen += app.files().length - app.records().length;

      await sweepScreenshots(app.restart());
      expect({ nth, files: app.files(), picks: app.phone.pictures.cache.size }).toEqual({
        nth,
        files: app.records(),
        picks: 0,
      });
      expect(app.records().length).toBeGreaterThanOrEqual(Math.min(2, whenDone));
    }
    if (effect === 'kill') expect(straysSeen).toBeGreaterThan(0);
  });
});

test.each(['before', 'after'] as const)(
  'a sweep spares a copy that hangs %s writing',
  async (when) => {
    const { phone, runner, attach, files, records } = await withTrade();
    const hung = phone.faults.inject({ name: 'copyIn', effect: 'hang', when });
    const attaching = attach(0);
    await hung;
    await sweepScreenshots(runner);
    phone.faults.release();

    expect(await attaching).toBe(0);
    expect(files()).toEqual([expect.stringMatching(/^[\w-]+\.png$/)]);
    expect(records()).toEqual(files());
  },
);

test('a slow sweep spares a screenshot that is attached meanwhile', async () => {
  const { phone, runner, attach, files } = await withTrade();
  const hung = phone.faults.inject({ kind: 'screenshots', name: 'list', effect: 'hang' });
  const sweeping = sweepScreenshots(runner);
  await hung;
  await attach(0);
  phone.faults.release();
  await sweeping;
  expect(files()).toHaveLength(1);
});

test('a trade deleted during its copy leaves no file and reports no loss', async () => {
  const { phone, runner, attach, files } = await withTrade();
  phone.faults.inject({ name: 'copyIn', effect: 'hang' });
  const attaching = attach(0);
  await deleteTrade(runner, ENTRY.id);
  phone.faults.release();
  expect(await attaching).toBe(0);
  expect(files()).toEqual([]);
});

test('a trade never holds more than five', async () => {
  const { attach, files, records } = await withTrade(0, 1, 2, 3);
  expect(await attach(4, 5, 6)).toBe(2);
  expect(records()).toHaveLength(5);
  expect(files()).toEqual(records());
});

test('a sweep lists the folder only after something has changed', async () => {
  const { phone, runner, restart, files, records } = await withTrade(0);
  await sweepScreenshots(runner);
  const calls = phone.faults.record();
  await sweepScreenshots(restart());
  expect(calls.filter(({ kind }) => kind === 'screenshots').map(({ name }) => name)).toEqual([
    'revision',
  ]);

  phone.pictures.files.set('stray.png', CHARTS[1].bytes());
  await sweepScreenshots(restart());
  expect(files()).toEqual(records());
});

test('a sweep deletes nothing when the records cannot be read', async () => {
  const { phone, runner, files } = await withTrade(0, 1);
  const struck = phone.faults.inject({ name: /group_concat/, effect: 'fail' });
  await Promise.all([sweepScreenshots(runner), struck]);
  expect(files()).toHaveLength(2);
});

test('deleting all data deletes the files', async () => {
  const { runner, files } = await withTrade(0, 1);
  await sweepScreenshots(runner);
  await deleteAllData(runner);
  expect(files()).toEqual([]);
});

test('the simulated gallery holds different, well-formed PNGs', () => {
  const pngs = CHARTS.map(({ bytes }) => Buffer.from(bytes()));
  expect(new Set(pngs.map((png) => png.toString('hex'))).size).toBe(CHARTS.length);
  for (const png of pngs) {
    const start = png.indexOf('IDAT');
    const end = start + 4 + png.readUInt32BE(start - 4);
    expect(png.readUInt32BE(end)).toBe(crc32(png.subarray(start, end)));
    expect(inflateSync(png.subarray(start + 4, end))).toHaveLength(
      (png.readUInt32BE(16) + 1) * png.readUInt32BE(20),
    );
  }
});
