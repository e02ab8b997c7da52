import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';

import { DAWNLATCH } from '../phone/apps';
import type { Phone } from '../phone/phone';
import { connectSystem } from './connectSystem';
import { checkFieldsFollowKeyboard } from './keyboardCheck';
import { testPhone, type TestPhoneOptions } from './testPhone';
import { usePhone } from './usePhone';

type Draw = (host: ReturnType<Phone['openApp']>) => ReactNode;

export interface RenderOptions extends TestPhoneOptions {
  /** Sets the scene without screens. The app then starts cold. */
  prepare?(phone: Phone): unknown;
}

// A query's result may start another query, or a short timer.
const SETTLING_ROUNDS = 4;

function AppWindow({ phone, draw }: { phone: Phone; draw: Draw }) {
  const app = usePhone(phone, phone.app);
  const display = usePhone(phone, () => (phone.showing(DAWNLATCH) ? 'flex' : 'none'));
  return (
    <View style={{ display }}>{app && <View key={app.process.id}>{draw(app.host)}</View>}</View>
  );
}

/** Lets the app finish whatever needs no time to pass. */
async function settle() {
  for (let round = 0; round < SETTLING_ROUNDS; round++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
  checkFieldsFollowKeyboard();
}

/** Fires each timer that falls due once, where Jest's own advance would fire every tick of a day. */
const jumpTimers = (milliseconds: number) =>
  (setTimeout as unknown as { clock: { jump(by: number): void } }).clock.jump(milliseconds);

/** Draws something as the app's process: a kill unmounts it, and the background hides it. */
export async function renderOnPhone(draw: Draw, { prepare, ...options }: RenderOptions = {}) {
  const phone = await testPhone(options);
  const { pressBack } = connectSystem(phone);
  await prepare?.(phone);
  phone.kill();
  phone.openApp();
  render(<AppWindow phone={phone} draw={draw} />);
  await settle();

  /** Does something to the phone, and lets the app answer. */
  async function onPhone<Result>(action: (phone: Phone) => Result | Promise<Result>) {
    const result = await act(async () => action(phone));
    await settle();
    return result as Result;
  }

  const open = (link?: string) => onPhone(() => phone.openApp(link));

  return {
    phone,
    user: userEvent.setup(),
    onPhone,
    settle,
    open,
    back() {
      // Android gives Back to an open Modal, and not to BackHandler.
      const modal = screen
        .UNSAFE_queryAllByType(Modal)
        .findLast(({ props }) => props.visible !== false);
      return onPhone(() =>
        modal && phone.showing(DAWNLATCH) ? modal.props.onRequestClose?.() : pressBack(),
      );
    },
    wait: (milliseconds: number) =>
      onPhone(() => {
        phone.wait(milliseconds);
        jumpTimers(milliseconds);
      }),
    async restart() {
      await onPhone(() => phone.kill());
      await open();
    },
    /** Opens another app and comes back. Gives the cover that it got, or null. */
    async tryApp(packageId: string) {
      await onPhone(() => phone.launch(packageId));
      const [cover = null] = phone.covers();
      await open();
      return cover;
    },
  };
}
