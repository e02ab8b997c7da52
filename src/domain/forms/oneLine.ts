import { z } from 'zod';

/** Pasted line breaks and runs of spaces become single spaces. */
export const oneLine = z.string().overwrite((text) => text.replace(/\s+/g, ' ').trim());
