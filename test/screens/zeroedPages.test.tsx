import { screen } from '@testing-library/react-native';

import { checklist, loss } from '../lock/trader';
import { METATRADER } from '../phone/apps';
import { playSteps } from '../support/playSteps';
import { DAMAGED, soundPhone } from './damageSteps';
import { expectText } from './sessionSteps';

/** `PAGE_STEP=1` zeroes every page. */
const STEP = Number(process.env.PAGE_STEP ?? 7);

it(
  'with a page of the database zeroed, the trader gets back to a working app with their backup',
  async () => {
    const { zip, pages, renderWithZeroed } = await soundPhone();

    for (let page = 1; page <= pages; page += STEP) {
      const app = await renderWithZeroed(page);
      const { phone } = app;
      phone.documents.alwaysChoose(zip);
      // Damage that Home does not meet is met by the usual restore.
      if (!screen.queryByText(DAMAGED)) await app.press('Settings', 'tab');
      for (const name of [/^Backup and export/, /^Restore a backup/, 'Replace']) {
        if (!screen.queryByText(DAMAGED)) await app.press(name);
      }
      expectText(/^Details: .*(malformed|not a database)/);
      await app.press('Restore a backup');
      await app.press('Restore');

      await app.press('Journal', 'tab');
      expectText('first');
      await app.onPhone(() => phone.kill());
      screen.unmount();
      await playSteps(phone, [checklist, loss]);
      phone.launch(METATRADER);
      expect({
        page,
        check: phone.database.query('PRAGMA integrity_check'),
        screenshots: phone.pictures.files.size,
        cover: phone.covers()[0].look,
      }).toEqual({ page, check: [{ integrity_check: 'ok' }], screenshots: 2, cover: 'ring' });
    }
  },
  900_000 / STEP,
);
