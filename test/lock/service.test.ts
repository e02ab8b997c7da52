import { dismissNudge, catchUp } from '@/services/session';

import { METATRADER } from '../phone/apps';
import { DAY, HOUR } from '../support/testPhone';
import { checklist, home, launch, loss, MIDNIGHT, onboard, traderAfter } from './trader';

const verdict = async (play) => (await play({ do: 'history', by: 'day' })).rows[0].verdict;

describe('a service that dies while the day is closed leaves it unguarded', () => {
  it('when a check finds it', async () => {
    const { phone, play } = await traderAfter([onboard(), checklist, loss]);
    phone.stallService();
    expect(await verdict(play)).toBe('unguarded');
  });

  it('when only its log shows it', async () => {
    const { phone, play } = await traderAfter([onboard(), checklist, loss]);
    phone.stallService();
    phone.wait(HOUR);
    phone.reviveService();
    phone.wait(DAY);
    expect(await verdict(play)).toBe('unguarded');
  });
});

it('an app on screen at the reset is covered, with no attempt', async () => {
  const { phone, play } = await traderAfter([onboard(), checklist, { do: 'kill' }]);
  phone.launch(METATRADER);
  phone.wait(Date.parse(MIDNIGHT) - phone.now());
  expect(phone.covers()).toHaveLength(1);
  expect(await play(home)).toMatchObject({ attempts: 0, streak: 1 });
});

it('reinstalling a protected app is no way in', async () => {
  const { phone, play } = await traderAfter([onboard(), checklist, loss]);
  phone.uninstall(METATRADER);
  await play(home);
  phone.install({ packageId: METATRADER, label: 'MetaTrader 5' });
  expect(await play(launch)).toMatchObject({ covered: true });
});

it.each([
  ['Your first loss ended the day', { firstLoss: true }, loss],
  ['You reached your daily loss limit', { lossLimit: '80' }, loss],
  ['You reached your max losses', { maxLosses: 1 }, loss],
  ['You reached your profit target', { profitTarget: '80' }, { ...loss, result: 'win' }],
  ['You reached your max trades', { maxTrades: 1 }, loss],
  ['You ended your day', {}, { do: 'endDay' }],
])('the overlay says "%s" and counts down to the reset', async (words, limits, step) => {
  const { phone } = await traderAfter([onboard({ firstLoss: false, ...limits }), checklist, step]);
  phone.launch(METATRADER);
  expect(phone.covers()).toMatchObject([
    { reason: `${words} at 9:00\u00a0AM.`, until: Date.parse(MIDNIGHT) },
  ]);
});

it('a visit while open waits to be logged until a trade, a dismissal or the reset', async () => {
  const { phone, play, openApp } = await traderAfter([onboard(), checklist]);
  const visit = async () => (await catchUp(openApp())).session.ledger.checkpoint.unloggedVisit;
  const endings = [
    () => play({ do: 'trade', result: 'win' }),
    () => dismissNudge(openApp()),
    () => phone.wait(DAY),
  ];
  for (const end of endings) {
    await play(launch);
    expect(await visit()).toMatchObject({ label: 'MetaTrader 5' });
    await end();
    expect(await visit()).toBeNull();
  }
});

it('a new trading app that is not on our list is asked about, even in strict mode', async () => {
  const { phone, openApp } = await traderAfter([onboard({ strict: true }), home]);
  const futures = { packageId: 'com.example.ninjatrader', label: 'NinjaTrader' };
  phone.install(futures);
  phone.install({ packageId: 'com.example.traditions', label: 'Family Recipes' });

  const { apps, checkpoint } = (await catchUp(openApp())).session.ledger;
  expect([apps.length, checkpoint.newApps]).toEqual([1, [futures]]);
});
