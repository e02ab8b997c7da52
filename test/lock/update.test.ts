import { restoreOn } from '../backup/support';
import { DAY, SECOND } from '../support/testPhone';
import { checklist, home, launch, loss, millisecondsOf, traderAfter } from './trader';
import { EARLIER_PHONES, earlierPhone } from './update';

const history = { do: 'history', by: 'day' };
const tradesOn = (phone) =>
  phone.database.query('SELECT id, sessionDate, pnl FROM trades ORDER BY 1');

describe.each(EARLIER_PHONES)('an update from %s', (path) => {
  const { home: oldHome, launch: oldLaunch } = earlierPhone(path).shown;
  // A day after today no longer adds to the streak.
  const { streak, best, ...sameHome } = oldHome;

  it('covers as before, until Dawnlatch is first opened', async () => {
    const { play } = await traderAfter([], earlierPhone(path));
    expect(await play(launch)).toMatchObject(oldLaunch);
  });

  it('shows the same Home, with every attempt and trade, and ends a lock on time', async () => {
    const { phone, play } = await traderAfter([], earlierPhone(path));
    const trades = tradesOn(phone);
    expect(await play(home)).toMatchObject(path.includes('open-clock-back') ? sameHome : oldHome);
    expect(tradesOn(phone)).toEqual(trades);

    phone.wait(millisecondsOf(oldHome.countdown) - SECOND);
    expect(await play(launch)).toMatchObject(oldLaunch);
    expect(await play(home)).toMatchObject({ date: oldHome.date, state: oldHome.state });
    phone.wait(SECOND);
    expect((await play(home)).date).not.toBe(oldHome.date);
  });

  it('restores its backup on a new phone, which keeps a closed day closed', async () => {
    const { saved, backup } = earlierPhone(path);
    const trader = await traderAfter([], { start: saved.stored.clock.wall });
    await restoreOn(trader, backup);
    expect(tradesOn(trader.phone)).toEqual(tradesOn((await traderAfter([], { saved })).phone));
    // A new phone knows nothing of a move that came after the backup.
    const isClosed = oldHome.state === 'closed' && !path.includes('forward-unseen');
    expect((await trader.play(home)).state).toBe(isClosed ? 'closed' : 'pre_checklist');
  });
});

describe('an update on a full disk', () => {
  it.each([0, 36_000])('with %i bytes free shows everything, and finishes later', async (free) => {
    const earlier = earlierPhone('1.0.2/closed-unread-attempts.zip');
    const { phone, play, openApp } = await traderAfter([], earlier);
    const version = () => phone.database.query('PRAGMA user_version')[0].user_version;
    phone.disk.leaveFree(free);

    expect(await play(home)).toMatchObject(earlier.shown.home);
    expect((await play(history)).rows).toMatchObject([{ net: '-80.00' }, { net: '-80.00' }]);
    const { readTradesOn } = await openApp().repository();
    expect(await readTradesOn('2027-01-06')).toMatchObject([{ pnl: '-80', tags: [] }]);
    expect(await play(launch)).toMatchObject({ covered: true });
    expect(version()).toBe(2);

    phone.disk.leaveFree(Infinity);
    expect(await play(home)).toMatchObject(earlier.shown.home);
    expect(version()).toBe(3);
  });

  it('keeps a lock through a kill, though it never had room for a seal', async () => {
    const { phone, play } = await traderAfter([], earlierPhone('1.0.2/open.zip'));
    phone.disk.fillUp();
    await play(home);
    phone.kill();
    expect(await play(home)).toMatchObject({ state: 'open' });

    await play(loss);
    phone.kill();
    phone.disk.leaveFree(Infinity);
    expect(await play(home)).toMatchObject({ state: 'closed', reason: 'precaution' });
    phone.wait(DAY);
    expect(await play(checklist)).toEqual({ refused: false });
  });
});
