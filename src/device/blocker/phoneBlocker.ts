import { File, Paths } from 'expo-file-system';

import { createBlocker } from './blocker';
import NativeBlocker from './NativeBlocker';

const fileOf = (name: string) => new File(Paths.document, 'blocker', name);

export const phoneBlocker = createBlocker(NativeBlocker, {
  read: async (name) => (fileOf(name).exists ? fileOf(name).text() : null),

  async delete(name) {
    if (fileOf(name).exists) fileOf(name).delete();
  },
});
