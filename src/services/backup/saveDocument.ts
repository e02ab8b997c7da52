import { localTimeOn } from '@/device/device';
import type { FileSink } from '@/device/documents/documentDevice';
import type { LocalTime } from '@/domain/model';

import type { Runner } from '../runner';
import { closing } from './files';
import type { Monitor } from './monitor';
import { withScratch } from './scratch';

/** Asks for a folder, and puts a file there only once it is whole. Null if none is chosen. */
export async function saveDocument<T>(
  runner: Runner,
  monitor: Monitor,
  nameFor: (localTime: LocalTime) => string,
  write: (sink: FileSink, localTime: LocalTime) => Promise<T>,
): Promise<T | null> {
  const { documents } = runner.device;
  const folder = await documents.pickFolder();
  if (folder === null) return null;

  monitor.advance(0, 1);
  return withScratch(runner, async () => {
    const localTime = localTimeOn(runner.device);
    const name = nameFor(localTime);
    const result = await closing(await documents.draft(name), (sink) => write(sink, localTime));
    monitor.finish();
    await documents.deliver(name, folder);
    return result;
  });
}
