import { expect, test } from './fixtures';

const TALL =
  'I wait for the first fifteen minutes of the session to finish before I take a position';

test('a rule is dragged by its handle, past rows of any height', async ({ page, openPreview }) => {
  await openPreview();
  await page.evaluate(
    (rules) => window.phone.play([{ do: 'onboard', apps: [], firstLoss: false, rules }]),
    ['News', TALL, 'Size'],
  );
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Rules/ }).click();
  const rows = page.getByRole('button', { name: /^Edit rule/ });

  async function drag(index, by) {
    const handle = page.getByTestId('drag-handle').nth(index);
    await handle.hover();
    const { x, y, width, height } = await handle.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + height / 2 + by, { steps: 20 });
    await page.mouse.up();
  }

  await drag(2, -300);
  await expect(rows).toHaveText(['Size', 'News', TALL]);
  await drag(0, 70);
  await expect(rows).toHaveText(['News', 'Size', TALL]);

  await page.getByRole('button', { name: 'Add a rule' }).click();
  await page.getByRole('textbox', { name: 'Rule' }).fill('Noon');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await drag(2, 70);
  await expect(rows).toHaveText(['News', 'Size', 'Noon', TALL]);

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Complete checklist to unlock' }).click();
  await expect(page.getByRole('checkbox')).toContainText([
    'max trades',
    'News',
    'Size',
    'Noon',
    TALL,
  ]);
});
