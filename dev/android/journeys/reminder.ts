import assert from 'node:assert/strict';

import { playSteps } from '../../../test/support/playSteps';
import { onboard } from '../../screenshots/scenes/steps';
import { type Journey, step } from '../runtime/journey';
import type { Trader } from '../runtime/trader';
import { openSetting } from './actions';

const LABEL = 'Read the plan';

/** A new reminder is for weekdays at 08:30, which in New York in January is 13:30 UTC. */
function assertAlarms(t: Trader, daysOfJanuary: string[]) {
  const alarms = [...t.notifications.waiting.values()].filter(
    ({ notification }) => notification.title === LABEL,
  );
  assert.deepEqual(
    alarms.map(({ trigger }) => new Date(trigger.timestamp).toISOString()).sort(),
    daysOfJanuary.map((day) => `2027-01-${day}T13:30:00.000Z`),
  );
}

export const reminder: Journey = {
  name: 'A reminder',
  steps: [
    step('add one and allow notifications', async (t) => {
      await playSteps(t.phone, [onboard()]);
      t.phone.notifications.allow({ exactAlarms: true });
      await t.start();
      await openSetting(t, 'Reminders');
      await t.press('Add reminder');
      await t.type('Label', LABEL);
      await t.press('Save');
      await t.whileAway(() => t.phone.notifications.answer(true));
      assertAlarms(t, ['08', '11', '12', '13', '14']);
    }),
    step('get it with the app closed, which sets the next', async (t) => {
      await t.waitForNotification();
      const titles = [...t.notifications.displayed.values()].map(({ title }) => title);
      assert.deepEqual(titles, [LABEL]);
      assertAlarms(t, ['11', '12', '13', '14', '15']);
    }),
  ],
};
