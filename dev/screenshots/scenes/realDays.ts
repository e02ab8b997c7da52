import { scene, type Tour } from '../tour';
import { onboard } from './steps';

export const realDays: Tour = {
  name: 'a trading day that spans two dates',
  address: { start: '2027-01-10T18:30:00-05:00', zone: 'America/New_York', locale: 'en-US' },
  scenes: [
    scene('two-dates-home', /Locks at .* tomorrow/, (t) =>
      t.play(
        onboard({ resetTime: '17:00', resetZone: 'America/Chicago' }),
        { do: 'checklist' },
        { do: 'trade', result: 'win', instrument: 'NQ', pnl: '240' },
      ),
    ),
    scene('two-dates-trade', 'Monday’s session', (t) => t.press(/^NQ/)),
    scene('two-dates-reset-skipped', 'will be skipped', async (t) => {
      await t.press('Back');
      await t.openSetting('Reset time');
      await t.press(/^Midnight/, 'radio');
    }),
  ],
};
