import { scene, type Tour } from '../tour';
import type { Trader } from '../trader';
import { CHECKLIST, onboard, WIN } from './steps';

/** Starts afresh. From Home's first frame, every read fails or hangs. */
async function spoilReads(t: Trader, effect: 'fail' | 'hang') {
  await t.restart();
  await t.page.evaluate(async (effect) => {
    const { phone } = window;
    const tabs = '[role=tablist]';
    phone.kill();
    while (document.querySelector(tabs)) await new Promise(requestAnimationFrame);
    phone.openApp();
    await new Promise((resolve) =>
      new MutationObserver(() => document.querySelector(tabs) && resolve(null)).observe(document, {
        childList: true,
        subtree: true,
      }),
    );
    void phone.faults.inject({ kind: 'read', effect, times: Infinity });
  }, effect);
}

async function startWith(t: Trader, fault: Parameters<Trader['suffer']>[0]) {
  await t.restart();
  await t.page.evaluate(() => window.phone.kill());
  await t.suffer(fault);
  await t.page.evaluate(() => void window.phone.openApp());
}

export const failures: Tour = {
  name: 'waiting and failing',
  scenes: [
    scene('log-trade-errors', /^Choose /, async (t) => {
      await t.play(onboard(), CHECKLIST, WIN);
      await t.press('Log trade');
      await t.press('Add screenshots');
      await t.press('Deny access');
      await t.type('Instrument', '');
      await t.type(/^P&L/, '1,2,3');
      await t.press('Save');
    }),
    scene('log-trade-not-saved', 'This trade is not saved yet', async (t) => {
      await t.type('Instrument', 'ES');
      await t.type(/^P&L/, '120');
      await t.press('Win', 'radio');
      await t.suffer({ kind: 'write', effect: 'fail' });
      await t.press('Save');
    }),
    scene('journal-loading', 'Loading', async (t) => {
      await spoilReads(t, 'hang');
      await t.press('Journal', 'tab');
    }),
    scene('history-loading', 'Loading', (t) => t.press('History', 'tab')),
    scene('streak-loading', 'Loading', (t) => t.press('1-day streak')),
    scene('trade-loading', 'Loading', async (t) => {
      await spoilReads(t, 'hang');
      await t.press(/^NQ, Long/);
    }),
    scene('log-trade-loading', 'Loading', async (t) => {
      await t.press('Back');
      await t.press('Log trade');
    }),
    scene('reminders-loading', 'Loading', async (t) => {
      await t.press('Back');
      await t.openSetting('Reminders');
    }),
    scene('trade-error', 'This trade could not be read', async (t) => {
      await spoilReads(t, 'fail');
      await t.press(/^NQ, Long/);
    }),
    scene('journal-error', 'Your journal could not be read', async (t) => {
      await t.press('Back');
      await t.press('Journal', 'tab');
    }),
    scene('history-error', 'Your history could not be read', (t) => t.press('History', 'tab')),
    scene('streak-error', 'The calendar could not be read', (t) => t.press('1-day streak')),
    scene('reminders-error', 'Your reminders could not be read', async (t) => {
      await t.press('Back');
      await t.openSetting('Reminders');
    }),
    scene('home-blocker-silent', 'The blocker is not answering', (t) =>
      startWith(t, { kind: 'bridge', effect: 'fail' }),
    ),
    scene('apps-error', 'Your apps could not be listed', (t) => t.openSetting('Protected apps')),
    scene('apps-loading', 'Finding your apps', async (t) => {
      await startWith(t, { name: 'listApps', effect: 'hang' });
      await t.openSetting('Protected apps');
    }),
    scene('home-blocker-stalled', 'The blocker is not running', async (t) => {
      await t.page.evaluate(() => window.phone.stallService());
      await t.restart();
    }),
    scene('starting', 'Starting Dawnlatch', (t) => startWith(t, { kind: 'read', effect: 'hang' })),
    scene('data-error', 'Your data could not be opened', (t) =>
      startWith(t, { kind: 'read', effect: 'fail' }),
    ),
    scene('crash', 'This screen could not be shown', async (t) => {
      await t.restart();
      await t.page.getByRole('tablist').waitFor();
      await t.page.evaluate(() => {
        // React reports what a boundary has caught, which would fail the browser tests.
        console.error = () => undefined;
        window.phone.database.query("UPDATE trades SET pnl = 'x'");
      });
      await t.press(/^NQ, Long/);
    }),
  ],
};
