import { checklist, home, launch, loss, onboard, traderAfter } from '../lock/trader';
import { BINANCE, METATRADER } from '../phone/apps';
import { DAY, HOUR, MINUTE } from '../support/testPhone';
import { backupOf, restoreOn } from './support';

const strict = { do: 'settings', strict: true };
const win = { do: 'trade', result: 'win' };
const at = (time: string) => `${time}:00-05:00`;
const setClock = (time: string) => ({ do: 'setClock', to: at(time) });

/** A new phone, with a backup of an old one on which these steps were played. */
async function movedAfter(steps, time = '2027-01-07T09:00') {
  const zip = await backupOf(await traderAfter(steps));
  const trader = await traderAfter([], { start: at(time) });
  await restoreOn(trader, zip);
  return trader;
}

describe.each([
  ['the session is open', [checklist], /before the day’s checklist/],
  ['the session is closed', [checklist, loss], /session is closed/],
  ['strict mode is on', [strict], /strict mode/],
  ['strict mode is cooling off', [strict, { ...strict, strict: false }], /strict mode/],
  [
    'the clock is set back from a closed day',
    [checklist, loss, setClock('2027-01-05T09:00')],
    /session is closed/,
  ],
  [
    'the clock is set back from a closed day, and moved again',
    [checklist, loss, setClock('2027-01-01T09:00'), home, setClock('2027-01-03T09:00')],
    /session is closed/,
  ],
  [
    'the clock left an open day and came back',
    [checklist, win, setClock('2027-01-08T09:00'), home, setClock('2027-01-07T10:00')],
    /before the day’s checklist/,
  ],
])('when %s', (_name, steps, message) => {
  it.each(['from the start', 'once the confirmation is up'])(
    'restoring is refused %s',
    async (when) => {
      const zip = await backupOf(await traderAfter([onboard({ apps: [BINANCE] })]));
      const early = when === 'from the start';
      const trader = await traderAfter([onboard(), ...(early ? steps : [])]);
      const confirm = jest.fn(async () => {
        for (const step of steps) await trader.play(step);
        return true;
      });

      await expect(restoreOn(trader, zip, { confirm })).rejects.toThrow(message);
      expect(confirm).toHaveBeenCalledTimes(early ? 0 : 1);
      expect(trader.phone.service.lastPublished().packages).toEqual([METATRADER]);
      expect(await trader.play(home)).toMatchObject({ apps: [METATRADER] });
    },
  );
});

it('brings an open day back before its checklist, with its trades still counted', async () => {
  const { play } = await movedAfter([onboard({ maxTrades: 2 }), checklist, win]);
  expect(await play(launch)).toMatchObject({ covered: true });
  expect(await play(home)).toMatchObject({ state: 'pre_checklist' });
  await play(checklist);
  await play(win);
  expect(await play(home)).toMatchObject({ state: 'closed', used: 2 });
});

describe.each([
  ['ordinary', []],
  ['strict', [strict]],
])('a closed day in %s mode', (_mode, mode) => {
  const closed = [onboard(), ...mode, checklist, loss, { do: 'settings', maxTrades: 9 }];

  it.each([
    ['later that day', '2027-01-07T14:00', 10],
    ['on a phone whose clock is years behind', '2020-01-01T12:00', 15],
  ])('comes back closed %s, and ends', async (_when, time, hours) => {
    const { phone, play } = await movedAfter(closed, time);
    expect(await play(launch)).toMatchObject({ covered: true });
    expect(await play(home)).toMatchObject({
      state: 'closed',
      countdown: `${hours}:00:00`,
      max: 3,
    });
    phone.wait(hours * HOUR);
    expect(await play(home)).toMatchObject({ state: 'pre_checklist', max: 9 });
  });

  it('is over by the next morning', async () => {
    const { play } = await movedAfter(closed, '2027-01-08T09:00');
    expect(await play(home)).toMatchObject({ date: '2027-01-08', state: 'pre_checklist', max: 9 });
  });

  it('is not shortened by a backup made with the clock set back', async () => {
    const { play } = await movedAfter(
      [...closed, setClock('2027-01-02T09:00')],
      '2027-01-07T10:00',
    );
    expect(await play(home)).toMatchObject({ state: 'closed', countdown: '14:00:00' });
  });
});

it('keeps a strict lock that was holding against a clock set forward', async () => {
  const steps = [onboard(), strict, checklist, loss, setClock('2027-01-09T09:00')];
  const { play } = await movedAfter(steps, '2027-01-09T10:00');
  expect(await play(home)).toMatchObject({
    date: '2027-01-07',
    state: 'closed',
    countdown: '14:00:00',
  });
  await play(setClock('2027-01-12T09:00'));
  expect(await play(home)).toMatchObject({ state: 'closed', countdown: '14:00:00' });
});

it('gives each cooling-off the time that it had left, whatever the date', async () => {
  const { phone, play } = await movedAfter(
    [
      onboard(),
      strict,
      { do: 'protect', apps: [] },
      { ...strict, strict: false },
      { do: 'wait', until: at('2027-01-07T13:00') },
    ],
    '2028-01-07T09:00',
  );
  phone.wait(20 * HOUR - MINUTE);
  expect(await play(home)).toMatchObject({ apps: [METATRADER] });
  expect(await play({ do: 'deleteAll' })).toMatchObject({ refused: true });
  phone.wait(MINUTE);
  expect(await play(home)).toMatchObject({ apps: [] });
  expect(await play({ do: 'deleteAll' })).toEqual({ refused: false });
});

it('starts on the new day if the reset passes while the confirmation is up', async () => {
  const zip = await backupOf(await traderAfter([onboard(), checklist]));
  const trader = await traderAfter([onboard()]);
  await restoreOn(trader, zip, { confirm: async () => (trader.phone.wait(DAY), true) });
  expect(await trader.play(home)).toMatchObject({ date: '2027-01-08', state: 'pre_checklist' });
});

it('counts attempts from the backup and after the restore, and none from between', async () => {
  const trader = await traderAfter([onboard(), launch]);
  const zip = await backupOf(trader);
  const attempt = () => (trader.phone.wait(MINUTE), trader.play(launch));
  await attempt();
  await restoreOn(trader, zip, { confirm: async () => (await attempt()).covered });
  expect(await trader.play(home)).toMatchObject({ attempts: 1 });
  await attempt();
  expect(await trader.play(home)).toMatchObject({ attempts: 2 });
});

it('waits for a blocker that does not answer', async () => {
  const trader = await traderAfter([onboard()]);
  const zip = await backupOf(trader);
  void trader.phone.faults.inject({ kind: 'bridge', effect: 'fail', times: Infinity });
  await expect(restoreOn(trader, zip)).rejects.toThrow('The blocker did not answer');
});
