import { sqliteModule } from '../../phone/sqliteModule';

/** All of React Native that the code beneath the screens reaches. */
export const NativeModules = { SQLite: sqliteModule };
