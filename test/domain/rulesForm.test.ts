import { groupOf, RULE_KEYS } from '@/domain/forms/ruleGroups';
import { newRuleSchema } from '@/domain/forms/rulesForm';
import { settingsFormValues, settingsSchema } from '@/domain/forms/settingsForm';
import { LISTED_LIMITS } from '@/domain/lock/limitTable';
import { changeSettings } from '@/services/settings';

import { openJournal } from '../journal/openJournal';
import { POINT } from './marks';

function errorFor(text: string, ...others: string[]) {
  const rules = others.map((other) => ({ id: other, text: other, enabled: true }));
  return newRuleSchema(rules).safeParse(text).error?.issues[0].message;
}

it.each(['\u200b', ' \u200d\u2060 ', '\u3164', '\u2800', '\u00ad\ufe0f', '\0'])(
  'a rule of %j shows nothing, and is refused',
  (text) => expect(errorFor(text)).toBe('Write the rule first.'),
);

it('a blank rule that was stored earlier does not stop the rules from being saved', async () => {
  const { runner } = await openJournal([]);
  const rules = ['\u200b', 'No news'].map((text, id) => ({ id: `${id}`, text, enabled: true }));
  const { session } = await changeSettings(runner, { rules });
  const saved = settingsSchema(POINT).parse(settingsFormValues(session.ledger, POINT));
  expect(saved.rules.map(({ text }) => text)).toEqual(['No news']);
});

it('every rule has a page, but for the two on the first', () => {
  expect(RULE_KEYS.filter((key) => !groupOf(key))).toEqual(['maxTradesPerDay', 'firstLossEndsDay']);
});

it.each(LISTED_LIMITS)('a rule in the words of $title is refused, whatever its value', (limit) => {
  const texts = ['', '3', '$1,500.00', '250 EUR'].flatMap((value) => [
    limit.pledge(value),
    `${limit.pledge(value).replace(':', '').toUpperCase()}.`,
    `${limit.title}: ${value}`,
  ]);
  const error = expect.stringContaining(`“${limit.title}”`);
  expect(texts.map((text) => errorFor(text))).toEqual(texts.map(() => error));
});

it.each([
  ['I trade only in my chosen hours.', 'Trading hours'],
  ['I trade only from 9:30 AM to 11:30 AM and 14:00 to 15:30, New York time', 'Trading hours'],
  ['Trading hours: 9-11', 'Trading hours'],
  ['I know my trading days: Weekdays', 'Trading days'],
  ['I know my trading days: Mon, Wed, Thursdays', 'Trading days'],
  ['I step away for 15 minutes after 2 losses in a row', 'Pause after losses'],
  ['i step away for 1 minute after each loss', 'Pause after losses'],
  ['I log each trade within 20 minutes', 'Log prompt'],
])('%j is refused for %s', (text, title) => expect(errorFor(text)).toContain(`“${title}”`));

it.each([
  'I trade only from my desk',
  'I step away for lunch',
  'I know my max trades before London opens',
  'Daily loss limit is on a sticky note',
  'Profit target: 2R',
  'I know my distance to the daily limit',
  '🧘',
])('%j is a rule of its own', (text) => expect(errorFor(text)).toBeUndefined());

it('case and unseen characters make no new rule, but accents do', () => {
  expect(errorFor('KHÔNG  BÁN\u200b', 'Không bán')).toMatch(/already on your list/);
  expect(errorFor('Không bận', 'Không bán')).toBeUndefined();
});
