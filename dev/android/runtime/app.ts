import type { Script } from 'node:vm';

import { installModules } from '../modules/install';
import type { System } from '../system/system';
import { createEngine } from './engine';
import { createRenderer } from './renderer';
import { itemsOnScreen } from './screen';
import { createTimers } from './timers';

type CallableModule = Record<string, (...args: unknown[]) => void>;

/** Loads the bundle in a new process, which has no screens until `showActivity`. */
export function startApp(bundle: Script, system: System, report: (problem: unknown) => void) {
  const { phone } = system;
  phone.kill();
  phone.openApp();

  const engine = createEngine(phone.now);
  const timers = createTimers(phone, report);
  const renderer = createRenderer(engine, report);
  const callable = new Map<string, () => CallableModule>();

  Object.assign(engine.global, timers.globals, {
    nativeFabricUIManager: renderer.uiManager,
    RN$registerCallableModule: (name: string, load: () => CallableModule) =>
      callable.set(name, load),
  });
  installModules({ engine, timers, system, report });
  bundle.runInContext(engine.global, { displayErrors: false });

  function call(module: string, method: string, ...args: unknown[]) {
    const target = callable.get(module)?.();
    if (!target?.[method]) throw new Error(`The bundle did not register ${module}.${method}.`);
    target[method](...args.map(engine.copyIn));
  }

  return {
    advance: timers.advance,
    send: renderer.send,
    screen: () => itemsOnScreen(renderer.roots()),
    showActivity: () =>
      call('AppRegistry', 'runApplication', 'main', { rootTag: 1, initialProps: {}, fabric: true }),
    startHeadlessTask: (name: string, data: object) =>
      call('AppRegistry', 'startHeadlessTask', 1, name, data),
    emit: (event: string, payload = {}) => call('RCTDeviceEventEmitter', 'emit', event, payload),
  };
}

export type RunningBundle = ReturnType<typeof startApp>;
