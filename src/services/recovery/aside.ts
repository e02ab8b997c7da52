import { asideFileName } from '@/domain/backup/words';

import { closing, eachChunk } from '../backup/files';
import type { Monitor } from '../backup/monitor';
import { saveDocument } from '../backup/saveDocument';
import { createZipWriter } from '../backup/zipWriter';
import type { Runner } from '../runner';

/** The size of the damaged databases and their screenshots. Null if nothing is set aside. */
export async function readAsideBytes({ device }: Runner): Promise<number | null> {
  const files = await device.storage.listAside();
  return files.length > 0 ? files.reduce((bytes, { size }) => bytes + size, 0) : null;
}

/** Saves them as one zip, and leaves them in place. Null if the trader chose no folder. */
export const saveAside = (runner: Runner, monitor: Monitor): Promise<true | null> =>
  saveDocument(runner, monitor, asideFileName, async (sink, { now }) => {
    const { storage } = runner.device;
    const zip = createZipWriter(sink, now);
    const files = await storage.listAside();
    for (const [index, { path }] of files.entries()) {
      monitor.advance(index, files.length);
      await closing(await storage.openAside(path), (file) =>
        zip.add(path, (write) => eachChunk(file, write)),
      );
    }
    await zip.end();
    return true as const;
  });

export const deleteAside = ({ device }: Runner): Promise<void> => device.storage.deleteAside();
