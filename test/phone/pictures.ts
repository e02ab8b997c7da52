import type { PickedPicture, PickOutcome, PictureDevice } from '@/device/pictures/pictureDevice';

import { type Disk, sizeOf } from './disk';
import { sinkIn, sourceOf } from './documentsFiles';
import { CHARTS } from './picturesCharts';
import { pngUri } from './picturesPng';
import type { AppProcess } from './process';
import type { Keep } from './storage';

// An address carries its file's bytes, so that a browser can show it, and then the file's name.
const addressOf = (name: string, bytes: Uint8Array = new Uint8Array()) =>
  `${pngUri(bytes)}#${name}`;
const nameIn = (address: string) => address.slice(address.indexOf('#') + 1);

/** The gallery's picker, its copies in the cache, and the app's screenshot folder. */
export function createPictures(keep: Keep, disk: Disk, changed: () => void) {
  const state = keep('pictures', {
    files: new Map<string, Uint8Array>(),
    cache: new Map<string, Uint8Array>(),
    picks: 0,
    listing: '',
    revision: 0,
  });
  const { files, cache } = state;
  disk.holds(() => sizeOf([...files.values(), ...cache.values()]));
  let picker: { limit: number; answer(outcome: PickOutcome): void } | null = null;
  let roomFor = Infinity;

  /** Puts a picture in the cache, as picking it does. */
  function stage(bytes: Uint8Array): PickedPicture {
    const name = `pick-${++state.picks}.png`;
    cache.set(name, bytes);
    return { uri: addressOf(name, bytes), extension: 'png' };
  }

  function answer(outcome: PickOutcome) {
    if (!picker) throw new Error('The gallery is not open.');
    picker.answer(outcome);
    picker = null;
    changed();
  }

  function copyIn({ uri }: PickedPicture, name: string) {
    const bytes = cache.get(nameIn(uri));
    if (!bytes) throw new Error('ENOENT: no such file or directory');
    disk.needRoomFor(bytes.length);
    const fits = roomFor-- > 0;
    files.set(name, fits ? bytes : bytes.slice(0, bytes.length / 2));
    if (!fits) throw new Error('ENOSPC: no space left on device');
  }

  /** Follows the names themselves, so that it also notices a direct change to `files`. */
  function revision() {
    const listing = [...files.keys()].join('/');
    if (listing !== state.listing) Object.assign(state, { listing, revision: state.revision + 1 });
    return state.revision;
  }

  return {
    /** The screenshot folder, by file name. */
    files,
    cache,
    stage,
    /** Null unless the picker is open. */
    picker: () => picker,
    /** Picks these of `CHARTS`. As on older phones, nothing holds them to the limit. */
    choose: (...charts: number[]) =>
      answer({ pictures: charts.map((index) => stage(CHARTS[index].bytes())), problem: null }),
    cancel: () => answer({ pictures: [], problem: null }),
    deny: () => answer({ pictures: [], problem: 'denied' }),
    /** The disk fills part-way through the copy after this many. */
    fillDiskAfter: (copies: number) => void (roomFor = copies),

    connect(process: AppProcess): PictureDevice {
      process.onEnd(() => (picker = null));
      return {
        gallery: process.module('gallery', {
          pick: (limit: number) =>
            new Promise<PickOutcome>((resolve) => {
              picker = { limit, answer: resolve };
              changed();
            }),
          clearPicks: () => cache.clear(),
        }),
        screenshots: {
          uriOf: (name) => addressOf(name, files.get(name)),
          ...process.module('screenshots', {
            copyIn,
            open(name: string) {
              const bytes = files.get(name);
              return bytes ? sourceOf(bytes, process) : null;
            },
            create: (name: string) => sinkIn(files, name, process, disk),
            remove: (name: string) => void files.delete(name),
            list: () => [...files.keys()],
            revision,
          }),
        },
      };
    },
  };
}
