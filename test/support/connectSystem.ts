import { Appearance, AppState, BackHandler, Linking, NativeModules } from 'react-native';

import { DAWNLATCH } from '../phone/apps';
import type { ColorScheme, Phone } from '../phone/phone';
import { sqliteModule } from '../phone/sqliteModule';

type Listener = (value?: unknown) => unknown;

const replace = (api: object, members: object) =>
  Object.defineProperties(api, Object.getOwnPropertyDescriptors(members));

/** Puts the simulated phone behind React Native's system APIs, under Jest and in the browser. */
export function connectSystem(phone: Phone) {
  const subscriptions = new Set<{ topic: string; listener: Listener; owner: unknown }>();
  const listenersOf = (wanted: string) =>
    [...subscriptions]
      .filter(({ topic, owner }) => topic === wanted && owner === phone.app())
      .map(({ listener }) => listener);
  const tell = (topic: string, value: unknown) => listenersOf(topic).forEach((hear) => hear(value));

  function listen(topic: string, listener: Listener) {
    const subscription = { topic, listener, owner: phone.app() };
    subscriptions.add(subscription);
    return { remove: () => void subscriptions.delete(subscription) };
  }

  let forced: { scheme: ColorScheme; owner: unknown } | undefined;
  const colorScheme = () =>
    forced && forced.owner === phone.app() ? forced.scheme : phone.colorScheme();
  const appState = () => (phone.showing(DAWNLATCH) ? 'active' : 'background');
  let told = { appState: appState(), colorScheme: colorScheme() };

  function tellChanges() {
    const before = told;
    told = { appState: appState(), colorScheme: colorScheme() };
    if (told.appState !== before.appState) tell('change', told.appState);
    if (told.colorScheme !== before.colorScheme) tell('scheme', { colorScheme: told.colorScheme });
  }

  phone.events.on('change', tellChanges);
  phone.events.on('link', (url) => tell('url', { url }));

  NativeModules.SQLite = sqliteModule;
  replace(AppState, {
    addEventListener: listen,
    get currentState() {
      return appState();
    },
  });
  replace(BackHandler, { addEventListener: listen, exitApp: phone.goHome });
  replace(Linking, {
    addEventListener: listen,
    getInitialURL: async () => phone.app()?.link ?? null,
    openSettings: async () => phone.openSettings('appInfo'),
  });
  replace(Appearance, {
    getColorScheme: colorScheme,
    addChangeListener: (listener: Listener) => listen('scheme', listener),
    setColorScheme(scheme: string | null) {
      forced = scheme === 'light' || scheme === 'dark' ? { scheme, owner: phone.app() } : undefined;
      tellChanges();
    },
  });

  return {
    /** The system's Back: the app's newest handler is asked first. */
    pressBack() {
      const handlers = phone.showing(DAWNLATCH) ? listenersOf('hardwareBackPress').reverse() : [];
      if (!handlers.some((handle) => handle())) phone.leave();
    },
  };
}
