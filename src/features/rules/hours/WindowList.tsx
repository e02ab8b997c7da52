import { useState } from 'react';

import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import type { TradingWindow } from '@/domain/forms/windowForm';
import { describeWindow, MOST_WINDOWS } from '@/domain/lock/timeRuleTable';
import { zoneCity } from '@/domain/time/zoneNames';
import { useLocalTime } from '@/store/useClock';

import { type LimitFields, waitOf } from '../limitFields';
import { WindowDialog } from './WindowDialog';
import { windowNote } from './windowNote';

/** What the first, second and third window start out as. */
const OFFERED: TradingWindow[] = [
  ['09:30', '11:30'],
  ['14:00', '16:00'],
  ['19:00', '21:00'],
];

interface Props {
  fields: LimitFields;
  onPickZone: () => void;
}

/** Trading hours are on while there is a window. */
export function WindowList({ fields, onPickZone }: Props) {
  const localTime = useLocalTime();
  const { windows, zone } = fields.typed.hours ?? { windows: [], zone: null };
  /** The index of the window in the dialog; one past the last is a new window. */
  const [opened, setOpened] = useState(-1);
  const edited = windows[opened];
  const inDialog = edited ?? OFFERED[opened];
  const others = windows.filter((window) => window !== edited);

  function finish(next: TradingWindow[]) {
    fields.set('hours', next.length > 0 ? { windows: [...next].sort(), zone } : null);
    setOpened(-1);
  }

  return (
    <Section label="Hours">
      <Field error={fields.errorOf('hours')} hint={waitOf('hours', fields, localTime.region)}>
        <RowGroup>
          {windows.map((window, index) => (
            <Row
              key={index}
              icon="clock-outline"
              title={describeWindow(window, localTime.region)}
              subtitle={windowNote(window, zone, localTime)}
              onPress={() => setOpened(index)}
            />
          ))}
          {windows.length < MOST_WINDOWS && (
            <Row
              title="Add a window"
              titleColor="brand"
              subtitle={windows.length ? undefined : 'Outside it, your apps are paused'}
              leading={<Icon name="plus" color="brand" size={20} />}
              chevron={false}
              onPress={() => setOpened(windows.length)}
            />
          )}
          {windows.length > 0 && (
            <Row
              icon="earth"
              title="Time zone"
              subtitle={zone ? zoneCity(zone) : 'Local time'}
              onPress={onPickZone}
            />
          )}
        </RowGroup>
      </Field>
      {inDialog && (
        <WindowDialog
          window={inDialog}
          others={others}
          zone={zone}
          onDone={(window) => finish([...others, window])}
          onRemove={edited && (() => finish(others))}
          onDismiss={() => setOpened(-1)}
        />
      )}
    </Section>
  );
}
