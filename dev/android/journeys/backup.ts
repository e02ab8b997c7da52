import assert from 'node:assert/strict';

import { METATRADER } from '../../../test/phone/apps';
import { CHARTS } from '../../../test/phone/picturesCharts';
import { playSteps } from '../../../test/support/playSteps';
import { CHECKLIST, onboard } from '../../screenshots/scenes/steps';
import { type Journey, step } from '../runtime/journey';
import type { Trader } from '../runtime/trader';
import { DOCUMENTS, FILES, nameOf } from '../system/disk';
import { fillInTrade, openSetting } from './actions';

const NOTE = 'Café open 😀';

const screenshotsOn = ({ disk }: Trader) =>
  disk.list(`${FILES}/screenshots`).map((path) => new Uint8Array(disk.read(path)));

function savedFile({ disk }: Trader, ending: string) {
  const file = disk.list(DOCUMENTS).find((uri) => uri.endsWith(ending));
  assert(file, `The trader's folder has no ${ending} file.`);
  return file;
}

export const backup: Journey = {
  name: 'A backup and a restore',
  steps: [
    step('log a trade with a note and a screenshot', async (t) => {
      await playSteps(t.phone, [onboard(), CHECKLIST]);
      await t.start();
      await fillInTrade(t, 'EURUSD', 'Win', '1,234.50');
      await t.type(/^Note/, NOTE);
      await t.press('Add screenshots');
      await t.press('Save');
      assert.equal(screenshotsOn(t).length, 1);
    }),
    step('back up the next morning', async (t) => {
      await playSteps(t.phone, [{ do: 'wait', until: '2027-01-08T08:00-05:00' }]);
      await t.start();
      await openSetting(t, 'Backup');
      await t.press('Back up now');
      await t.chooseFolder();
      t.see(/^Made at 8:00/);
    }),
    step('export the trades', async (t) => {
      await t.press(/^All trades/);
      await t.chooseFolder();
      const csv = t.disk.read(savedFile(t, '.csv')).toString();
      assert.match(csv, new RegExp(`EURUSD.*1234\\.50.*${NOTE}`));
    }),
    step('delete all data', async (t) => {
      await t.pressBack();
      await t.press(/^Delete all data/);
      await t.press('Delete everything');
      t.see('Set my rules');
      assert.equal(screenshotsOn(t).length, 0);
    }),
    step('restore the backup', async (t) => {
      await t.press(/^Restore/);
      await t.chooseFile(nameOf(savedFile(t, '.zip')));
      await t.press('Restore');
      await t.press('Journal', 'tab');
      await t.press(/^EURUSD/);
      t.see('+1,234.50');
      t.see(NOTE);
      await t.press('Open screenshot 1');
      assert.deepEqual(screenshotsOn(t), [CHARTS[0]?.bytes()], 'The screenshot is not whole.');
      assert(await t.isCovered(METATRADER), 'MetaTrader is usable after the restore.');
    }),
  ],
};
