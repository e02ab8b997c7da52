import { problem } from './problems';

/** Ten years of 20 trades each weekday are about 1.5 million values. */
export const VALUE_LIMITS = { file: 1e6, backup: 1e7 };

const [COMMA, BRACKET, BRACE] = [...',[{'].map((mark) => mark.charCodeAt(0));

/**
 * Size says little of the memory that JSON needs, since each `{},` becomes an object. So a backup's
 * files are counted as they are written, and before they are parsed.
 */
export function createValueCount() {
  let inBackup = 0;

  /** Gives the most values that the file can hold: each one follows one of the three marks. */
  return (json: Uint8Array): number => {
    let inFile = 0;
    for (let at = 0; at < json.length && inFile <= VALUE_LIMITS.file; at++) {
      const byte = json[at];
      if (byte === COMMA || byte === BRACKET || byte === BRACE) inFile++;
    }
    inBackup += inFile;
    if (inFile > VALUE_LIMITS.file || inBackup > VALUE_LIMITS.backup)
      throw problem('tooManyRecords');
    return inFile;
  };
}
