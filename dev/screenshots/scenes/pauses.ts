import { TRADINGVIEW } from '../../../test/phone/apps';
import { scene, type Tour } from '../tour';
import { at, CHECKLIST, LOSS, onboard, OPEN_METATRADER, openMetaTrader, WIN } from './steps';

const SCALPER = {
  maxTrades: 12,
  firstLoss: false,
  lossLimit: '500',
  weeklyLoss: '1500',
  giveBack: '400',
  hours: { windows: [['09:30', '11:30']] },
  days: [1, 2, 3, 4, 5],
  pauseAfter: { losses: 2, minutes: 15 },
  promptAfter: 20,
};

export const pauses: Tour = {
  name: 'pauses and days off',
  address: { locale: 'en-GB' },
  scenes: [
    scene('checklist-before-hours', /your apps open at/, async (t) => {
      await t.play(onboard(SCALPER));
      await t.press('Complete checklist to unlock');
    }),
    scene('home-before-hours', 'Not time yet', (t) => t.play(CHECKLIST)),
    scene('overlay-prompt', 'Nothing new', async (t) => {
      await t.play(at('09:35'), OPEN_METATRADER, { do: 'home' }, at('10:04'));
      await openMetaTrader(t);
    }),
    scene('home-back-to-broker', 'Back to MetaTrader 5', async (t) => {
      await t.press('Log a trade');
      await t.type('Instrument', 'NQ');
      await t.press('Win', 'radio');
      await t.type(/^P&L/, '120');
      await t.press('Save');
    }),
    scene('break-sheet', 'Lock for 30 minutes', async (t) => {
      await t.play(WIN, at('10:42'));
      await t.press('Take a break');
    }),
    scene('break-sheet-time-off', 'Back on', (t) => t.press(/^Time off/, 'radio')),
    scene('home-paused', '00:10:21', (t) => t.play(LOSS, LOSS, at('10:46:39'))),
    scene('overlay-paused', 'MetaTrader 5 is paused', openMetaTrader),
    scene('home-time-off-follows', 'Time off follows.', (t) =>
      t.play({ do: 'timeOff', until: '2027-01-11' }, at('19:12:40')),
    ),
    scene('home-day-off', 'No trading today', (t) =>
      t.play({ do: 'wait', until: '2027-01-09T10:18:30-05:00' }),
    ),
    scene('break-sheet-longer', 'Take time off', (t) => t.press('Time off')),
    scene('overlay-day-off', 'MetaTrader 5 is locked', async (t) => {
      await t.restart();
      await openMetaTrader(t);
    }),
  ],
};

export const firstDay: Tour = {
  name: 'the first day',
  scenes: [
    scene('lock-test-offer', 'Test the lock', async (t) => {
      await t.play(onboard());
      await t.page.evaluate(() => window.phone.flags.values.delete('preferences'));
      await t.restart();
    }),
    scene('lock-test-failed', 'The lock did not work', async (t) => {
      await t.suffer({ name: 'openApp', effect: 'kill' });
      await t.press(/^Test the lock/);
      await t.page.waitForFunction(() => !window.phone.app());
      await t.restart();
    }),
    scene('lock-test-cover', /only a test/, async (t) => {
      await t.press('Done');
      await t.press(/^Test the lock/);
    }),
    scene('lock-test-passed', /was covered/, (t) => t.press('Back to the app')),
    scene('home-new-app', 'Protect cTrader?', async (t) => {
      await t.page.evaluate((gone) => {
        window.phone.uninstall(gone);
        window.phone.install({ packageId: 'com.spotware.ct', label: 'cTrader' });
      }, TRADINGVIEW);
      await t.restart();
    }),
    scene('blocker-missing-app', 'Not installed', (t) => t.openSetting('Blocker')),
    scene('diagnostics', 'Service: running', (t) => t.press(/^Diagnostics/)),
    scene('home-clock-moved', 'Your phone’s clock was moved.', (t) =>
      t.play({ do: 'settings', strict: true }, CHECKLIST, {
        do: 'setClock',
        to: '2027-01-08T13:00-05:00',
      }),
    ),
  ],
};
