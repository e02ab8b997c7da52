import { strToU8 } from 'fflate';

import {
  FORMAT,
  FORMAT_VERSION,
  journalPath,
  type Manifest,
  MANIFEST_PATH,
  SCREENSHOT_FOLDER,
  SETTINGS_PATH,
} from '@/domain/backup/format';
import { createJournalAudit, planParts } from '@/domain/backup/journal';
import { refusePastLimits } from '@/domain/backup/problems';
import { backupSettingsSchema, checked, journalPartSchema } from '@/domain/backup/records';
import { settingsToBackUp } from '@/domain/backup/restoring';
import { createValueCount } from '@/domain/backup/valueCount';
import { backupFileName } from '@/domain/backup/words';
import { Refusal } from '@/domain/refusal';

import { CATCH_UP } from '../command';
import type { Runner } from '../runner';
import { closing, eachChunk } from './files';
import type { Monitor } from './monitor';
import { recordsInForce } from './recordsInForce';
import { saveDocument } from './saveDocument';
import { createZipWriter, type ZipWriter } from './zipWriter';

type AddJson = (path: string, value: unknown) => Promise<void>;

function jsonWriterFor(zip: ZipWriter): AddJson {
  const countValues = createValueCount();
  return (path, value) => {
    const bytes = strToU8(JSON.stringify(value));
    refusePastLimits({ jsonBytes: bytes.length });
    countValues(bytes);
    return zip.add(path, (write) => write(bytes));
  };
}

/** Commands wait, so the records are of one moment. They pass the checks that a restore makes. */
const addRecords = (runner: Runner, addJson: AddJson, monitor: Monitor) =>
  runner.exclusively(async (run) => {
    const { session } = await run(CATCH_UP);
    if (!session) throw new Refusal('There is nothing to back up yet.');
    const repository = await runner.repository();
    const journal = await recordsInForce(runner, session.today.day);
    const parts = planParts(journal.days);
    const steps = parts.length + (await repository.countScreenshots());
    refusePastLimits({ entries: steps });

    const settings = settingsToBackUp(session.ledger, await repository.readReminders());
    await addJson(SETTINGS_PATH, checked(backupSettingsSchema, settings, SETTINGS_PATH));

    const audit = createJournalAudit();
    for (const [index, range] of parts.entries()) {
      monitor.advance(index, steps);
      const path = journalPath(index + 1);
      const records = checked(journalPartSchema, await journal.read(range), path);
      records.forEach(audit.add);
      await addJson(path, records);
    }
    return { journalParts: parts.length, ...audit.counts(), names: [...audit.screenshotNames] };
  });

/** Gives what was saved, or null if the trader chose no folder. */
export const backUp = (runner: Runner, monitor: Monitor): Promise<Manifest | null> =>
  saveDocument(runner, monitor, backupFileName, async (sink, { now }) => {
    const zip = createZipWriter(sink, now);
    const addJson = jsonWriterFor(zip);
    const { names, ...counts } = await addRecords(runner, addJson, monitor);

    let screenshots = 0;
    for (const [index, name] of names.entries()) {
      monitor.advance(counts.journalParts + index, counts.journalParts + names.length);
      const file = await runner.device.screenshots.open(name);
      if (!file) continue;
      await closing(file, () =>
        zip.add(SCREENSHOT_FOLDER + name, (write) => eachChunk(file, write)),
      );
      screenshots++;
    }

    const manifest: Manifest = {
      format: FORMAT,
      version: FORMAT_VERSION,
      createdAt: now,
      ...counts,
      screenshots,
      missingScreenshots: names.length - screenshots,
    };
    await addJson(MANIFEST_PATH, manifest);
    await zip.end();
    return manifest;
  });
