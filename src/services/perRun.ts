import type { Runner } from './runner';

/** State that is made when first asked for, and lasts for one run of the app. */
export function perRun<State extends object>(create: () => State): (runner: Runner) => State {
  const states = new WeakMap<Runner, State>();
  return (runner) => {
    const state = states.get(runner) ?? create();
    states.set(runner, state);
    return state;
  };
}
