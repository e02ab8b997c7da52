import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './fixtures';

for (const scheme of ['light', 'dark']) {
  test(`a reminder is set, arrives and opens Home, and its screens are accessible in ${scheme}`, async ({
    page,
    openPreview,
  }) => {
    const press = (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }).click();
    async function expectAccessible(title: string) {
      await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
      await page.mouse.move(0, 0);
      const { violations } = await new AxeBuilder({ page }).include('#app').analyze();
      expect(violations.map(({ id, nodes }) => `${title}: ${id} in ${nodes[0]?.html}`)).toEqual([]);
    }

    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openPreview({ scheme, clock: 'stopped' });
    await page.evaluate(() => window.phone.play([{ do: 'onboard', apps: [] }]));
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expectAccessible('Settings');
    for (const title of ['Appearance', 'About']) {
      await press(new RegExp(`^${title}`));
      await expectAccessible(title);
      await press('Back');
    }

    await press(/^Reminders/);
    await press('Add reminder');
    await expectAccessible('New reminder');
    await press('Morning checklist');
    await press('Save');
    await press('Don’t allow');
    await expect(page.getByText('notifications off')).toBeVisible();
    await expectAccessible('Reminders');

    await press('Open settings');
    await page.getByRole('switch', { name: 'Notifications' }).check();
    await page.getByRole('switch', { name: 'Alarms & reminders' }).check();
    await press('Previous screen');
    await expect(page.getByText('notifications off')).toHaveCount(0);

    await press('Launcher');
    await page.evaluate(() => window.phone.wait(23.5 * 3_600_000));
    await press(/8:30 AM Morning checklist Tap/);
    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });
}
