import { METATRADER } from '../phone/apps';
import { checklist, loss, onboard, traderAfter } from './trader';

const UNTIL_MONDAY = 'Time off follows, until 00:00 on Monday 11 January.';
const TO_THURSDAY = { days: [1, 2, 3, 4] };
const EARLY = { hours: { windows: [['07:00', '08:00']] } };

test.each([
  ['a close', {}, [loss], 'The market will be there tomorrow.'],
  ['the weekly loss limit', { weeklyLoss: '50' }, [loss], UNTIL_MONDAY],
  ['a close on the last trading day', TO_THURSDAY, [loss], UNTIL_MONDAY],
  ['the last window of the week', { ...TO_THURSDAY, ...EARLY }, [], UNTIL_MONDAY],
  ['time off is taken', {}, [{ do: 'timeOff', until: '2027-01-11' }], UNTIL_MONDAY],
  [
    'a break on the last trading day',
    TO_THURSDAY,
    [{ do: 'break', minutes: 15 }],
    'This does not count against your streak.',
  ],
])(
  'after %s, the cover promises no earlier return than there is',
  async (_, rules, steps, note) => {
    const { phone } = await traderAfter([onboard(rules), checklist, ...steps], { locale: 'en-GB' });
    phone.launch(METATRADER);
    expect(phone.covers()).toMatchObject([{ note }]);
  },
);
