import { Directory, File, Paths } from 'expo-file-system';
import { copyFile } from 'react-native-fs';

import type { Documents, FileKind } from './documentDevice';
import { sinkAt, sourceAt } from './phoneFiles';

const MIME_TYPES: Record<FileKind, string[]> = {
  // Windows, mail and chat apps each have their own name for a zip.
  zip: ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'],
  any: ['*/*'],
};

const scratch = () => new Directory(Paths.cache, 'documents');

function scratchFile(name: string): File {
  scratch().create({ idempotent: true });
  return new File(scratch(), name);
}

const codeOf = (error: unknown) => (error as { code?: string }).code;

/** Expo's `name` is the end of the address: "report.csv", "primary:report.csv" or "msf:1042". */
const nameOf = (file: File) => /[^:]+\.[a-z]\w*$/i.exec(file.name)?.[0] ?? null;

async function deleteFrom(folder: Directory, name: string) {
  folder
    .list()
    .find((file) => file.name === name)
    ?.delete();
}

export const phoneDocuments: Documents = {
  async pickFolder() {
    try {
      return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
      if (codeOf(error) === 'ERR_PICKER_CANCELLED') return null;
      throw error;
    }
  },

  async pickFile(kind) {
    const { result } = await File.pickFileAsync({ mimeTypes: MIME_TYPES[kind] });
    return result && { uri: result.uri, name: nameOf(result), size: result.size };
  },

  async open({ uri }) {
    const copy = scratchFile('picked');
    // Expo's copy stops at the stated size, which is 0 where the provider streams the file.
    await copyFile(uri, copy.uri);
    return sourceAt(copy.uri);
  },

  draft: async (name) => sinkAt(scratchFile(name).uri),

  async deliver(name, folderUri) {
    const folder = new Directory(folderUri);
    try {
      await scratchFile(name).copy(folder);
    } catch (error) {
      // Part of a backup must not be left looking like a whole one.
      if (codeOf(error) !== 'ERR_DESTINATION_ALREADY_EXISTS') {
        await deleteFrom(folder, name).catch(() => undefined);
      }
      throw error;
    }
  },

  async clearScratch() {
    if (scratch().exists) scratch().delete();
  },
};
