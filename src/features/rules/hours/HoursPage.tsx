import { useState } from 'react';

import { Screen } from '@/components/Screen';
import { useSystemBack } from '@/components/useSystemBack';
import { AlertAccessWarning } from '@/features/reminders/AlertAccess';
import { ZonePicker } from '@/features/reset-time/ZonePicker';

import type { PageProps } from '../page';
import { HoursBar } from './HoursBar';
import { TradingDays } from './TradingDays';
import { WindowList } from './WindowList';

export function HoursPage({ fields, above, beneath, ...screen }: PageProps) {
  const { hours, days } = fields.typed;
  const [isPickingZone, setPickingZone] = useState(false);
  const warning = (hours ?? days) && <AlertAccessWarning />;
  // If it came up above the controls, it would move them from under the finger.
  const [warnsFirst] = useState(!!warning);
  const closePicker = () => setPickingZone(false);
  useSystemBack(isPickingZone ? closePicker : null);

  if (hours && isPickingZone) {
    return (
      <ZonePicker
        value={hours.zone}
        onBack={closePicker}
        onChoose={(zone) => {
          fields.set('hours', { ...hours, zone });
          closePicker();
        }}
      />
    );
  }

  return (
    <Screen {...screen}>
      {above}
      {warnsFirst && warning}
      <HoursBar hours={hours} />
      <WindowList fields={fields} onPickZone={() => setPickingZone(true)} />
      <TradingDays fields={fields} />
      {beneath}
      {!warnsFirst && warning}
    </Screen>
  );
}
