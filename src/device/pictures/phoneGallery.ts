import { Paths } from 'expo-file-system';
import { CachesDirectoryPath, readdir, unlink } from 'react-native-fs';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';

import type { Gallery, PickedPicture } from './pictureDevice';

// The picker copies each picture to the cache twice and reports one, so copies are found by name.
const COPY_PREFIX = 'rn_image_picker_lib_temp_';
const FULL_BELOW_BYTES = 1024 * 1024;

function readable({ uri, width = 0 }: Asset): PickedPicture[] {
  if (!uri || width <= 0) return [];
  return [{ uri, extension: /\.(\w+)$/.exec(uri)?.[1] ?? 'jpg' }];
}

export const phoneGallery: Gallery = {
  async pick(limit) {
    const {
      didCancel,
      errorCode,
      assets = [],
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      // With any other values the picker encodes the picture again.
      quality: 1,
      assetRepresentationMode: 'current',
    });
    if (didCancel) return { pictures: [], problem: null };
    if (errorCode === 'permission') return { pictures: [], problem: 'denied' };
    // On a full disk the picker reports success for a copy that it cut short.
    if (errorCode || Paths.availableDiskSpace < FULL_BELOW_BYTES) {
      return { pictures: [], problem: 'unreadable' };
    }
    const pictures = assets.flatMap(readable);
    return { pictures, problem: pictures.length < assets.length ? 'unreadable' : null };
  },

  async clearPicks() {
    for (const name of await readdir(CachesDirectoryPath)) {
      if (name.startsWith(COPY_PREFIX)) await unlink(`${CachesDirectoryPath}/${name}`);
    }
  },
};
