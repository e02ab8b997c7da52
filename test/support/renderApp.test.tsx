import { screen } from '@testing-library/react-native';

import { METATRADER } from '../phone/apps';
import { renderApp } from './renderApp';
import { DAY } from './testPhone';

const renderOpenDay = () =>
  renderApp({ steps: [{ do: 'onboard', apps: [METATRADER] }, { do: 'checklist' }] });

test('the app starts in the scene that the steps set, and notices time passing', async () => {
  const app = await renderOpenDay();
  expect(await app.tryApp(METATRADER)).toBeNull();
  await app.wait(DAY);
  expect(app.phone.service.lastPublished()?.lease.until).toBeGreaterThan(app.phone.now());
  expect(await app.tryApp(METATRADER)).toMatchObject({ packageId: METATRADER });
});

test("the overlay's button opens Home", async () => {
  const app = await renderOpenDay();
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  expect(screen.getByRole('tab', { name: 'Home' })).not.toBeSelected();
  await app.onPhone((phone) => phone.pressOverlayButton());
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a refused step stops the test', async () => {
  await expect(renderApp({ steps: [{ do: 'checklist' }] })).rejects.toThrow('was refused');
});
