import type { FileSink, FileSource } from '@/device/documents/documentDevice';

import type { AppProcess } from './process';

export const sourceOf = (bytes: Uint8Array, process: AppProcess): FileSource => ({
  size: bytes.length,
  ...process.module('handle', {
    read(position: number, length: number) {
      if (position < 0) throw new Error('IllegalArgumentException');
      return Uint8Array.from(bytes.subarray(position, position + length));
    },
    close: () => undefined,
  }),
});

/** The file is there at once, but empty until it is closed, so a kill leaves it cut short. */
export function sinkIn(
  folder: Map<string, Uint8Array>,
  name: string,
  process: AppProcess,
): FileSink {
  if (folder.has(name)) throw new Error(`EEXIST: ${name} already exists`);
  folder.set(name, new Uint8Array());
  const chunks: Uint8Array[] = [];

  return process.module('handle', {
    write: (bytes: Uint8Array) => void chunks.push(bytes.slice()),
    close() {
      const whole = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
      let position = 0;
      for (const chunk of chunks) {
        whole.set(chunk, position);
        position += chunk.length;
      }
      if (folder.has(name)) folder.set(name, whole);
    },
  });
}
