import { File, FileMode } from 'expo-file-system';

import type { FileSink, FileSource } from './documentDevice';

// For the app's own files only. A handle on a picked document does not keep hold of its
// descriptor, so the garbage collector can close it half-way through.

export function sourceAt(uri: string): FileSource {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async read(position, length) {
      handle.offset = position;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

/** Fails if the file exists. */
export function sinkAt(uri: string): FileSink {
  const file = new File(uri);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}
