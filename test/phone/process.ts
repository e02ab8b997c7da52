import type { Call, Faults, Injected } from './faults';

interface System {
  faults: Faults;
  kill(): void;
  /** A call did its work, so something on the phone may have changed. */
  changed(): void;
}

const never = () => new Promise<never>(() => undefined);

let lastId = 0;

/** One life of the app. Once it ends, its calls change nothing and never answer. */
export function createProcess({ faults, kill, changed }: System) {
  let alive = true;
  const cleanUps: (() => void)[] = [];
  const modules = new Map<string, Record<string, Method>>();

  const whileAlive = <T>(run: () => Promise<T>): Promise<T> =>
    alive ? run().finally(() => (alive ? undefined : never())) : never();

  async function suffer({ fault, struck }: Injected, call: Call) {
    struck(call);
    if (fault.effect === 'fail') throw new Error(`Simulated failure of ${call.name}`);
    if (fault.effect === 'kill') kill();
    await whileAlive(faults.hang);
  }

  /** Every request to the system goes through here, so that a test can record or break it. */
  const call = <T>(kind: string, name: string, work: () => T | Promise<T>): Promise<T> =>
    whileAlive(async () => {
      const due = faults.meet({ kind, name });
      if (due && due.fault.when !== 'after') await suffer(due, { kind, name });
      const result = await work();
      changed();
      if (alive && due?.fault.when === 'after') await suffer(due, { kind, name });
      return result;
    });

  return {
    id: ++lastId,
    call,
    alive: () => alive,
    /** Turns plain functions into a native module: each becomes a `call` of this kind. */
    module<M extends Methods<M>>(kind: string, methods: M) {
      const made = wrapEach(methods, (name, run) => call(kind, name, run));
      modules.set(kind, made);
      return made;
    },
    /** The latest module of each kind, for the release bundle, which brings its own src/device. */
    modules,
    /** Silences real code that has timeouts of its own, which would outlive the process. */
    confine: <M extends Methods<M>>(methods: M) =>
      wrapEach(methods, (_name, run) => whileAlive(async () => run())),
    onEnd: (cleanUp: () => void) => void cleanUps.push(cleanUp),
    end() {
      alive = false;
      for (const cleanUp of cleanUps.splice(0)) cleanUp();
    },
  };
}

export type AppProcess = ReturnType<typeof createProcess>;

type Method = (...args: never[]) => unknown;
type Methods<M> = Record<keyof M, Method>;
type Promised<M extends Methods<M>> = {
  [Name in keyof M]: (...args: Parameters<M[Name]>) => Promise<Awaited<ReturnType<M[Name]>>>;
};

const wrapEach = <M extends Methods<M>>(
  methods: M,
  around: (name: string, run: () => unknown) => Promise<unknown>,
) =>
  Object.fromEntries(
    Object.entries<Method>(methods).map(([name, method]) => [
      name,
      (...args: never[]) => around(name, () => method(...args)),
    ]),
  ) as unknown as Promised<M>;
