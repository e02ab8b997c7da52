import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { playSteps } from '../../../test/support/playSteps';
import { onboard } from '../../screenshots/scenes/steps';
import { type Journey, step } from '../runtime/journey';
import type { Trader } from '../runtime/trader';

async function choose(t: Trader, name: string) {
  await t.press('Import trades');
  await t.press('Choose a file');
  await t.chooseFile(name, readFileSync(join(__dirname, '../../../test/fixtures/import', name)));
}

export const importing: Journey = {
  name: 'Importing a broker’s report',
  steps: [
    step('import a MetaTrader 5 report in UTF-16', async (t) => {
      await playSteps(t.phone, [onboard(), { do: 'wait', until: '2027-01-12T08:00-05:00' }]);
      await t.start();
      await t.press('Journal', 'tab');
      await choose(t, 'mt5.html');
      await t.press('Continue');
      t.see('2 new');
      await t.press('Import');
      t.see('2 trades imported');
    }),
    step('find nothing new in it the second time', async (t) => {
      await choose(t, 'mt5.html');
      t.see('2 already in your journal');
      t.see('+1,139.50');
    }),
    step('undo the import', async (t) => {
      await t.pressBack();
      await t.press(/^Undo the latest import/);
      await t.press('Undo');
      await t.pressBack();
      t.see('No trades logged yet.');
    }),
  ],
};
