import { screen } from '@testing-library/react-native';

import { METATRADER, TRADINGVIEW } from '../phone/apps';
import { HOUR } from '../support/testPhone';
import { openDay, trade } from './journalSteps';
import { expectNoText, expectText, renderSession } from './sessionSteps';

const LOG_LINK = `dawnlatch://log?app=${TRADINGVIEW}`;
const WAY_BACK = 'Back to TradingView';
const prompted = openDay({ apps: [METATRADER, TRADINGVIEW], promptAfter: 20 });

async function logFromPrompt({ cold = false } = {}) {
  const app = await renderSession({ steps: prompted });
  await app.onPhone((phone) => {
    phone.launch(METATRADER);
    if (cold) phone.kill();
    phone.wait(HOUR);
    phone.launch(TRADINGVIEW);
  });
  expect(app.phone.covers()).toMatchObject([{ isPrompt: true }]);
  await app.open(LOG_LINK);

  async function save(result) {
    await app.enter('Instrument', 'NQ');
    await app.choose(result);
    await app.press(/^Save( and lock)?$/);
  }
  return { ...app, save };
}

describe('a trade logged from the prompt', () => {
  test.each([false, true])('leads back to its broker in one tap, once (cold: %s)', async (cold) => {
    const app = await logFromPrompt({ cold });
    await app.save('Win');
    await app.press(WAY_BACK);
    expect(app.phone.showing(TRADINGVIEW)).toBe(true);
    expect(app.phone.covers()).toEqual([]);

    await app.open();
    expectNoText(WAY_BACK);
  });

  test('leads nowhere if it locks the apps', async () => {
    const app = await logFromPrompt();
    await app.save('Loss');
    expectText('Done for today');
    expectNoText(WAY_BACK);
  });

  test('does not open a broker that locked a moment before the tap', async () => {
    const app = await logFromPrompt();
    await app.save('Win');
    await app.onPhone((phone) => phone.wait(14 * HOUR));
    await app.press(WAY_BACK);
    expect(app.phone.showing(TRADINGVIEW)).toBe(false);
    expectText('Check in before you trade');
  });

  test('is not one that is logged later from Home', async () => {
    const app = await logFromPrompt();
    await app.back();
    await app.press('Log trade');
    await app.save('Win');
    expectText('1 / 3');
    expectNoText(WAY_BACK);
  });
});

test('the link to the help on positions works from a cold start', async () => {
  const app = await renderSession({ steps: [...openDay(), trade('NQ', 'loss')] });
  await app.onPhone((phone) => phone.kill());
  await app.open('dawnlatch://position');
  expectText('Call your broker');
  await app.back();
  expectText('Done for today');
});

test.each([
  [LOG_LINK, 'win'],
  ['dawnlatch://log', 'loss'],
  ['dawnlatch://position', 'win'],
  ['dawnlatch://elsewhere', 'win'],
])('%s, handed over again from Recents after a %s, opens Home', async (link, result) => {
  const app = await renderSession({ steps: [...prompted, trade('NQ', result)] });
  await app.onPhone((phone) => phone.kill());
  await app.open(link);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
