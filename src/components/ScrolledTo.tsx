import { createContext, type PropsWithChildren, use, useEffect, useRef } from 'react';
import { View } from 'react-native';

/** Scrolls a form just far enough to show one of its parts. */
export const ScrollIntoView = createContext<((part: View) => Promise<void>) | null>(null);

/** Brings its children into sight each time that `cue` becomes another value that is not false. */
export function ScrolledTo({ cue, children }: PropsWithChildren<{ cue: unknown }>) {
  const scrollIntoView = use(ScrollIntoView);
  const part = useRef<View>(null);

  useEffect(() => {
    if (cue && part.current) void scrollIntoView?.(part.current);
  }, [cue, scrollIntoView]);

  return (
    <View ref={part} collapsable={false}>
      {children}
    </View>
  );
}
