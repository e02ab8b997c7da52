import { readFileSync } from 'node:fs';

import { unzipSync, zipSync } from 'fflate';

import { scene, type Tour } from '../tour';

/** Made on a closed day, at the time that this tour starts. */
function backupLackingAPicture() {
  const files = unzipSync(readFileSync('test/fixtures/backup/1.0.2.zip'), {
    filter: ({ name }) => name !== 'screenshots/exit.png',
  });
  return { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(zipSync(files)) };
}

export const newPhone: Tour = {
  name: 'moving to a new phone',
  address: { service: 'off', start: '2027-01-16T14:00Z' },
  scenes: [
    scene('new-phone-blocker-first', 'Turn on the blocker first', async (t) => {
      await t.press('Restore a backup');
      await t.page.locator('input[type=file]').setInputFiles(backupLackingAPicture());
    }),
    scene('new-phone-lost-screenshot', 'Restore without 1 screenshot?', (t) => t.press('Restore')),
    scene('new-phone-unscheduled', 'Not all are scheduled', async (t) => {
      await t.suffer({ effect: 'fail', name: 'schedule' });
      await t.press('Restore the rest');
      await t.press('Allow');
      await t.press('Settings', 'tab');
    }),
  ],
};
