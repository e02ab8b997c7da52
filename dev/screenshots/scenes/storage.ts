import { readFileSync } from 'node:fs';

import { scene, type Tour } from '../tour';
import type { Trader } from '../trader';
import { CHECKLIST, onboard, WIN } from './steps';

const leaveFree = (t: Trader, bytes: number) =>
  t.page.evaluate((free) => window.phone.disk.leaveFree(free), bytes);

export const storage: Tour = {
  name: 'a full disk and a damaged file',
  scenes: [
    scene('storage-low', 'Your phone is almost full', async (t) => {
      await t.play(onboard(), CHECKLIST, WIN);
      await leaveFree(t, 0);
      await t.restart();
    }),
    scene('storage-full', 'Nothing can be saved', async (t) => {
      await t.page.evaluate(() => window.phone.disk.fillUp());
      await t.restart();
    }),
    scene('storage-trade-unsaved', '1 trade is not saved yet', async (t) => {
      await t.press('Log trade');
      await t.press('Loss', 'radio');
      await t.press('Save and lock');
    }),
    scene('storage-suggest-backup', 'Back up your journal', async (t) => {
      await leaveFree(t, 1e9);
      await t.play(...Array(20).fill(WIN));
      await t.press('Skip the wrap-up');
    }),
    scene('storage-damaged', 'Your journal’s file is damaged', async (t) => {
      await t.page.evaluate(() => window.phone.documents.alwaysChoose());
      await t.press(/^Back up your journal/);
      const [download] = await Promise.all([
        t.page.waitForEvent('download'),
        t.press('Back up now'),
      ]);
      await t.page.evaluate(
        (backup) => {
          const { database, documents, openApp } = window.phone;
          documents.alwaysChoose(Uint8Array.from(backup));
          database.load(database.export().slice().fill(0, 8192));
          openApp();
        },
        [...readFileSync(await download.path())],
      );
    }),
    scene('storage-damaged-restore', 'Restore this backup?', (t) => t.press('Restore a backup')),
    scene('storage-damaged-afresh', 'Start afresh?', async (t) => {
      await t.press('Cancel');
      await t.press('Start afresh');
    }),
    scene('storage-set-aside', 'Save the damaged files', async (t) => {
      await t.press('Start');
      await t.openSetting('Backup and export');
      await t.page
        .getByText('Delete the damaged files')
        .evaluate((row) => row.scrollIntoView({ block: 'center' }));
    }),
    scene('storage-delete-aside', 'Delete the damaged files?', (t) =>
      t.press(/^Delete the damaged files/),
    ),
  ],
};
