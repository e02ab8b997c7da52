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

export const SCREENSHOTS_PATH = `${DocumentDirectoryPath}/screenshots`;

const pathOf = (name: string) => `${SCREENSHOTS_PATH}/${name}`;
const uriOf = (name: string) => `file://${pathOf(name)}`;

export const phoneScreenshots: ScreenshotFolder = {
  uriOf,

  async copyIn({ uri }, name) {
    await mkdir(SCREENSHOTS_PATH);
    await copyFile(uri, pathOf(name));
  },

  // File handles are synchronous. The wait in each of these two gives the screen its turn.
  open: async (name) => ((await exists(pathOf(name))) ? sourceAt(uriOf(name)) : null),

  async create(name) {
    await mkdir(SCREENSHOTS_PATH);
    return sinkAt(uriOf(name));
  },

  async remove(name) {
    if (await exists(pathOf(name))) await unlink(pathOf(name));
  },

  list: async () => ((await exists(SCREENSHOTS_PATH)) ? readdir(SCREENSHOTS_PATH) : []),

  // The time comes as a Date, whatever the library's published types say.
  revision: async () =>
    (await exists(SCREENSHOTS_PATH)) ? Number((await stat(SCREENSHOTS_PATH)).mtime) : 0,
};
