import type { Phone } from '../../../test/phone/phone';
import { usePhone } from '../../../test/support/usePhone';
import { Glyph } from '../Glyph';
import { localTime, timeFormat } from '../phoneTime';

export function StatusBar({ phone, onDark }: { phone: Phone; onDark: boolean }) {
  const time = usePhone(phone, () => localTime(phone).format(timeFormat(phone)));
  // The stylesheet draws the time, so a test that looks for a time finds only the app's.
  return (
    <div className="simulated bar status-bar" data-time={time} data-on-dark={onDark} aria-hidden>
      <Glyph name="signal-cellular-3" size={14} />
      <Glyph name="battery-80" size={15} />
    </div>
  );
}
