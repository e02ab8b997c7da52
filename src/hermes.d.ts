// Hermes has this one of ES2023's array methods. TypeScript's library would bring `toSorted` too.
interface ReadonlyArray<T> {
  findLast(predicate: (value: T, index: number) => unknown): T | undefined;
}

interface Array<T> {
  findLast(predicate: (value: T, index: number) => unknown): T | undefined;
}
