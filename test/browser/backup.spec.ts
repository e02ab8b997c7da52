import { readFileSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';

for (const scheme of ['light', 'dark']) {
  test(`a downloaded backup brings a deleted journal back, on accessible screens in ${scheme}`, async ({
    page,
    openPreview,
  }) => {
    const press = (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }).click();
    async function download(name: string | RegExp) {
      await press(name);
      const [file] = await Promise.all([page.waitForEvent('download'), press('Use this folder')]);
      return file.path();
    }
    async function openBackup() {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await press(/^Backup and export/);
    }
    async function violationsIn(selector: string) {
      await page.mouse.move(0, 0);
      const { violations } = await new AxeBuilder({ page }).include(selector).analyze();
      return violations.map(({ id, nodes }) => `${id} in ${nodes[0]?.html}`);
    }

    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openPreview({ scheme, clock: 'stopped' });
    await page.evaluate(async () => void (await window.phone.loadSample({ days: 21 })));
    await openBackup();
    expect(await violationsIn('#app')).toEqual([]);
    const csv = readFileSync(await download(/^All trades/), 'utf8');
    expect(csv.split('\r\n').length).toBeGreaterThan(10);
    const zip = await download('Back up now');

    await page.evaluate(() => window.phone.play([{ do: 'deleteAll' }]));
    await press('Restore a backup');
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Choose a file')]);
    await chooser.setFiles(zip);
    await expect(page.getByRole('heading', { name: 'Restore this backup?' })).toBeVisible();
    await expect.poll(() => violationsIn('[role=dialog]')).toEqual([]);
    await press('Restore');

    await openBackup();
    expect(readFileSync(await download(/^All trades/), 'utf8')).toBe(csv);
  });
}
