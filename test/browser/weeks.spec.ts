import { expect, test } from './fixtures';
import { traderOn } from './trader';

const MONDAY = { start: '2027-01-11T08:30:00-05:00', locale: 'en-GB', clock: 'stopped' };
const DATES = { Mon: 11, Tue: 12, Wed: 13, Thu: 14, Fri: 15, Sat: 16, Sun: 17 };
const BROKER = 'MetaTrader 5';

function weekOn(page) {
  const trader = traderOn(page);
  const pressAll = async (...names) => {
    for (const name of names) await trader.press(name);
  };
  const shade = () => page.evaluate(() => window.phone.notifications.shown());

  return {
    ...trader,
    pressAll,
    waitUntil: (day, time) =>
      page.evaluate(
        (at) => window.phone.wait(at - window.phone.now()),
        Date.parse(`2027-01-${DATES[day]}T${time}-05:00`),
      ),
    isTold: (title) => expect.poll(shade).toContainEqual(expect.objectContaining({ title })),
    isKeptOut: (words) => expect(trader.overlay).toContainText(words),
    async canTrade() {
      await expect(trader.overlay).toHaveCount(0);
      await expect(trader.control('button', 'Buy')).toBeVisible();
    },
    /** Ends on the page of trading hours, with a window from 09:30 to 11:30. */
    async startAs(type) {
      await page.evaluate(() =>
        window.phone.notifications.allow({ notifications: true, exactAlarms: true }),
      );
      await trader.press('Set my rules');
      await trader.press(type, 'radio');
      await pressAll('Use these', /^Trading hours/, /^Add a window/, 'Add');
    },
    async finishSetUp() {
      await pressAll('Continue', 'Continue', 'Continue');
      await trader.press(BROKER, 'checkbox');
      await trader.press('Save');
    },
  };
}

test('a futures scalper’s week, with hours, pauses and a weekly limit', async ({
  page,
  openPreview,
}) => {
  test.slow();
  await openPreview(MONDAY);
  const trader = weekOn(page);
  await trader.startAs('Scalper');
  for (const day of ['Saturday', 'Sunday']) await trader.press(day, 'checkbox');
  await trader.pressAll('Done', /^Day reset time/);
  await trader.press(/^Futures/, 'radio');
  await trader.pressAll('Done', /^Loss and profit/);
  for (const [limit, amount] of [
    [/^Weekly/, '1500'],
    [/^Give-back/, '400'],
  ] as const) {
    await trader.press(limit, 'switch');
    await trader.control('textbox', limit).fill(amount);
  }
  await trader.press('Done');
  await trader.finishSetUp();

  await test.step('a pause and a window end with Dawnlatch killed', async () => {
    await trader.checkIn();
    await trader.sees('Not time yet');
    await trader.waitUntil('Mon', '09:40');
    await trader.sees('Locks at 11:30');
    await trader.log('Loss', '100');
    await trader.log('Loss', '120', 'Save and pause');
    await trader.sees('00:15:00');
    await trader.launch(BROKER);
    await trader.isKeptOut('Your loss at 09:40 started a pause.');
    await page.evaluate(() => window.phone.kill());
    await trader.waitUntil('Mon', '09:55');
    await trader.isTold('Your pause is over');
    await trader.canTrade();
    await trader.waitUntil('Mon', '11:20');
    await trader.isTold('Your apps lock at 11:30');
    await trader.waitUntil('Mon', '11:30');
    await trader.isKeptOut('Your trading hours are over for today.');
    await trader.press('Position still open?');
    await trader.sees('Reach it another way');
    await trader.pressAll('Back', 'Nothing to log', 'Test it later', /^Wrap up the day/);
    await trader.control('textbox', /^One thing/).fill('Wait for the retest.');
    await trader.press('Done');
  });

  await test.step('a break, then the give-back limit', async () => {
    await trader.waitUntil('Tue', '09:35');
    await trader.press('Complete checklist to unlock');
    await trader.sees('From yesterday: Wait for the retest.');
    await trader.press('Back');
    await trader.checkIn();
    await trader.log('Win', '600');
    await trader.pressAll('Take a break', 'Lock for 30 minutes');
    await trader.sees('You started a break at 09:35.');
    await trader.waitUntil('Tue', '11:10');
    await trader.sees('Session open');
    await trader.log('Loss', '450', 'Save and lock');
    await trader.sees('You reached your give-back limit at 11:10.');
    await trader.sees('06:50:00');
  });

  await test.step('the weekly limit holds until Sunday evening', async () => {
    await trader.waitUntil('Wed', '09:45');
    await trader.checkIn();
    await trader.log('Loss', '1430', 'Save and lock');
    await trader.press('Lock the week');
    await trader.sees('Sun 17 Jan, 18:00');
    await trader.launch(BROKER);
    await trader.isKeptOut('Time off follows, until 18:00 on Sunday 17 January.');
    await trader.waitUntil('Sun', '17:59');
    await trader.isKeptOut('00:01:00');
    await trader.waitUntil('Sun', '18:00');
    await trader.isKeptOut('Checklist first');
    await trader.press('Back to the app');
    await trader.checkIn();
    await trader.sees('Tomorrow, 09:30');
    await trader.sees('1,500.00 left');
  });
});

test('a week of visits with nothing logged', async ({ page, openPreview }) => {
  test.slow();
  await openPreview(MONDAY);
  const trader = weekOn(page);
  await trader.startAs('Personal');
  await trader.press('Done');
  await trader.finishSetUp();

  for (const day of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri']) {
    await trader.waitUntil(day, '10:35');
    await trader.checkIn();
    await trader.sees('Session open');
    if (day === 'Wed') continue;
    await trader.launch(BROKER);
    await trader.waitUntil(day, '11:10');
    await trader.canTrade();
    await trader.launch(BROKER);
    await trader.isKeptOut(`You opened ${BROKER} at 10:35, and have logged nothing since.`);
    await trader.press('Nothing new');
    await trader.canTrade();
    await trader.waitUntil(day, '11:30');
    await trader.isKeptOut('Your trading hours are over for today.');
    await trader.press('Back to the app');
    await trader.sees(`${BROKER}, opened 11:10`);
  }

  await trader.sees('5-day streak');
  await trader.press('History', 'tab');
  await trader.press('Thu 14 Jan. Clean. No trades. Broker opened twice');
  await trader.sees('You opened your trading apps twice, and logged nothing.');
  await trader.sees('Had nothing new to log');
  await expect(page.getByText('Sitting out')).toHaveCount(0);
  await trader.press('History', 'tab');
  await trader.press('Wed 13 Jan. Clean. No trades. No limit reached');
  await trader.sees('Sitting out is part of trading too.');
});
