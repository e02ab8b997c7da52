import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  stat,
  unlink,
} from 'react-native-fs';

import type { ScreenshotFolder } from './pictureDevice';

const FOLDER = `${DocumentDirectoryPath}/screenshots`;

const pathOf = (name: string) => `${FOLDER}/${name}`;

export const phoneScreenshots: ScreenshotFolder = {
  uriOf: (name) => `file://${pathOf(name)}`,

  async copyIn({ uri }, name) {
    await mkdir(FOLDER);
    await copyFile(uri, pathOf(name));
  },

  async remove(name) {
    if (await exists(pathOf(name))) await unlink(pathOf(name));
  },

  list: async () => ((await exists(FOLDER)) ? readdir(FOLDER) : []),

  // The time comes as a Date, whatever the library's published types say.
  revision: async () => ((await exists(FOLDER)) ? Number((await stat(FOLDER)).mtime) : 0),
};
