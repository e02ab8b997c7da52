import assert from 'node:assert/strict';

import { itemKey } from '@/domain/lock/checklist';
import { catchUp, tickItem } from '@/services/session';

import type { Phone } from '../../../test/phone/phone';
import { createPlayer } from '../../replay/player';
import { loadSample } from '../../sample/loadSample';
import { CHECKLIST, WIN } from '../../screenshots/scenes/steps';
import { type Journey, step } from '../runtime/journey';
import type { Trader } from '../runtime/trader';
import { fillInTrade, openChecklist } from './actions';

interface Cost {
  tick: number;
  save: number;
}

const A_MINUTE = 60_000;

function startOver(phone: Phone) {
  phone.kill();
  return loadSample(phone, { days: 180, trades: 300 });
}

async function statementsIn({ database, wait }: Phone, work: () => Promise<unknown>) {
  // A command stores the clocks only if they have moved, as they always have for a trader.
  wait(A_MINUTE);
  const before = database.statementCount();
  await work();
  return database.statementCount() - before;
}

/** Through the services alone, with no bundle. */
async function costWithoutScreens(phone: Phone): Promise<Cost> {
  const player = createPlayer(phone);
  const runner = player.openApp();
  const item = (await catchUp(runner)).session?.today.checklist[0];
  assert(item, 'The sample has no checklist.');
  const tick = await statementsIn(phone, () => tickItem(runner, itemKey(item), true));
  await player.play(CHECKLIST);
  return { tick, save: await statementsIn(phone, () => player.act(WIN)) };
}

async function costFromHome(t: Trader): Promise<Cost> {
  // The sweep for stray files follows each start, and is no tap's work.
  await t.idle(10_000);
  await openChecklist(t);
  const ticks: number[] = [];
  for (const item of t.namesOf('checkbox')) {
    ticks.push(await statementsIn(t.phone, () => t.press(item, 'checkbox')));
  }
  await t.press('Submit and unlock');
  await fillInTrade(t, 'NQ', 'Win', '240');
  const save = await statementsIn(t.phone, () => t.press('Save'));
  t.see('Session open');
  return { tick: Math.max(...ticks), save };
}

async function loadEveryTab(t: Trader) {
  await t.press('Journal', 'tab');
  const pages = 1 + (await t.scrollToEnd());
  assert(pages > 2, `The Journal stopped after ${pages} of its pages.`);
  for (const tab of ['History', 'Settings', 'Home']) await t.press(tab, 'tab');
  return pages;
}

export const hiddenScreens: Journey = {
  name: 'Hidden screens',
  steps: [
    step('run no query after a tick or a save', async (t) => {
      await startOver(t.phone);
      const needed = await costWithoutScreens(t.phone);

      await startOver(t.phone);
      await t.start();
      const atFirst = await costFromHome(t);

      await startOver(t.phone);
      await t.start();
      const pages = await loadEveryTab(t);
      const loaded = await costFromHome(t);

      for (const action of ['tick', 'save'] as const) {
        console.log(
          `SQL statements in a ${action}: ${needed[action]} with no screens, ${atFirst[action]} ` +
            `from Home, ${loaded[action]} with every tab and ${pages} pages of the Journal loaded`,
        );
      }
      assert(
        [atFirst, loaded].every(({ tick, save }) => tick <= needed.tick && save <= needed.save),
        'A tick or a save runs more statements than its command needs.',
      );
    }),
  ],
};
