import { z } from 'zod';

// docs/backup.md describes this format. A change that an older app would misread needs a new version.
export const FORMAT = 'dawnlatch-backup';
export const FORMAT_VERSION = 2;

export const MANIFEST_PATH = 'manifest.json';
export const SETTINGS_PATH = 'settings.json';
export const SCREENSHOT_FOLDER = 'screenshots/';
export const journalPath = (part: number) => `journal/${String(part).padStart(5, '0')}.json`;

/** Writing and reading hold to the same limits. */
export const BACKUP_LIMITS = {
  bytes: 256e9,
  entries: 250_000,
  /** For one JSON file, which is read whole. */
  jsonBytes: 16e6,
};

const count = z.int().nonnegative();

/** All that a manifest of any version is sure to have. */
export const stampSchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() });

export const manifestSchema = stampSchema.extend({
  createdAt: z.int(),
  journalParts: count,
  days: count,
  trades: count,
  screenshots: count,
  /** Recorded, but with no file on the phone when the backup was made. */
  missingScreenshots: count,
});

export type Manifest = z.infer<typeof manifestSchema>;
