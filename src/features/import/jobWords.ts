import type { JobWords } from '@/features/backup/useJob';

const SHARED = { finishing: 'Saving your journal.', reassurance: 'Your journal is as it was.' };

export const READING: JobWords = {
  ...SHARED,
  working: 'Reading the file',
  cancelled: 'Import cancelled',
  failed: 'Nothing was imported',
  ifFailed: 'The file could not be read.',
};

export const IMPORTING: JobWords = {
  ...READING,
  working: 'Importing',
  ifFailed: 'The trades could not be saved.',
};

export const UNDOING: JobWords = {
  ...SHARED,
  working: 'Undoing the import',
  cancelled: 'Undo cancelled',
  failed: 'Nothing was undone',
  ifFailed: 'The change could not be saved.',
};
