import { checklist, loss, onboard } from '../lock/trader';
import { METATRADER } from '../phone/apps';
import { DAY, MINUTE } from '../support/testPhone';
import { expectNoText, expectText, renderSession } from './sessionSteps';

describe('on a full disk', () => {
  it('says that a loss is unsaved and why, locks, and saves it once there is room', async () => {
    const app = await renderSession({ steps: [onboard(), checklist] });
    app.phone.disk.fillUp();
    await app.fillTrade('Loss', '80');
    await app.press('Save and lock');
    expectText('1 trade is not saved yet');
    expectText(/Your phone has no free storage/);
    expectNoText('The blocker is not answering');
    expect(await app.tryApp(METATRADER)).not.toBeNull();

    app.phone.disk.leaveFree(1e6);
    await app.press('Try again');
    expectText('Your phone is almost full');
    expect(app.phone.database.query('SELECT pnl FROM trades')).toEqual([{ pnl: '-80' }]);

    await app.away(({ disk }) => disk.leaveFree(1e9));
    expectNoText('Your phone is almost full');
  });

  it('starts, and shows Home, the Journal and History', async () => {
    const app = await renderSession({
      steps: [onboard(), checklist, { ...loss, note: 'Chased the open' }],
      prepare: (phone) => phone.disk.fillUp(),
    });
    expectText('Nothing can be saved');
    await app.press('Journal', 'tab');
    expectText('Chased the open');
    await app.press('History', 'tab');
    expectText(/^1 trade/);
  });
});

describe('the suggestion of a backup', () => {
  const TITLE = 'Back up your journal';

  async function withTrades(count: number) {
    const app = await renderSession({ steps: [onboard(), checklist, ...Array(count).fill(loss)] });
    await app.press('Skip the wrap-up');
    return app;
  }

  it('comes with the 20th trade that is in no backup, and goes with a backup', async () => {
    const app = await withTrades(19);
    expectNoText(TITLE);
    await app.fillTrade('Win', '5', 'Log a late trade');
    await app.press(/^Save/);

    const statements = app.phone.database.statementCount();
    await app.wait(1000);
    expect(app.phone.database.statementCount()).toBe(statements);

    await app.press(new RegExp(`^${TITLE}`));
    app.phone.documents.alwaysChoose();
    await app.wait(MINUTE);
    await app.press('Back up now');
    await app.back();
    expectText('Log a late trade');
    expectNoText(TITLE);
  });

  it('stays away for a month once dismissed', async () => {
    const app = await withTrades(20);
    await app.press('Not this month');
    await app.wait(30 * DAY);
    await app.restart();
    expectNoText(TITLE);
    await app.wait(DAY);
    expectText(TITLE);
  });
});
