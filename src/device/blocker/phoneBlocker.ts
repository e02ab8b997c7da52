import { DocumentDirectoryPath, unlink } from 'react-native-fs';

import { createBlocker } from './blocker';
import NativeBlocker from './NativeBlocker';

export const phoneBlocker = createBlocker(NativeBlocker, (name) =>
  unlink(`${DocumentDirectoryPath}/blocker/${name}`),
);
