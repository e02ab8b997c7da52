import { Refusal } from '../refusal';
import { BACKUP_LIMITS } from './format';

const SHOWN_PATH_LENGTH = 60;

const PROBLEMS = {
  notOurs: 'This file is not a Dawnlatch backup. Choose the zip file that Dawnlatch saved.',
  cutShort: 'This file is cut short, or its end is damaged. Copy or download it again.',
  newer: 'This backup comes from a newer version of Dawnlatch. Update the app, then try again.',
  several: 'This zip holds more than one backup. Choose a zip with only one.',
  nested: 'This zip holds another zip. Unpack it, then choose the backup inside.',
  encrypted: 'This zip has a password. Unpack it and zip it again without one.',
  unknownMethod:
    'This zip is compressed in a way that Dawnlatch cannot read. Zip it again with the standard settings.',
  tooLarge: `This is larger than a backup can be. The limit is ${BACKUP_LIMITS.bytes / 1e9} GB.`,
  tooMany: `This has more files than a backup can hold. The limit is ${BACKUP_LIMITS.entries / 1000},000.`,
  tooManyRecords: 'This has more records than a backup can hold.',
  recordsTooLarge: `One file of records is larger than a backup allows. The limit is ${BACKUP_LIMITS.jsonBytes / 1e6} MB.`,
};

export const problem = (kind: keyof typeof PROBLEMS) => new Refusal(PROBLEMS[kind]);

export const damaged = (cause: string) => new Refusal(`This backup is damaged: ${cause}.`);

export const notValid = (path: string, field?: string) =>
  damaged(`${path} has a record that is not valid${field ? ` (${field})` : ''}`);

export const outsideFolder = (path: string) =>
  new Refusal(
    `This file names a path outside its own folder (${path.slice(0, SHOWN_PATH_LENGTH)}), which no Dawnlatch backup does.`,
  );

export function refusePastLimits({ bytes = 0, entries = 0, jsonBytes = 0 }): void {
  if (bytes > BACKUP_LIMITS.bytes) throw problem('tooLarge');
  if (entries > BACKUP_LIMITS.entries) throw problem('tooMany');
  if (jsonBytes > BACKUP_LIMITS.jsonBytes) throw problem('recordsTooLarge');
}
