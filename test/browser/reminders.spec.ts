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

test('a reminder wakes a killed app with no screen, which moves it for daylight saving', async ({
  page,
  openPreview,
}) => {
  await openPreview({ clock: 'stopped', start: '2027-03-07T12:00-05:00' });
  await page.evaluate(() => {
    window.phone.notifications.allow({ notifications: true, exactAlarms: true });
    return window.phone.play([{ do: 'onboard', apps: [] }]);
  });
  await page.getByRole('tab', { name: 'Settings' }).click();
  for (const name of [/^Reminders/, 'Add reminder', 'Save']) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  const times = () =>
    page.evaluate(() => window.phone.notifications.triggers().map(({ at }) => at));
  await expect.poll(times).toHaveLength(5);

  await page.evaluate(() => {
    window.phone.kill();
    window.phone.wait(24 * 3_600_000);
  });

  await expect.poll(times).toContain(Date.parse('2027-03-15T08:30-04:00'));
  await expect(page.locator('#app')).toHaveCount(0);
  await page.getByRole('button', { name: /Session reminder Tap/ }).click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
