import { Damage } from '@/domain/damage';
import { causeOf } from '@/domain/failure';

const CORRUPT = /disk image is malformed|malformed database schema|not a database|malformed JSON/;

/** Leaves any other error as it is. SQLite can hand over a spoilt text, which then is not JSON. */
export const asDamage = (error: unknown): unknown =>
  error instanceof SyntaxError || CORRUPT.test(causeOf(error)) ? new Damage(causeOf(error)) : error;
