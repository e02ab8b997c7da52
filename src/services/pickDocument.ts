import { Refusal } from '@/domain/refusal';

import { closing } from './backup/files';
import { withScratch } from './backup/scratch';
import type { Runner } from './runner';

export interface DocumentContents {
  /** Null when the place that keeps it does not say. */
  name: string | null;
  bytes: Uint8Array;
}

function refusePast(mostBytes: number, size: number) {
  if (size > mostBytes)
    throw new Refusal(`This file is too large to read. The limit is ${mostBytes / 1e6} MB.`);
}

/** Lets the trader choose a file of any type, and reads it whole. Null if they choose none. */
export async function pickDocument(
  runner: Runner,
  mostBytes: number,
): Promise<DocumentContents | null> {
  const { documents } = runner.device;
  const picked = await documents.pickFile('any');
  if (!picked) return null;
  refusePast(mostBytes, picked.size);

  return withScratch(runner, async () =>
    closing(await documents.open(picked), async (file) => {
      // A file that is streamed has no size until it has been copied.
      refusePast(mostBytes, file.size);
      return { name: picked.name, bytes: await file.read(0, file.size) };
    }),
  );
}
