import { strFromU8 } from 'fflate';
import type { z } from 'zod';

import type { FileSource } from '@/device/documents/documentDevice';
import {
  FORMAT_VERSION,
  journalPath,
  MANIFEST_PATH,
  manifestSchema,
  SCREENSHOT_FOLDER,
  SETTINGS_PATH,
  stampSchema,
} from '@/domain/backup/format';
import { byBackupPath } from '@/domain/backup/paths';
import { damaged, notValid, problem, refusePastLimits } from '@/domain/backup/problems';
import { backupSettingsSchema, checked, journalPartSchema } from '@/domain/backup/records';
import { createValueCount } from '@/domain/backup/valueCount';

import { unpack } from './zipContents';
import { listZip, type ZipEntry } from './zipDirectory';

/** zod names a field by listing every fault, which takes kilobytes of memory for each value. */
const MOST_VALUES_TO_NAME_A_FAULT = 10_000;

/** Text that is not JSON gives nothing, which no schema accepts. */
function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    return undefined;
  }
}

/** Reads just enough to say whose file this is and what it holds. */
export async function openBackup(source: FileSource) {
  const entries = byBackupPath(await listZip(source));
  const countValues = createValueCount();

  async function readJson(path: string) {
    const entry = entries.get(path);
    if (!entry) throw damaged(`${path} is missing`);
    refusePastLimits({ jsonBytes: entry.size });
    const whole = new Uint8Array(entry.size);
    let filled = 0;
    await unpack(source, entry, (bytes) => {
      whole.set(bytes, filled);
      filled += bytes.length;
    });
    const values = countValues(whole);
    return { values, json: parseJson(whole) };
  }

  async function readRecords<T>(schema: z.ZodType<T>, path: string): Promise<T> {
    const { values, json } = await readJson(path);
    if (values > MOST_VALUES_TO_NAME_A_FAULT && !schema.validate(json)) throw notValid(path);
    return checked(schema, json, path);
  }

  const { json: stated } = await readJson(MANIFEST_PATH);
  const stamp = stampSchema.safeParse(stated).data;
  if (!stamp) throw problem('notOurs');
  if (stamp.version > FORMAT_VERSION) throw problem('newer');

  const screenshots = new Map<string, ZipEntry>();
  for (const [path, entry] of entries) {
    if (path.startsWith(SCREENSHOT_FOLDER))
      screenshots.set(path.slice(SCREENSHOT_FOLDER.length), entry);
  }

  return {
    source,
    screenshots,
    manifest: checked(manifestSchema, stated, MANIFEST_PATH),
    settings: await readRecords(backupSettingsSchema, SETTINGS_PATH),
    readJournalPart: (part: number) => readRecords(journalPartSchema, journalPath(part)),
  };
}

export type Backup = Awaited<ReturnType<typeof openBackup>>;
