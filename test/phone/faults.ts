/** One request from the app's process to the system. */
export interface Call {
  /** `read` and `write` are the database's, and `bridge` the blocker's. Each part names its own. */
  kind: string;
  /** The method, or a database call's first statement. A batch is two writes: it, then COMMIT. */
  name: string;
}

export interface Fault {
  effect: 'fail' | 'hang' | 'kill';
  /** Whether the call has done its work by then. The default is `before`. */
  when?: 'before' | 'after';
  /** Which calls count. Without these, all do. */
  kind?: string;
  name?: string | RegExp;
  /** Strikes the nth call that counts, from 1, starting when the fault is injected. */
  nth?: number;
  /** How many calls in a row it strikes: 1 unless given, or Infinity until `clear`. */
  times?: number;
}

export interface Injected {
  fault: Fault;
  seen: number;
  struck(call: Call): void;
}

const counts = ({ kind, name }: Fault, call: Call) =>
  (kind === undefined || kind === call.kind) &&
  (name === undefined || (typeof name === 'string' ? name === call.name : name.test(call.name)));

export function createFaults() {
  let waiting: Injected[] = [];
  let recorded: Call[] | undefined;
  const hung: (() => void)[] = [];

  return {
    /** Starts a new record. The array grows with each call from now on. */
    record: (): Call[] => (recorded = []),
    /** Resolves when it first strikes, which lets a test stop waiting for a command that hangs. */
    inject: (fault: Fault) =>
      new Promise<Call>((struck) => waiting.push({ fault, seen: 0, struck })),
    clear() {
      waiting = [];
    },
    /** Lets every hung call go on, late. */
    release: () => hung.splice(0).forEach((resume) => resume()),

    hang: () => new Promise<void>((resume) => hung.push(resume)),
    /** The fault that this call is to suffer, if any. */
    meet(call: Call) {
      recorded?.push(call);
      const counted = waiting.filter(({ fault }) => counts(fault, call));
      for (const entry of counted) entry.seen++;
      return counted.find(
        ({ fault: { nth = 1, times = 1 }, seen }) => seen >= nth && seen < nth + times,
      );
    },
  };
}

export type Faults = ReturnType<typeof createFaults>;
