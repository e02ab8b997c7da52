import { scene, type Tour } from '../tour';
import type { Trader } from '../trader';
import { onboard } from './steps';

const backThen = (title: string) => async (t: Trader) => {
  await t.press('Back');
  await t.press(new RegExp(`^${title}`));
};

async function restoreFrom(t: Trader, file) {
  await t.press(/^Restore a backup/);
  await t.page.locator('input[type=file]').setInputFiles(file);
}

export const settings: Tour = {
  name: 'settings',
  scenes: [
    scene('settings', 'Notifications are off', async (t) => {
      await t.loadSample(14);
      await t.press('Settings', 'tab');
    }),
    scene('delete-all', 'Delete all data?', (t) => t.press(/^Delete all data/)),
    scene('blocker', 'The blocker is running', async (t) => {
      await t.press('Cancel');
      await t.press(/^Blocker/);
    }),
    scene('appearance', 'Changes with your phone', backThen('Appearance')),
    scene('about', 'Nothing is sent anywhere', backThen('About')),
    scene('licences', 'Fonts and icons', (t) => t.press(/^Licences/)),
    scene('licence', /^Close$/, (t) => t.press(/^Inter/)),
    scene('backup', 'Keep a spare copy', async (t) => {
      await t.restart();
      await t.openSetting('Backup');
    }),
    scene('restore-refused', 'Nothing was restored', (t) =>
      restoreFrom(t, { name: 'a.zip', mimeType: 'application/zip', buffer: Buffer.from('text') }),
    ),
    scene('restore', 'Restore this backup?', async (t) => {
      await t.press('OK');
      await t.press('Back up now');
      const [zip] = await Promise.all([
        t.page.waitForEvent('download'),
        t.press('Use this folder'),
      ]);
      await restoreFrom(t, await zip.path());
    }),
    scene('backup-made', 'Made at', async (t) => {
      await t.restart();
      await t.openSetting('Backup');
    }),
    scene('backup-progress', 'Keep Dawnlatch open', async (t) => {
      await t.suffer({ effect: 'hang', kind: 'handle', name: 'write', nth: 3 });
      await t.press('Back up now');
      await t.press('Use this folder');
    }),
  ],
};

export const times: Tour = {
  name: 'the reset time and reminders',
  scenes: [
    scene('reset-time', 'Each day starts at', async (t) => {
      await t.play(onboard());
      await t.openSetting('Reset time');
    }),
    scene('reset-time-changed', 'Takes effect at once.', (t) => t.press(/^Futures/, 'radio')),
    scene('time-dial', 'Type the time', (t) => t.press(/^Time \d/)),
    scene('time-typed-error', 'Enter a time such as', async (t) => {
      await t.press('Type the time');
      await t.type('Time', '25:00');
      await t.press('Set time');
    }),
    scene('zones', 'Follows this phone', async (t) => {
      await t.press('Cancel');
      await t.press(/^Time zone/);
    }),
    scene('zones-no-match', 'No zones found', (t) => t.type('Search by city', 'Atlantis')),
    scene('reminders-empty', 'No reminders yet', async (t) => {
      await t.restart();
      await t.openSetting('Reminders');
    }),
    scene('reminder-new', 'New reminder', (t) => t.press('Add reminder')),
    scene('reminders-notifications-off', 'notifications off', async (t) => {
      await t.type('Label', 'Write up every trade from the New York session before dinner');
      await t.press('Save');
      await t.press('Don’t allow');
    }),
    scene('reminders-exact-alarms', 'Get reminders on the minute?', async (t) => {
      await t.press('Open settings');
      await t.press('Notifications', 'switch');
      await t.press('Previous screen');
    }),
    scene('reminders-late', 'may be late', (t) => t.press('Not now')),
    scene('reminders', 'Review the week', async (t) => {
      await t.press('Open settings');
      await t.press('Alarms & reminders', 'switch');
      await t.loadSample(7);
      await t.openSetting('Reminders');
    }),
    scene('reminder-error', 'No day chosen', async (t) => {
      await t.press(/^Review the week/);
      await t.press('Sunday', 'checkbox');
    }),
    scene('reminder-delete', 'Delete this reminder?', (t) => t.press('Delete reminder')),
  ],
};
