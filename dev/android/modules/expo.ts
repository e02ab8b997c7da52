import { randomUUID } from 'node:crypto';

import type { ModuleContext } from './context';
import { expoFileSystem } from './expoFileSystem';
import { inert } from './inert';

/** Every class that Expo's JavaScript extends. None of them ever has an event to send. */
class SilentEmitter {
  addListener() {
    return { remove: () => undefined };
  }
}

function localization({ engine, system }: ModuleContext) {
  const { region } = system.running().host.device.clock;
  return inert({
    getLocales: () =>
      engine.copyIn([
        {
          languageTag: system.phone.locale,
          decimalSeparator: region().decimalMark,
          digitGroupingSeparator: region().groupMark,
        },
      ]),
    getCalendars: () =>
      engine.copyIn([{ timeZone: region().zone, uses24hourClock: region().uses24Hour }]),
  });
}

/** The object that expo-modules-core installs before the bundle runs. */
export const expoGlobal = (context: ModuleContext) => ({
  EventEmitter: SilentEmitter,
  NativeModule: SilentEmitter,
  SharedObject: SilentEmitter,
  SharedRef: SilentEmitter,
  uuidv4: randomUUID,
  getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  modules: {
    FileSystem: expoFileSystem(context),
    ExpoLocalization: localization(context),
    ExpoHaptics: inert({}, () => context.engine.promise(() => undefined)),
    ExpoImage: inert({ Image: SilentEmitter }),
    ExpoAsset: inert(),
    ExpoFontLoader: inert({ getLoadedFonts: () => [] }),
    ExpoFetchModule: { NativeRequest: SilentEmitter, NativeResponse: SilentEmitter },
    ExponentConstants: { executionEnvironment: 'bare' },
  },
});
