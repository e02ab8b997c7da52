import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  stat,
  unlink,
} from 'react-native-fs';

import { sinkAt, sourceAt } from '../documents/phoneFiles';
import type { ScreenshotFolder } from './pictureDevice';

const FOLDER = `${DocumentDirectoryPath}/screenshots`;

const pathOf = (name: string) => `${FOLDER}/${name}`;
const uriOf = (name: string) => `file://${pathOf(name)}`;

export const phoneScreenshots: ScreenshotFolder = {
  uriOf,

  async copyIn({ uri }, name) {
    await mkdir(FOLDER);
    await copyFile(uri, pathOf(name));
  },

  // File handles are synchronous. The wait in each of these two gives the screen its turn.
  open: async (name) => ((await exists(pathOf(name))) ? sourceAt(uriOf(name)) : null),

  async create(name) {
    await mkdir(FOLDER);
    return sinkAt(uriOf(name));
  },

  async remove(name) {
    if (await exists(pathOf(name))) await unlink(pathOf(name));
  },

  list: async () => ((await exists(FOLDER)) ? readdir(FOLDER) : []),

  // The time comes as a Date, whatever the library's published types say.
  revision: async () => ((await exists(FOLDER)) ? Number((await stat(FOLDER)).mtime) : 0),
};
