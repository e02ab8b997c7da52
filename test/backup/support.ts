import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { backUp } from '@/services/backup/backUp';
import { restore } from '@/services/backup/restore';
import { saveReminder } from '@/services/reminders';
import { attachScreenshots } from '@/services/screenshots';

import { checklist, home, loss, onboard, traderAfter } from '../lock/trader';
import { DAY } from '../support/testPhone';

export const UNWATCHED = { advance: () => undefined, finish: () => undefined };

export async function backupOf({ phone, openApp }): Promise<Uint8Array> {
  phone.documents.alwaysChoose();
  phone.documents.saved.clear();
  await backUp(openApp(), UNWATCHED);
  return [...phone.documents.saved.values()][0];
}

export function restoreOn(
  { phone, openApp },
  zip: Uint8Array,
  { confirm = async () => true, monitor = UNWATCHED } = {},
) {
  phone.documents.alwaysChoose(zip);
  return restore(openApp(), monitor, confirm);
}

/** Every row and file, straight from storage, but for what the app remembers of the phone itself. */
export function contentsOf({ phone: { database, pictures } }) {
  const tables = database.query(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT IN ('checkpoint', 'sync', 'android_metadata')",
  );
  const rows = tables.map(({ name }) => [
    name,
    database.query(
      `SELECT * FROM ${name} ORDER BY ${database.query(`PRAGMA table_info(${name})`).map((_, at) => at + 1)}`,
    ),
  ]);
  const files = [...pictures.files].map(([name, bytes]) => [
    name,
    Buffer.from(bytes).toString('base64'),
  ]);
  return { rows: Object.fromEntries(rows), files: Object.fromEntries(files) };
}

export const attach = ({ phone, openApp }, tradeId: string, images: Uint8Array[]) =>
  attachScreenshots(openApp(), tradeId, images.map(phone.pictures.stage));

/** Yesterday closed on a loss, with two screenshots. Today's checklist is still to do. */
export async function traderWithJournal(name = 'first', settings = {}) {
  const trader = await traderAfter([
    onboard({ rules: [name], ...settings }),
    checklist,
    { ...loss, note: name },
  ]);
  await attach(trader, trader.tradeIds[0], [strToU8(`${name} entry`), strToU8(`${name} exit`)]);
  await saveReminder(trader.openApp(), {
    id: name,
    time: '08:30',
    weekdays: [1],
    label: name,
    enabled: true,
  });
  trader.phone.wait(DAY);
  await trader.play(home);
  return trader;
}

/** The same backup, with valid checksums, after `edit` has changed one of its JSON files. */
export function edited(zip: Uint8Array, path: string, edit: (json) => unknown) {
  const files = unzipSync(zip);
  const json = JSON.parse(strFromU8(files[path]));
  edit(json);
  return zipSync({ ...files, [path]: strToU8(JSON.stringify(json)) });
}
