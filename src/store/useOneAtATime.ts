import { useRef } from 'react';

/**
 * The guard against a second tap: while one piece of work is running, another is dropped and gives
 * null. With `once`, so is any after the first that succeeds.
 */
export function useOneAtATime(once = false) {
  const isTaken = useRef(false);

  return async <Result>(work: () => Promise<Result>): Promise<Result | null> => {
    if (isTaken.current) return null;
    isTaken.current = true;
    const result = await work().catch((error: unknown) => {
      isTaken.current = false;
      throw error;
    });
    isTaken.current = once;
    return result;
  };
}
