import './desk.css';

import { useEffect, useState } from 'react';

import type { PreviewPhone } from '../startPhone';
import { Panel } from './Panel';

export function Desk() {
  const [phone, setPhone] = useState<PreviewPhone>();
  const [scheme, setScheme] = useState('light');

  useEffect(() => {
    function adopt({ detail: started }: WindowEventMap['phone']) {
      const followScheme = () => setScheme(started.colorScheme());
      started.events.on('change', followScheme);
      followScheme();
      setPhone((window.phone = started));
    }
    addEventListener('phone', adopt);
    return () => removeEventListener('phone', adopt);
  }, []);

  return (
    <main className="desk" data-scheme={scheme}>
      <div className="handset">
        <iframe title="Simulated phone" src={location.href} />
      </div>
      <div className="desk-panel">{phone && <Panel phone={phone} />}</div>
    </main>
  );
}
