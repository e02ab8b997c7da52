import { strToU8, unzipSync } from 'fflate';

import { Damage } from '@/domain/damage';
import { saveAside } from '@/services/recovery/aside';
import { restoreOverDamage, startAfresh } from '@/services/recovery/recover';
import { sweepScreenshots } from '@/services/screenshots';

import { checklist, home, launch, loss, onboard, traderAfter } from '../lock/trader';
import { earlierPhone } from '../lock/update';
import { METATRADER } from '../phone/apps';
import { DAY, HOUR, MINUTE, SECOND } from '../support/testPhone';
import { attach, backupOf, contentsOf, edited, traderWithJournal, UNWATCHED } from './support';

const win = { do: 'trade', result: 'win', pnl: '40' };
const notesOn = ({ phone }) =>
  phone.database.query('SELECT note FROM trades ORDER BY sessionDate').map(({ note }) => note);

async function damage({ phone, play }) {
  const file = phone.database.export().slice().fill(0, 8192);
  phone.database.load(file);
  await expect(play(home)).rejects.toThrow(Damage);
  return file;
}

function restoreFrom({ phone, openApp }, zip: Uint8Array, agrees = true) {
  phone.documents.alwaysChoose(zip);
  return restoreOverDamage(openApp(), UNWATCHED, async () => agrees);
}

const afresh = ({ openApp }) => startAfresh(openApp());

describe.each([
  ['starting afresh', afresh],
  ['restoring', restoreFrom],
])('%s', (_way, recover) => {
  /** The backup knows nothing of these steps. */
  async function recoveredAfter(steps, settings = {}) {
    const trader = await traderWithJournal('first', settings);
    const zip = await backupOf(trader);
    for (const step of steps) await trader.play(step);
    trader.phone.wait(MINUTE);
    const { streak, best, ...before } = await trader.play(home);
    await damage(trader);
    expect(await trader.play(launch)).toMatchObject({ covered: true });
    await recover(trader, zip);
    return { ...trader, before };
  }

  it.each([
    ['a closed day', [checklist, win, loss, launch]],
    [
      'a closed day with the clock set back',
      [checklist, loss, { do: 'setClock', to: '2027-01-04T09:00Z' }],
    ],
    ['a pause', [checklist, { do: 'break', minutes: 30 }]],
    ['time off', [{ do: 'timeOff', until: '2027-01-14' }]],
    ['strict mode', [{ do: 'settings', strict: true, maxTrades: 2 }, checklist, win]],
  ])('keeps %s', async (_what, steps) => {
    const trader = await recoveredAfter(steps);
    expect(await trader.play(home)).toMatchObject(trader.before);
    expect(await trader.play({ do: 'deleteAll' })).toMatchObject({ refused: true });
    expect(await backupOf(trader)).toBeDefined();
  });

  it('keeps the weekly limit’s time off, though the week’s losses may be gone', async () => {
    const { phone, play } = await recoveredAfter([checklist, loss], { weeklyLoss: 150 });
    await play({ do: 'trade', result: 'breakeven', pnl: '0' });
    await play({ do: 'editTrade', n: 2, note: 'Chased it' });
    phone.wait(DAY);
    expect(await play(home)).toMatchObject({ dayOff: true });
  });

  it('closes the day if a lock never reached the spare', async () => {
    const trader = await traderAfter([onboard()]);
    const zip = await backupOf(trader);
    void trader.phone.faults.inject({ name: 'writeSpare', effect: 'fail', times: Infinity });
    for (const step of [checklist, loss, home]) await trader.play(step);
    trader.phone.faults.clear();
    await damage(trader);
    await recover(trader, zip);
    expect(await trader.play(home)).toMatchObject({ state: 'closed', countdown: '15:00:00' });
  });

  it('closes for 24 hours when the damage is met at an update', async () => {
    const earlier = earlierPhone('1.0.2/open.zip');
    const trader = await traderAfter([], earlier);
    await damage(trader);
    await recover(trader, earlier.backup);
    expect(await trader.play(home)).toMatchObject({ reason: 'precaution', apps: [METATRADER] });

    trader.phone.wait(DAY - SECOND);
    expect(await trader.play(checklist)).toMatchObject({ refused: true });
    trader.phone.wait(SECOND);
    await trader.play(checklist);
    expect(await trader.play(home)).toMatchObject({ date: '2027-01-08', countdown: '15:00:00' });
    expect(await trader.play(launch)).toMatchObject({ covered: false });
  });

  it('can be killed or fail after any change, and loses no lock or file', async () => {
    const original = await traderWithJournal();
    const zip = await backupOf(original);
    for (const step of [checklist, { ...loss, note: 'today' }]) await original.play(step);
    const pictures = [...original.phone.pictures.files.values()];
    const database = await damage(original);
    async function damagedCopy() {
      const stored = structuredClone(original.phone.stored);
      const trader = await traderAfter([], { saved: { stored, database } });
      await expect(trader.play(home)).rejects.toThrow(Damage);
      await trader.openApp().exclusively(async () => undefined);
      return trader;
    }

    const faultless = await damagedCopy();
    const recorded = faultless.phone.faults.record();
    await recover(faultless, zip);
    const changes = [...recorded.entries()].filter(
      ([, { kind, name }]) => kind === 'write' || /^(set|create|write|publish|make)/.test(name),
    );
    expect(changes.length).toBeGreaterThan(10);

    for (const [index] of changes) {
      for (const effect of ['kill', 'fail']) {
        const trader = await damagedCopy();
        const { phone, play } = trader;
        const struck = phone.faults.inject({ effect, when: 'after', nth: index + 1 });
        const recovery = recover(trader, zip).catch(() => undefined);
        await (effect === 'kill' ? struck : recovery);
        expect(await play(launch)).toMatchObject({ covered: true });

        await play(home).catch(() => recover(trader, zip));
        expect(await play(home)).toMatchObject({ state: 'closed', reason: 'loss' });
        expect(notesOn(trader)).toEqual(notesOn(faultless));
        expect(contentsOf(trader).files).toEqual(contentsOf(faultless).files);
        const isAside = (file) =>
          [...phone.disk.aside.values()].some((kept) => Buffer.from(kept).equals(file));
        expect([database, ...pictures].map(isAside)).toEqual([true, true, true]);
      }
    }
  });
});

