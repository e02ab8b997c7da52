import { Zip, ZipPassThrough } from 'fflate';

import type { FileSink } from '@/device/documents/documentDevice';
import { refusePastLimits } from '@/domain/backup/problems';
import type { Instant } from '@/domain/model';

import type { TakeChunk } from './files';
import { flagSizesAsFollowing } from './zipDirectory';

// A zip cannot hold every date that a phone's clock can be set to.
const EARLIEST = Date.UTC(1981, 0);
const LATEST = Date.UTC(2099, 0);
const NO_BYTES = new Uint8Array();

/** Nothing is compressed: pictures already are, and Hermes would be slow at it. */
export function createZipWriter(sink: FileSink, at: Instant) {
  const waiting: Uint8Array[] = [];
  const written = { bytes: 0, entries: 0 };
  const zip = new Zip((error, bytes, isDirectory) => {
    if (error) throw error;
    if (isDirectory) flagSizesAsFollowing(bytes);
    waiting.push(bytes);
  });

  async function flush() {
    for (const bytes of waiting.splice(0)) {
      written.bytes += bytes.length;
      refusePastLimits(written);
      if (bytes.length > 0) await sink.write(bytes);
    }
  }

  return {
    async add(path: string, produce: (write: TakeChunk) => Promise<void> | void) {
      const entry = new ZipPassThrough(path);
      entry.mtime = Math.min(Math.max(at, EARLIEST), LATEST);
      written.entries++;
      zip.add(entry);
      await produce((bytes) => {
        entry.push(bytes);
        return flush();
      });
      entry.push(NO_BYTES, true);
      await flush();
    },

    end() {
      zip.end();
      return flush();
    },
  };
}

export type ZipWriter = ReturnType<typeof createZipWriter>;
