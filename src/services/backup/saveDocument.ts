import { occasionOn } from '@/device/device';
import type { FileSink } from '@/device/documents/documentDevice';
import type { Occasion } from '@/domain/model';

import type { Runner } from '../runner';
import { closing } from './files';
import type { Monitor } from './monitor';
import { withScratch } from './scratch';

/** Asks for a folder, and puts a file there only once it is whole. Null if none is chosen. */
export async function saveDocument<T>(
  runner: Runner,
  monitor: Monitor,
  nameFor: (occasion: Occasion) => string,
  write: (sink: FileSink, occasion: Occasion) => Promise<T>,
): Promise<T | null> {
  const { documents } = runner.device;
  const folder = await documents.pickFolder();
  if (folder === null) return null;

  monitor.advance(0, 1);
  return withScratch(runner, async () => {
    const occasion = occasionOn(runner.device);
    const name = nameFor(occasion);
    const result = await closing(await documents.draft(name), (sink) => write(sink, occasion));
    monitor.finish();
    await documents.deliver(name, folder);
    return result;
  });
}