it('puts the backup’s journal, screenshots and reminders under today', async () => {
  const trader = await traderWithJournal();
  for (const step of [checklist, { ...win, note: 'backed up' }]) await trader.play(step);
  await attach(trader, trader.tradeIds[1], [strToU8('chart')]);
  const zip = await backupOf(trader);
  await trader.play({ ...loss, note: 'since' });
  const before = contentsOf(trader);

  await damage(trader);
  await restoreFrom(trader, zip);
  expect(contentsOf(trader)).toEqual(before);
});

it('holds a trade once, though it was moved to today after the backup', async () => {
  const trader = await traderWithJournal();
  const zip = await backupOf(trader);
  await trader.play(checklist);
  await trader.play({ do: 'editTrade', n: 1, at: '2027-01-08T08:00-05:00' });
  await trader.play(home);
  await damage(trader);
  await restoreFrom(trader, zip);
  expect(trader.phone.database.query('SELECT date, trades FROM day_sessions ORDER BY 1')).toEqual([
    { date: '2027-01-07', trades: 0 },
    { date: '2027-01-08', trades: 1 },
  ]);
});

it('fits in the days of a backup that was made with another reset', async () => {
  const other = await traderAfter([onboard({ resetTime: '06:00' }), checklist, loss]);
  const trader = await traderAfter([onboard(), checklist], {
    start: other.phone.now() + 18 * HOUR,
  });
  await damage(trader);
  await restoreFrom(trader, await backupOf(other));
  expect(await trader.play(home)).toMatchObject({ state: 'open', countdown: '21:00:00' });
  expect(await backupOf(trader)).toBeDefined();
});

it('changes nothing if the backup is declined or refused', async () => {
  const trader = await traderWithJournal();
  const { phone } = trader;
  const zip = await backupOf(trader);
  const file = await damage(trader);

  expect(await restoreFrom(trader, zip, false)).toBeNull();
  const lacksTrades = edited(zip, 'manifest.json', (manifest) => manifest.trades++);
  await expect(restoreFrom(trader, lacksTrades)).rejects.toThrow('trades are missing');
  phone.disk.leaveFree(zip.length * 1.5);
  await expect(restoreFrom(trader, zip)).rejects.toThrow('no free storage');

  expect([phone.disk.aside.size, phone.pictures.files.size]).toEqual([0, 2]);
  expect(Buffer.from(phone.database.export()).equals(file)).toBe(true);
});

it('sweeps no screenshot for an emptied file, at this start or the next', async () => {
  const { phone, play, openApp } = await traderWithJournal();
  for (const name of Object.keys(phone.service.files))
    Reflect.deleteProperty(phone.service.files, name);
  phone.database.load(new Uint8Array());
  for (const start of [1, 2]) {
    await sweepScreenshots(openApp());
    await expect(play(home)).rejects.toThrow('missing or empty');
    expect({ start, files: phone.pictures.files.size }).toEqual({ start, files: 2 });
    phone.kill();
  }

  await play(home).catch(() => startAfresh(openApp()));
  expect(await play(home)).toEqual({ state: 'onboarding' });
});

it('does not set aside a database that is sound', async () => {
  await expect(afresh(await traderWithJournal())).rejects.toThrow('not damaged');
});

it('saves what was set aside as a zip, and deletes it with all data', async () => {
  const trader = await traderWithJournal();
  const { phone } = trader;
  await damage(trader);
  await afresh(trader);
  phone.documents.alwaysChoose();
  await saveAside(trader.openApp(), UNWATCHED);
  const [zip] = phone.documents.saved.values();
  expect(Object.keys(unzipSync(zip))).toEqual([...phone.disk.aside.keys()]);
  expect(phone.disk.aside.size).toBe(3);

  await trader.play({ do: 'deleteAll' });
  expect(phone.disk.aside.size).toBe(0);
});
