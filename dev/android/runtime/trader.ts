import type { Script } from 'node:vm';

import type { System } from '../system/system';
import { type RunningBundle, startApp } from './app';
import { DISPLAY, everyView } from './renderer';
import { describeScreen, isNamed, type Name } from './screen';

/** After each thing that the trader does. It outlasts whatever the app puts off for a while. */
const PAUSE_MS = 2000;
const NOTIFEE_TASK = 'app.notifee.notification-event';
const DELIVERED = 3;

const quoted = (name: Name) => (typeof name === 'string' ? `“${name}”` : String(name));

/** What a journey is written in: the things that a trader does and sees. */
export function createTrader(bundle: Script, system: System, report: (problem: unknown) => void) {
  const { phone, picker } = system;
  let app: RunningBundle | undefined;
  let edits = 0;

  const screen = () => app?.screen() ?? [];

  async function act(action: (running: RunningBundle) => void) {
    if (!app) throw new Error('The app has not been started.');
    action(app);
    await app.advance(PAUSE_MS);
  }

  function find(role: string, name: Name) {
    const item = screen().find((each) => each.role === role && isNamed(each, name));
    if (!item) throw new Error(`No ${role} is named ${quoted(name)}.`);
    if (item.isDisabled) throw new Error(`The ${role} ${quoted(name)} is disabled.`);
    return item.view;
  }

  const shows = (name: Name) => screen().some((item) => isNamed(item, name));
  const tellState = (state: string) =>
    act(({ emit }) => emit('appStateDidChange', { app_state: state }));

  /** Leaves the app running in the background, does something on the phone, and comes back. */
  async function whileAway<T>(action: () => T) {
    await tellState('background');
    const result = action();
    phone.openApp();
    await tellState('active');
    return result;
  }

  return {
    ...system,
    describeScreen: () => describeScreen(screen()),
    whileAway,

    /** A cold start. */
    start() {
      app = startApp(bundle, system, report);
      return act(({ showActivity }) => showActivity());
    },
    /** Leaves the app in front, untouched. */
    idle: (milliseconds: number) => app?.advance(milliseconds),
    see(name: Name) {
      if (!shows(name)) throw new Error(`${quoted(name)} is not on screen.`);
    },
    namesOf: (role: string) => screen().flatMap((item) => (item.role === role ? item.name : [])),
    press: (name: Name, role = 'button') => act(({ send }) => send(find(role, name), 'topClick')),
    type: (name: Name, text: string) =>
      act(({ send }) => send(find('textbox', name), 'topChange', { text, eventCount: ++edits })),
    pressBack: () => act(({ emit }) => emit('hardwareBackPress')),
    chooseFolder: () => act(picker.chooseFolder),
    chooseFile: (name: string, bytes?: Uint8Array) => act(() => picker.chooseFile(name, bytes)),

    /** Scrolls a list until it grows no longer, and gives how many times it grew. */
    async scrollToEnd() {
      const list = () => find('scroller', '');
      const measure = () =>
        Math.max(...everyView([list()]).map(({ props }) => Number(props.height) || 0));
      for (let growths = 0; ; growths++) {
        const height = measure();
        const scroll = {
          contentOffset: { x: 0, y: Math.max(0, height - DISPLAY.height) },
          contentSize: { ...DISPLAY, height },
          layoutMeasurement: DISPLAY,
        };
        await act(({ send }) => send(list(), 'topScroll', scroll));
        if (measure() <= height) return growths;
      }
    },

    /** Opens another app, and says whether the blocker covered it. */
    isCovered: (packageId: string) =>
      whileAway(() => {
        phone.launch(packageId);
        return phone.covers().some((cover) => cover.packageId === packageId);
      }),

    /** Closes the app. The notification then starts the bundle with no screens, as notifee does. */
    waitForNotification() {
      phone.kill();
      const notification = system.notifications.fireNext();
      app = startApp(bundle, system, report);
      phone.goHome();
      const event = { type: DELIVERED, detail: { notification } };
      return act(({ startHeadlessTask }) => startHeadlessTask(NOTIFEE_TASK, event));
    },
  };
}

export type Trader = ReturnType<typeof createTrader>;
