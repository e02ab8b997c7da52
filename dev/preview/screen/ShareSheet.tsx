import './notifications.css';

import type { Phone } from '../../../test/phone/phone';
import { usePhone } from '../../../test/support/usePhone';
import { Glyph } from '../Glyph';

export function ShareSheet({ phone }: { phone: Phone }) {
  const { sharing, closeShareSheet } = phone.system;
  const text = usePhone(phone, sharing);
  if (text === null) return null;

  return (
    <div className="simulated notification-scrim">
      <section className="notification-prompt" role="dialog" aria-label="Share">
        <Glyph name="share-variant-outline" size={28} />
        <p>Sharing text</p>
        <button onClick={() => void navigator.clipboard.writeText(text).finally(closeShareSheet)}>
          Copy
        </button>
        <button onClick={closeShareSheet}>Cancel</button>
      </section>
    </div>
  );
}
