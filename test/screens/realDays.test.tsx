import { screen } from '@testing-library/react-native';

import { METATRADER } from '../phone/apps';
import { HOUR } from '../support/testPhone';
import { drive, driveSetting, INTO } from './rulesDriver';

const FOREX = { resetTime: '17:00', resetZone: 'America/New_York' };
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

const onSundayEvening = (...steps) =>
  drive({
    start: '2027-01-10T18:30-05:00',
    steps: [{ do: 'onboard', apps: [METATRADER], ...FOREX }, ...INTO.open, ...steps],
  });

test('a trade on Sunday evening reads as Sunday’s, in Monday’s session', async () => {
  const app = await onSundayEvening({ do: 'trade', result: 'win', instrument: 'NQ' });
  await app.wait(12 * HOUR);
  await app.press(/^NQ.*Sun 18:30/);
  expectText('Sunday 10 January · 18:30 · Monday’s session');
});

test('a change that waits for an afternoon reset says so', async () => {
  const app = await driveSetting('Rules', FOREX, INTO.open);
  await app.enter('Max trades per day', '10');
  expectText('3 now, 10 from 17:00 today');
  await app.press('Save');
  expectText(/Changes wait for 17:00 today/);
});
