import { type PropsWithChildren, useDeferredValue } from 'react';

/** For the end of a long screen: it is drawn after the first frame, which then comes sooner. */
export function BelowTheFold({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) && children;
}
