import moment from 'moment-timezone';
import { useState } from 'react';

import type { Phone } from '../../../test/phone/phone';
import { usePhone } from '../../../test/support/usePhone';
import { localTime } from '../phoneTime';
import { Control, Group } from './controls';

const HOUR = 3_600_000;
const zoneOptions = moment.tz.names().map((zone) => <option key={zone}>{zone}</option>);

/** The phone knows of resets only what the app has told its blocker. */
function nextReset(phone: Phone) {
  const snapshot = phone.service.lastPublished();
  const resets = snapshot ? [snapshot.validUntil, ...snapshot.resets] : [];
  return resets.find((reset) => reset > phone.now());
}

export function TimeControls({ phone }: { phone: Phone }) {
  const reset = usePhone(phone, () => nextReset(phone));
  const zone = usePhone(phone, phone.zone);
  const shown = usePhone(phone, () => localTime(phone).format(moment.HTML5_FMT.DATETIME_LOCAL));
  const [typed, setTyped] = useState<string>();

  return (
    <>
      <Group title="Let time pass">
        <Control icon="timer-sand" onClick={() => phone.wait(HOUR)}>
          One hour
        </Control>
        <Control
          icon="weather-sunset-up"
          disabled={!reset}
          onClick={() => reset && phone.wait(Math.max(0, reset - phone.now()))}
        >
          To the next reset
        </Control>
      </Group>
      <Group title="Date and time settings">
        <form
          onSubmit={(event) => {
            event.preventDefault();
            phone.setClock(moment.tz(typed, zone).valueOf());
            setTyped(undefined);
          }}
        >
          <input
            type="datetime-local"
            aria-label="Phone clock"
            required
            max="9999-12-31T23:59"
            value={typed ?? shown}
            onChange={(event) => setTyped(event.target.value)}
          />
          <Control icon="clock-edit-outline" disabled={!typed}>
            Set clock
          </Control>
        </form>
        <select
          aria-label="Phone time zone"
          value={zone}
          onChange={(event) => phone.setZone(event.target.value)}
        >
          {zoneOptions}
        </select>
      </Group>
    </>
  );
}
