import { checklist, home, launch, loss, onboard, traderAfter } from '../lock/trader';
import { DAY, HOUR, MINUTE } from '../support/testPhone';
import { backupOf, contentsOf, restoreOn } from './support';

const at = (time: string) => `2027-01-${time}:00-05:00`;
const wait = (time: string) => ({ do: 'wait', until: at(time) });
const setClock = (time: string) => ({ do: 'setClock', to: at(time) });
const timeOff = { do: 'timeOff', until: '2027-01-11' };
const weekdays = [1, 2, 3, 4, 5];

const ON_A_BREAK = [onboard(), checklist, { do: 'break', minutes: 30 }];
const PAUSED_BY_A_LOSS = [
  onboard({ firstLoss: false, pauseAfter: { losses: 1, minutes: 30 } }),
  checklist,
  loss,
];
const WEEK_LOST = [onboard({ weeklyLoss: '80' }), checklist, loss];

/** The old phone starts on Thursday the 7th, at 09:00. */
async function newPhoneAt(time: string, stepsOnOldPhone) {
  const old = await traderAfter(stepsOnOldPhone);
  const trader = await traderAfter([], { start: at(time) });
  await restoreOn(trader, await backupOf(old));
  return { ...trader, old };
}

describe('a backup holds', () => {
  it('every new rule, and the looser ones that wait for the next day', async () => {
    const rules = {
      hours: { windows: [['16:00', '17:00']], zone: 'Europe/London' },
      days: weekdays,
      pauseAfter: { losses: 2, minutes: 15 },
      promptAfter: 20,
      giveBack: '100.5',
      weeklyLoss: '500',
    };
    const allOff = Object.fromEntries(Object.keys(rules).map((name) => [name, null]));
    const steps = [onboard(rules), checklist, { do: 'settings', ...allOff }];
    const { old, ...trader } = await newPhoneAt('07T09:00', steps);
    const { profile, pending_settings } = contentsOf(old).rows;
    expect(contentsOf(trader).rows).toMatchObject({ profile, pending_settings });

    await trader.play(checklist);
    expect(await trader.play(home)).toMatchObject({
      checklist: (await old.play(home)).checklist,
      pausedFor: '02:00:00',
    });
    trader.phone.wait(DAY);
    expect((await trader.play(home)).checklist).toHaveLength(2);
  });

  it('the day’s hours where the checklist fixed them, on a phone in another zone', async () => {
    const steps = [onboard({ hours: { windows: [['14:00', '15:00']] } }), checklist];
    const trader = await traderAfter([], { zone: 'Europe/London' });
    await restoreOn(trader, await backupOf(await traderAfter(steps)));
    await trader.play(checklist);
    expect(await trader.play(home)).toMatchObject({ pausedFor: '05:00:00' });
  });

  it.each([
    ['a break', ON_A_BREAK],
    ['a pause after a loss', PAUSED_BY_A_LOSS],
  ])('what is left of %s', async (_name, steps) => {
    const { phone, play } = await newPhoneAt('07T09:10', steps);
    await play(checklist);
    phone.wait(20 * MINUTE - 1);
    expect(await play(launch)).toMatchObject({ covered: true });
    phone.wait(1);
    expect(await play(launch)).toMatchObject({ covered: false });
  });

  it.each([
    ['time off', [onboard(), timeOff]],
    ['the weekly limit’s time off', WEEK_LOST],
  ])('%s, until its date and no later', async (_name, steps) => {
    const { play } = await newPhoneAt('09T12:00', steps);
    await play(wait('10T23:59'));
    expect(await play(checklist)).toMatchObject({ refused: true });
    expect(await play(launch)).toMatchObject({ covered: true });
    await play(wait('11T00:00'));
    await play(checklist);
    expect(await play(launch)).toMatchObject({ covered: false });
  });

  it('no more time off than was left, on a phone whose clock is behind', async () => {
    const { phone, play } = await newPhoneAt('01T09:00', [onboard(), timeOff]);
    phone.wait(3 * DAY + 15 * HOUR - 1);
    expect(await play(home)).toMatchObject({ dayOff: true });
    phone.wait(1);
    expect(await play(home)).toMatchObject({ dayOff: false });
  });

  it('a deleted loss that strict mode still counts for the week', async () => {
    const settings = { strict: true, firstLoss: false, weeklyLoss: '160' };
    const steps = [onboard(settings), checklist, loss, { do: 'deleteTrade', n: 1 }];
    const { play } = await newPhoneAt('08T09:00', steps);
    await play(checklist);
    await play(loss);
    expect(await play(home)).toMatchObject({ reason: 'weekly_loss' });
  });
});

describe('a backup with no rules is no way out of', () => {
  it.each([
    ['a break', ON_A_BREAK, /pause/],
    ['a pause after a loss', PAUSED_BY_A_LOSS, /pause/],
    ['a break, with the clock set back a day', [...ON_A_BREAK, setClock('06T09:00')], /pause/],
    ['trading hours', [onboard({ hours: { windows: [['14:00', '15:00']] } }), checklist], /pause/],
    ['a day off', [onboard({ days: weekdays }), wait('09T09:00')], /day off/],
    ['time off', [onboard(), timeOff], /day off/],
    ['time off, with the clock set past it', [onboard(), timeOff, setClock('20T09:00')], /day off/],
    ['the weekly limit', [...WEEK_LOST, wait('08T09:00')], /day off/],
  ])('%s', async (_name, steps, message) => {
    const zip = await backupOf(await traderAfter([onboard({ apps: [] })]));
    const trader = await traderAfter(steps);
    await expect(restoreOn(trader, zip)).rejects.toThrow(message);
    expect(await trader.play(launch)).toMatchObject({ covered: true });
  });
});

it('restores although a day was closed under a clock set years ahead', async () => {
  const zip = await backupOf(await traderAfter([onboard({ maxTrades: 7 })]));
  const ahead = { do: 'setClock', to: '2031-01-07T23:00:00-05:00' };
  const putRight = [setClock('07T09:00'), wait('07T10:00')];
  const trader = await traderAfter([onboard(), ahead, checklist, loss, ...putRight]);
  await restoreOn(trader, zip);
  expect(await trader.play(home)).toMatchObject({ date: '2027-01-07', max: 7 });
});
