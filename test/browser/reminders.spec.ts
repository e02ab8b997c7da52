import { expect, test } from './fixtures';

test('a reminder is set, arrives and opens Home', async ({ page, openPreview }) => {
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

  await openPreview({ clock: 'stopped' });
  await page.evaluate(() => window.phone.play([{ do: 'onboard', apps: [] }]));
  await page.getByRole('tab', { name: 'Settings' }).click();
  await press(/^Reminders/);
  await press('Add reminder');
  await press('Morning checklist');
  await press('Save');
  await press('Don’t allow');
  await expect(page.getByText('notifications off')).toBeVisible();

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
