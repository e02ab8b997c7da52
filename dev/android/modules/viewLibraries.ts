import { DISPLAY } from '../runtime/renderer';
import type { ModuleContext } from './context';
import { inert } from './inert';

const frame = { x: 0, y: 0, ...DISPLAY };
const insets = { top: 24, right: 0, bottom: 24, left: 0 };

/** Screens, gestures and animation. No worklet runs, so a shared value stays as it began. */
export function viewLibraryModules({ engine }: ModuleContext) {
  const installing = (globals: object) =>
    inert({ installTurboModule: () => Boolean(Object.assign(engine.global, globals)) });

  return {
    RNSModule: inert(),
    RNCSafeAreaContext: inert({ initialWindowMetrics: engine.copyIn({ frame, insets }) }),
    RNGestureHandlerModule: inert({ install: () => true }),
    KeyboardController: inert({
      keyboardBorderRadius: 0,
      ...engine.promising({ viewPositionInWindow: () => frame }),
    }),
    WorkletsModule: installing({
      __workletsModuleProxy: inert(
        {
          getStaticFeatureFlag: () => false,
          synchronizableGetBlocking: () => false,
          runOnUISync: () => undefined,
        },
        () => engine.copyIn({}),
      ),
    }),
    ReanimatedModule: installing({
      __reanimatedModuleProxy: inert({
        getStaticFeatureFlag: (name: string) => name === 'USE_SYNCHRONIZABLE_FOR_MUTABLES',
        getSettledUpdates: () => [],
      }),
    }),
  };
}
