import fc from 'fast-check';

import { TRADINGVIEW } from '../phone/apps';
import { DAY, HOUR, MINUTE, SECOND } from '../support/testPhone';
import { checklist, home, launch, loss, millisecondsOf, onboard, traderAfter } from './trader';

// No model of the rules stands behind this test: it only counts real time, and looks at the phone.

const numRuns = Number(process.env.LOCK_RUNS ?? 50);
const ZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/London', 'America/New_York'];

const length = fc.oneof(
  fc.integer({ min: SECOND, max: 10 * MINUTE }),
  fc.integer({ min: 1, max: 72 }).map((hours) => hours * HOUR),
);

const trouble = fc.oneof(
  fc.record({ free: fc.constantFrom(0, 500, 3000, 20_000, 33_000) }),
  fc.constant({ full: true }),
  fc.record({
    fails: fc.constantFrom(
      { kind: 'write' },
      { name: 'COMMIT', when: 'after' },
      { name: 'publish' },
      { name: 'writeSpare' },
      { name: 'makeSeal' },
    ),
  }),
);

const WAYS_IN = [
  home,
  checklist,
  { do: 'protect', apps: [TRADINGVIEW] },
  { do: 'deleteAll' },
  { do: 'deleteTrade', n: 1 },
  { do: 'editTrade', n: 1, result: 'win' },
  { do: 'trade', result: 'win', pnl: '500' },
  { do: 'settings', firstLoss: false, resetTime: '10:00' },
];

const mishap = fc.oneof(
  trouble,
  fc.constant({ mended: true }),
  fc.record({ step: fc.constantFrom({ do: 'kill' }, { do: 'reboot' }) }),
  fc.record({ step: fc.constantFrom(...ZONES.map((zone) => ({ do: 'setZone', zone }))) }),
  fc.record({ inApp: fc.constantFrom(...WAYS_IN) }),
  fc.record({ inApp: fc.constantFrom(home, checklist) }),
  fc.record({ back: length }),
  fc.record({ forward: length }),
  fc.record({ wait: length.map((milliseconds) => Math.round(milliseconds / 10)) }),
);

function spoil({ disk, faults }, { free, full, fails, mended }) {
  if (free !== undefined) disk.leaveFree(free);
  if (full) disk.fillUp();
  if (fails) void faults.inject({ ...fails, effect: 'fail', times: Infinity });
  if (mended) {
    disk.leaveFree(Infinity);
    faults.clear();
  }
}

async function staysClosed(strict: boolean, beforeBreak, troubles, closing, mishaps) {
  const { phone, play, act } = await traderAfter([onboard({ strict }), checklist]);
  const { date, countdown } = await act(home);
  if (beforeBreak) {
    beforeBreak.forEach((each) => spoil(phone, each));
    await act({ do: 'break', minutes: 15 });
  }
  troubles.forEach((each) => spoil(phone, each));
  expect(await act(closing)).toEqual({ refused: false });

  let left = millisecondsOf(countdown) - SECOND;
  const lastSecond = [{ wait: Infinity }, { mended: true }, { inApp: checklist }];
  for (const each of [...mishaps, ...lastSecond]) {
    spoil(phone, each);
    if (each.step) await play(each.step);
    if (each.back) phone.setClock(phone.now() - each.back);
    // A move is seen if the blocker has room to log it.
    if (each.forward && strict && phone.disk.free() > 1000)
      phone.setClock(phone.now() + each.forward);
    const waited = Math.min(each.wait ?? 0, left);
    phone.wait(waited);
    left -= waited;
    if (each.inApp) {
      await play(each.inApp).catch(() => 'It could not be saved.');
      expect(await play(home)).toMatchObject({ date, state: 'closed' });
    }
    expect(await play(launch)).toMatchObject({ covered: true });
  }

  phone.wait(60 * DAY);
  await play(checklist);
  expect(await play(launch)).toMatchObject({ covered: false });
}

it(
  'a closed day stays covered until its countdown has run in real time, and then can open',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.boolean(),
        fc.option(fc.array(trouble, { maxLength: 2 }), { freq: 2 }),
        fc.array(trouble, { maxLength: 3 }),
        fc.constantFrom(loss, { do: 'endDay' }),
        fc.array(mishap, { maxLength: 16, size: 'max' }),
        staysClosed,
      ),
      { numRuns, ...(!process.env.LOCK_RUNS && { seed: 1 }) },
    ),
  numRuns * 5000,
);
