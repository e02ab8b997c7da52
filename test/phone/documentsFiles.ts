import type { FileSink, FileSource } from '@/device/documents/documentDevice';

import type { Disk } from './disk';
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
  disk: Disk,
): FileSink {
  if (folder.has(name)) throw new Error(`EEXIST: ${name} already exists`);
  folder.set(name, new Uint8Array());
  const chunks: Uint8Array[] = [];
  let size = 0;

  return process.module('handle', {
    write(bytes: Uint8Array) {
      disk.needRoomFor(size + bytes.length);
      size += bytes.length;
      chunks.push(bytes.slice());
    },
    close() {
      const whole = new Uint8Array(size);
      let position = 0;
      for (const chunk of chunks) {
        whole.set(chunk, position);
        position += chunk.length;
      }
      if (folder.has(name)) folder.set(name, whole);
    },
  });
}
