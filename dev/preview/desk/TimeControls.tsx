import moment from 'moment-timezone';
import { useState } from 'react';

import type { ResetSetting } from '@/domain/model';
import { dateAt, endOfDate, resetOf } from '@/domain/time/reset';

import type { Phone } from '../../../test/phone/phone';
import { usePhone } from '../../../test/support/usePhone';
import { localTime } from '../phoneTime';
import { Control, Group } from './controls';

const HOUR = 3_600_000;
const zoneOptions = moment.tz.names().map((zone) => <option key={zone}>{zone}</option>);

function waitForReset(phone: Phone) {
  const [setting] = phone.database.query('SELECT resetTime, resetZone FROM profile');
  const reset = resetOf(setting as unknown as ResetSetting, phone.zone());
  const now = phone.now();
  phone.wait(endOfDate(dateAt(now, reset), reset) - now);
}

export function TimeControls({ phone }: { phone: Phone }) {
  const isSetUp = usePhone(phone, () => !!phone.service.lastPublished()?.periods.length);
  const zone = usePhone(phone, phone.zone);
  const shown = usePhone(phone, () => localTime(phone).format(moment.HTML5_FMT.DATETIME_LOCAL));
  const [typed, setTyped] = useState<string>();

  return (
    <>
      <Group title="Let time pass">
        <Control icon="timer-sand" onClick={() => phone.wait(HOUR)}>
          One hour
        </Control>
        <Control icon="weather-sunset-up" disabled={!isSetUp} onClick={() => waitForReset(phone)}>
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
