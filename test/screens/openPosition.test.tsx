import { screen } from '@testing-library/react-native';

import type { Step } from '../../dev/replay/caseFile';
import { openDay, trade } from './journalSteps';
import { expectText, HOURS, renderSession } from './sessionSteps';

const CHECKLIST: Step = { do: 'checklist' };

const STATES: { state: string; steps: Step[]; says: RegExp; afterwards: RegExp; hours?: object }[] =
  [
    {
      state: 'before the checklist',
      steps: [],
      says: /open as soon as/,
      afterwards: /^Do your checklist/,
    },
    {
      state: 'before the checklist and the hours',
      steps: [],
      hours: HOURS,
      says: /open at 09:30 today/,
      afterwards: /^Do your checklist/,
    },
    {
      state: 'paused',
      steps: [CHECKLIST, { do: 'break', minutes: 30 }],
      says: /paused.*until 09:30 today/,
      afterwards: /limits as usual/,
    },
    {
      state: 'on a day off',
      steps: [{ do: 'timeOff', until: '2027-01-11' }],
      says: /day off.*until 00:00 Mon 11 Jan/,
      afterwards: /logged on a day off/,
    },
    {
      state: 'closed',
      steps: [CHECKLIST, trade('NQ', 'loss'), { do: 'timeOff', until: '2027-01-11' }],
      says: /closed.*until 00:00 Mon 11 Jan/,
      afterwards: /logged after the close/,
    },
  ];

describe.each([false, true])('with strict mode %s, the help is true', (strict) => {
  test.each(STATES)('$state', async ({ steps, hours, says, afterwards }) => {
    const app = await renderSession({ steps: [openDay({ strict, hours })[0], ...steps] });
    await app.open('dawnlatch://position');
    [says, afterwards].forEach(expectText);
    expect(!!screen.queryByText('Go to the checklist')).toBe(steps.length === 0);
    const isSaidToBeSafe = !!screen.queryByText(/ends your streak only once/);

    await app.away((phone) => phone.switchService(false));
    const [{ verdict }] = app.phone.database.query('SELECT verdict FROM day_sessions');
    expect(verdict !== 'broken').toBe(isSaidToBeSafe);
  });
});
