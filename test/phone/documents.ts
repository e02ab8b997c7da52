import type { Documents, PickedDocument } from '@/device/documents/documentDevice';

import { sinkIn, sourceOf } from './documentsFiles';
import type { AppProcess } from './process';

type Wanted = 'folder' | 'zip';

/** The system's file picker, one folder of the trader's, and the app's scratch folder. */
export function createDocuments(changed: () => void) {
  const saved = new Map<string, Uint8Array>();
  const scratch = new Map<string, Uint8Array>();
  let picker: { wanted: Wanted; answer(isChosen: boolean): void } | null = null;
  let chosen: Uint8Array = new Uint8Array();
  let answersItself = false;

  const ask = async (wanted: Wanted) =>
    answersItself ||
    new Promise<boolean>((answer) => {
      picker = { wanted, answer };
      changed();
    });

  function answer(isChosen: boolean) {
    if (!picker) throw new Error('The file picker is not open.');
    picker.answer(isChosen);
    picker = null;
    changed();
  }

  return {
    /** The trader's folder, by file name. */
    saved,
    scratch,
    /** Null unless the picker is open. */
    wanted: () => picker?.wanted ?? null,
    chooseFolder: () => answer(true),
    chooseZip(bytes: Uint8Array) {
      chosen = bytes;
      answer(true);
    },
    cancel: () => answer(false),
    /** From now on the picker gives the folder, or this zip, without opening. */
    alwaysChoose(zip = chosen) {
      answersItself = true;
      chosen = zip;
    },

    connect(process: AppProcess): Documents {
      process.onEnd(() => (picker = null));
      return process.module('documents', {
        pickFolder: async () => ((await ask('folder')) ? 'content://folder' : null),
        pickZip: async () =>
          (await ask('zip')) ? { uri: 'content://zip', size: chosen.length } : null,
        open({ uri }: PickedDocument) {
          scratch.set(uri, chosen);
          return sourceOf(chosen, process);
        },
        draft: (name: string) => sinkIn(scratch, name, process),
        deliver(name: string) {
          const bytes = scratch.get(name);
          if (!bytes || saved.has(name)) throw new Error(`${name} cannot be copied.`);
          saved.set(name, bytes);
        },
        clearScratch: () => scratch.clear(),
      });
    },
  };
}
