import { readFileSync } from 'node:fs';

import { expect, test } from './fixtures';

test('a downloaded backup brings a deleted journal back', async ({ page, openPreview }) => {
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
  async function download(name: string | RegExp) {
    await press(name);
    const [file] = await Promise.all([page.waitForEvent('download'), press('Use this folder')]);
    return file.path();
  }
  async function openBackup() {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await press(/^Backup and export/);
  }

  await openPreview({ clock: 'stopped' });
  await page.evaluate(async () => void (await window.phone.loadSample({ days: 21 })));
  await openBackup();
  const csv = readFileSync(await download(/^All trades/), 'utf8');
  expect(csv.split('\r\n').length).toBeGreaterThan(10);
  const zip = await download('Back up now');

  await page.evaluate(() => window.phone.play([{ do: 'deleteAll' }]));
  await press('Restore a backup');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose a file')]);
  await chooser.setFiles(zip);
  await expect(page.getByRole('heading', { name: 'Restore this backup?' })).toBeVisible();
  await press('Restore');
  // The backup has reminders.
  await press('Allow');

  await openBackup();
  expect(readFileSync(await download(/^All trades/), 'utf8')).toBe(csv);
});
