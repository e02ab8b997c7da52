import { Session } from 'node:inspector';

/** The name that the bundle has in a stack trace. */
export const BUNDLE_NAME = 'index.android.bundle';

const BUG = /^\w+Error: .*(is not (a function|a constructor|defined|iterable)|Cannot \w+ propert)/;
// Errors are provoked on purpose beneath these: by libraries that try for a feature as they load,
// and by React as it builds a component stack. One that is not caught fails the step anyway.
const PROBES = ['loadModuleImplementation', 'DetermineComponentFrameRoot'];

/**
 * Reports the errors that React Native would not: a promise rejected unheard, and a bug that some
 * `catch` swallows, such as a call to a missing built-in. Gives the function that stops watching.
 */
export function watchHiddenErrors(report: (error: unknown) => void) {
  const session = new Session();
  session.connect();
  session.on('Debugger.paused', ({ params: { data, callFrames } }) => {
    const { description = '' } = (data ?? {}) as { description?: string };
    const isProbe = callFrames.some(({ functionName }) => PROBES.includes(functionName));
    if (BUG.test(description) && description.includes(BUNDLE_NAME) && !isProbe) {
      report(description);
    }
    session.post('Debugger.resume');
  });
  session.post('Debugger.enable');
  session.post('Debugger.setPauseOnExceptions', { state: 'all' });
  process.on('unhandledRejection', report);

  return () => {
    process.off('unhandledRejection', report);
    session.disconnect();
  };
}
