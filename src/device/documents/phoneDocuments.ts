import { Directory, File, Paths } from 'expo-file-system';

import type { Documents } from './documentDevice';
import { sinkAt, sourceAt } from './phoneFiles';

// Windows, mail and chat apps each have their own name for a zip.
const ZIP_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

const scratch = () => new Directory(Paths.cache, 'documents');

function scratchFile(name: string): File {
  scratch().create({ idempotent: true });
  return new File(scratch(), name);
}

const codeOf = (error: unknown) => (error as { code?: string }).code;

export const phoneDocuments: Documents = {
  async pickFolder() {
    try {
      return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
      if (codeOf(error) === 'ERR_PICKER_CANCELLED') return null;
      throw error;
    }
  },

  async pickZip() {
    const { result } = await File.pickFileAsync({ mimeTypes: ZIP_TYPES });
    return result && { uri: result.uri, size: result.size };
  },

  async open({ uri }) {
    const copy = scratchFile('picked');
    await new File(uri).copy(copy);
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
        folder
          .list()
          .find((file) => file.name === name)
          ?.delete();
      }
      throw error;
    }
  },

  async clearScratch() {
    if (scratch().exists) scratch().delete();
  },
};
