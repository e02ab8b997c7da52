import { checklist, loss } from '../lock/trader';
import { METATRADER } from '../phone/apps';
import { DAMAGED, soundPhone } from './damageSteps';
import { expectNoText, expectText } from './sessionSteps';

it('starts afresh on a closed day, and keeps the damaged files until they are deleted', async () => {
  const { renderWithZeroed } = await soundPhone([checklist, loss]);
  const app = await renderWithZeroed(1);
  const { disk, documents } = app.phone;
  expectText('Details: file is not a database');

  await app.press('Restore a backup');
  await app.away(() => documents.cancel());
  expectText(DAMAGED);
  expect(disk.aside.size).toBe(0);

  await app.press('Start afresh');
  await app.press('Start');
  expectText('Log a late trade');
  expect(await app.tryApp(METATRADER)).toMatchObject({ look: 'ring' });

  await app.openSetting('Backup and export');
  documents.alwaysChoose();
  await app.press(/^Save the damaged files/);
  expect([documents.saved.size, disk.aside.size]).toEqual([1, 3]);
  await app.press(/^Delete the damaged files/);
  await app.press('Delete');
  expectNoText('Save the damaged files');
  expect(disk.aside.size).toBe(0);
});

it('shows damage that only a read meets, locks, and can go on with the rest', async () => {
  const { renderWithZeroed, pageOf } = await soundPhone([checklist]);
  const app = await renderWithZeroed(pageOf('day_search'));
  await app.press('Journal', 'tab');
  expectNoText(DAMAGED);

  await app.enter(/^Search/, 'first');
  await app.wait(1000);
  expect(await app.tryApp(METATRADER)).not.toBeNull();
  expectText(DAMAGED);

  await app.press('Try the file again');
  expectText('Log trade');
  expect(await app.tryApp(METATRADER)).toBeNull();
});

it('keeps a loss whose own save meets the damage', async () => {
  const { renderWithZeroed, pageOf, zip } = await soundPhone([checklist]);
  const app = await renderWithZeroed(pageOf('day_search'));
  await app.fillTrade('Loss', '55');
  await app.press('Save and lock');
  expectText(DAMAGED);

  await app.restart();
  app.phone.documents.alwaysChoose(zip);
  await app.press('Restore a backup');
  await app.press('Restore');
  expectText('Log a late trade');
  expect(app.phone.database.query('SELECT pnl FROM trades ORDER BY sessionDate')).toEqual([
    { pnl: '-80' },
    { pnl: '-55' },
  ]);
});
