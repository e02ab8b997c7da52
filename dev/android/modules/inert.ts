const NOT_METHODS = ['then', '$$typeof', '__esModule'];

/** A native object with these members, on which any other method only gives what `answer` does. */
export const inert = (members: object = {}, answer: () => unknown = () => undefined) =>
  new Proxy(
    { getConstants: () => members, ...members },
    {
      get(target, key) {
        if (key in target || typeof key === 'symbol') return Reflect.get(target, key);
        return NOT_METHODS.includes(key) ? undefined : answer;
      },
    },
  );
