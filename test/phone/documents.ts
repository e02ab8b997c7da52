import type { Documents, FileKind, PickedDocument } from '@/device/documents/documentDevice';

import { type Disk, sizeOf } from './disk';
import { sinkIn, sourceOf } from './documentsFiles';
import type { AppProcess } from './process';

type Wanted = 'folder' | FileKind;

/** The system's file picker, one folder of the trader's, and the app's scratch folder. */
export function createDocuments(disk: Disk, changed: () => void) {
  const saved = new Map<string, Uint8Array>();
  const scratch = new Map<string, Uint8Array>();
  disk.holds(() => sizeOf(scratch.values()));
  let picker: { wanted: Wanted; answer(isChosen: boolean): void } | null = null;
  let chosen: Uint8Array = new Uint8Array();
  let chosenName: string | null = null;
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

  function chooseFile(bytes: Uint8Array, name: string | null = null) {
    chosen = bytes;
    chosenName = name;
    answer(true);
  }

  return {
    /** The trader's folder, by file name. */
    saved,
    scratch,
    /** Null unless the picker is open. */
    wanted: () => picker?.wanted ?? null,
    chooseFolder: () => answer(true),
    chooseFile,
    chooseZip: (bytes: Uint8Array) => chooseFile(bytes, 'backup.zip'),
    cancel: () => answer(false),
    /** From now on the picker gives the folder, or this file, without opening. */
    alwaysChoose(bytes = chosen) {
      answersItself = true;
      chosen = bytes;
    },

    connect(process: AppProcess): Documents {
      process.onEnd(() => (picker = null));
      return process.module('documents', {
        pickFolder: async () => ((await ask('folder')) ? 'content://folder' : null),
        pickFile: async (kind: FileKind) =>
          (await ask(kind))
            ? { uri: 'content://file', name: chosenName, size: chosen.length }
            : null,
        open({ uri }: PickedDocument) {
          disk.needRoomFor(chosen.length);
          scratch.set(uri, chosen);
          return sourceOf(chosen, process);
        },
        draft: (name: string) => sinkIn(scratch, name, process, disk),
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
