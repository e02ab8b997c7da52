import { Damage } from '@/domain/damage';
import { causeOf } from '@/domain/failure';

import type { Repository } from '../repository';

const CORRUPT = /disk image is malformed|malformed database schema|not a database|malformed JSON/;

/** Leaves any other error as it is. SQLite can hand over a spoilt text, which then is not JSON. */
export const asDamage = (error: unknown): unknown =>
  error instanceof SyntaxError || CORRUPT.test(causeOf(error)) ? new Damage(causeOf(error)) : error;

type Method = (...args: never[]) => Promise<unknown>;

/** Hands every method's failure to `rethrow`. */
export function watchFailures(
  repository: Repository,
  rethrow: (error: unknown) => never,
): Repository {
  const watched = Object.entries<Method>({ ...repository }).map(([name, method]) => [
    name,
    (...args: never[]) => method(...args).catch(rethrow),
  ]);
  return Object.fromEntries(watched) as Repository;
}
