import type { JobWords } from './useJob';

const SAVING = {
  finishing: 'Copying the file to your folder.',
  ifFailed: 'The file could not be written to that folder.',
};

export const BACKING_UP: JobWords = {
  ...SAVING,
  working: 'Backing up',
  cancelled: 'Backup cancelled',
  failed: 'No backup was saved',
};

export const EXPORTING: JobWords = {
  ...SAVING,
  working: 'Exporting',
  cancelled: 'Export cancelled',
  failed: 'Nothing was exported',
};

export const SAVING_ASIDE: JobWords = {
  ...SAVING,
  working: 'Saving the files',
  cancelled: 'Saving cancelled',
  failed: 'The files were not saved',
};

export const RESTORING: JobWords = {
  working: 'Reading the backup',
  finishing: 'Putting your journal in place.',
  cancelled: 'Restore cancelled',
  failed: 'Nothing was restored',
  ifFailed: 'The backup could not be read or unpacked, which takes free storage of twice its size.',
  reassurance: 'Everything on this phone is as it was.',
};

export const RECOVERING: JobWords = { ...RESTORING, reassurance: 'Nothing has been deleted.' };
