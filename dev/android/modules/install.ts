import { asyncStorage, blocker, imagePicker, sqlite } from './appModules';
import type { ModuleContext } from './context';
import { expoGlobal } from './expo';
import { notifee } from './notifee';
import { reactNativeGlobals, reactNativeModules } from './reactNative';
import { reactNativeFs } from './reactNativeFs';
import { viewLibraryModules } from './viewLibraries';

/** A module that is not listed here is missing, and the bundle fails if it insists on it. */
export function installModules(context: ModuleContext) {
  Object.assign(context.engine.global, reactNativeGlobals, {
    expo: expoGlobal(context),
    nativeModuleProxy: {
      ...reactNativeModules(context),
      ...viewLibraryModules(context),
      Blocker: blocker(context),
      SQLite: sqlite(context),
      RNCAsyncStorage: asyncStorage(context),
      RNFSManager: reactNativeFs(context),
      ImagePicker: imagePicker(context),
      NotifeeApiModule: notifee(context),
    },
  });
}
