import { screen } from '@testing-library/react-native';

import { METATRADER } from '../phone/apps';
import { DAY, HOUR, MINUTE, SECOND } from '../support/testPhone';
import { button, dialog, openDay, trade } from './journalSteps';
import { expectNoText, expectText, HOURS, renderSession, WEEKDAYS } from './sessionSteps';

const FRIDAY = '2027-01-08T09:00-05:00';
const expectTimer = (name) => expect(screen.getByRole('timer')).toHaveAccessibleName(name);

describe('a pause', () => {
  test('after losses gives its reason, counts down, and ends on screen', async () => {
    const pauseAfter = { losses: 1, minutes: 15 };
    const app = await renderSession({ steps: openDay({ firstLoss: false, pauseAfter }) });
    await app.fillTrade('Loss');
    await app.press(/^Save and /);
    ['Your loss at 09:00 started a pause.', '00:15:00', '1 / 3 trades'].forEach(expectText);
    expectText('Your apps are locked until 09:15 today.');
    expectText('I step away for 15 minutes after each loss');
    expectTimer('Apps open: Today, 09:15');
    expect(button('Log trade')).toBeOnTheScreen();

    await app.wait(15 * MINUTE - SECOND);
    expectText('00:00:01');
    await app.wait(SECOND);
    expectText('Session open');
  });

  test('outside hours follows each window, and keeps End my day', async () => {
    const app = await renderSession({ steps: openDay({ hours: HOURS }) });
    ['It is outside your trading hours.', '00:30:00'].forEach(expectText);
    await app.wait(30 * MINUTE);
    expectText('Locks at 11:30');
    await app.wait(2 * HOUR);
    expectTimer('Apps open: Today, 14:00');
    await app.wait(4 * HOUR);
    expectText('Your trading hours are over for today.');
    expectTimer('New day: Tomorrow, 00:00');

    await app.press('End my day');
    await app.choose('15 minutes');
    expectText('Your apps are already locked until 00:00 tomorrow.');
    await app.choose(/^End my day/);
    await app.press('End and lock');
    expectText('You ended your day at 15:30.');
  });

  test('offers a notification at its end, until those are allowed', async () => {
    const app = await renderSession({ steps: [...openDay(), { do: 'break', minutes: 15 }] });
    await app.press('Notify me when my apps open');
    await app.onPhone((phone) => phone.notifications.answer(true));
    expectText('Get warnings on the minute?');
    await app.restart();
    expectNoText('Notify me when my apps open');
  });
});

describe('Take a break', () => {
  test.each([
    ['15 minutes', '09:15'],
    ['30 minutes', '09:30'],
    ['1 hour', '10:00'],
  ])('for %s says when access returns, then locks', async (length, end) => {
    const app = await renderSession({ steps: openDay() });
    await app.press('Take a break');
    await app.choose(length);
    expectText(`Your apps lock until ${end} today.`);
    await app.press(`Lock for ${length}`);

    expectText('You started a break at 09:00.');
    expect(screen.queryByTestId('dialog')).toBeNull();
    const until = Date.parse(`2027-01-07T${end}-05:00`);
    expect(await app.tryApp(METATRADER)).toMatchObject({ until });
  });

  test('does not carry a choice into the next day', async () => {
    const app = await renderSession({ steps: openDay() });
    await app.press('End my day');
    await app.wait(DAY);
    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  test('on a Friday, ending the day counts the weekend off in', async () => {
    const app = await renderSession({ start: FRIDAY, steps: openDay({ days: WEEKDAYS }) });
    await app.press('End my day');
    expectText('Your apps lock until 00:00 Mon 11 Jan.');
    await app.press('End and lock');
    expectTimer('Trading resumes: Mon 11 Jan, 00:00');

    await app.wait(DAY);
    ['Day off', 'Today is not one of your trading days.', '39:00:00'].forEach(expectText);
    expectNoText('Complete checklist to unlock');
  });
});

describe('time off', () => {
  test('closes an open day, and runs until Monday', async () => {
    const app = await renderSession({ steps: openDay() });
    await app.press('Take a break');
    await app.choose(/^Time off/);
    expectText('Your apps lock until 00:00 Mon 11 Jan.');
    await app.press('Lock until Mon 11 Jan');
    ['Done for today', 'Time off follows.', '3 days', '15:00:00'].forEach(expectText);

    await app.wait(DAY);
    expectText('You are taking time off.');
    await app.wait(3 * DAY);
    expect(button('Complete checklist to unlock')).toBeOnTheScreen();
  });

  test('can be taken before the checklist, and then only lengthened, up to two weeks', async () => {
    const app = await renderSession({ steps: openDay().slice(0, 1) });
    await app.press('Take time off instead');
    await app.press('Earlier date');
    await app.press('Lock until Sun 10 Jan');
    expectTimer('Trading resumes: Sun 10 Jan, 00:00');

    await app.press('Time off');
    expect(dialog().queryByRole('radio')).toBeNull();
    expect(button('Earlier date')).toBeDisabled();
    for (let days = 0; days < 10; days++) await app.press('Later date');
    expect(button('Later date')).toBeDisabled();
    await app.press('Lock until Thu 21 Jan');
    expectTimer('Trading resumes: Thu 21 Jan, 00:00');

    await app.press('Time off');
    expectText(/Time off can be set no further ahead/);
  });

  test('can be taken once closed, and ends on a trading day', async () => {
    const app = await renderSession({
      steps: [...openDay({ days: [2, 3, 4] }), trade('NQ', 'loss')],
    });
    await app.press('Time off');
    await app.press('Later date');
    await app.press('Later date');
    await app.press('Lock until Tue 19 Jan');
    expectText('Your first loss ended the day at 09:00.');
    expectTimer('Trading resumes: Tue 19 Jan, 00:00');
  });
});
