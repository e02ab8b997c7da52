type Method = (...args: never[]) => Promise<unknown>;

/** Hands every method's failure to `rethrow`. */
export function watchFailures<T extends Record<keyof T, Method>>(
  methods: T,
  rethrow: (error: unknown) => never,
): T {
  const watched = Object.entries<Method>(methods).map(([name, method]) => [
    name,
    (...args: never[]) => method(...args).catch(rethrow),
  ]);
  return Object.fromEntries(watched) as T;
}
