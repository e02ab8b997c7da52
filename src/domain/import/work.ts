/**
 * A long job in short pieces. It yields how much is done, from 0 to 1, so that its caller can let
 * the screen draw between pieces, or cancel by asking for no more.
 */
export type Work<Result> = Generator<number, Result, void>;

const ITEMS_A_PIECE = 25;

/** Runs a job as the part of a larger one between two shares. */
export function* between<Result>(from: number, to: number, work: Work<Result>): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

/** Visits items until one gives something. */
export function* findIn<Item, Found>(
  items: readonly Item[],
  visit: (item: Item) => Found | null,
): Work<Found | null> {
  let visited = 0;
  for (const item of items) {
    const found = visit(item);
    if (found !== null) return found;
    if (++visited % ITEMS_A_PIECE === 0) yield visited / items.length;
  }
  return null;
}

export const eachOf = <Item>(items: readonly Item[], visit: (item: Item) => void): Work<null> =>
  findIn<Item, never>(items, (item) => {
    visit(item);
    return null;
  });

const SORTED_AT_ONCE = 2000;

/** A stable merge sort, since one call of `sort` on a large file would hold up the screen. */
export function* sortedBy<Item>(items: Item[], rank: (item: Item) => number): Work<Item[]> {
  if (items.length <= SORTED_AT_ONCE) {
    yield 0;
    return [...items].sort((a, b) => rank(a) - rank(b));
  }
  const half = Math.floor(items.length / 2);
  const left = yield* between(0, 0.4, sortedBy(items.slice(0, half), rank));
  const right = yield* between(0.4, 0.8, sortedBy(items.slice(half), rank));
  const merged: Item[] = [];
  let taken = 0;
  const merging = eachOf(left, (item) => {
    for (let next = right[taken]; next && rank(next) < rank(item); next = right[++taken]) {
      merged.push(next);
    }
    merged.push(item);
  });
  yield* between(0.8, 1, merging);
  return merged.concat(right.slice(taken));
}

/** For a job that is known to be small. */
export function atOnce<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
