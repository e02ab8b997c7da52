import { useState } from 'react';

import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { TimePicker } from '@/components/TimePicker';
import { useForm } from '@/components/useForm';
import { type TradingWindow, windowSchema } from '@/domain/forms/windowForm';
import { formatTimeOfDay } from '@/domain/time/words';
import { useLocalTime } from '@/store/useClock';

import { windowNote } from './windowNote';

const EDGES = ['start', 'end'] as const;
const EDGE_TITLES = { start: 'Opens at', end: 'Locks at' };

interface Props {
  window: TradingWindow;
  others: TradingWindow[];
  zone: string | null;
  onDone: (window: TradingWindow) => void;
  /** Given for a window that is already on the list. */
  onRemove?: (() => void) | undefined;
  onDismiss: () => void;
}

export function WindowDialog({ window, others, zone, onDone, onRemove, onDismiss }: Props) {
  const localTime = useLocalTime();
  const [picking, setPicking] = useState<(typeof EDGES)[number] | null>(null);
  const { values, shownErrors, setFieldValue, submitForm } = useForm(
    windowSchema(others),
    { start: window[0], end: window[1] },
    onDone,
  );

  if (picking) {
    return (
      <TimePicker
        visible
        title={EDGE_TITLES[picking]}
        value={values[picking]}
        uses24Hour={localTime.region.uses24Hour}
        onDismiss={() => setPicking(null)}
        onConfirm={(time) => {
          void setFieldValue(picking, time);
          setPicking(null);
        }}
      />
    );
  }

  const remove = onRemove && (
    <IconButton icon="trash-can-outline" color="loss" label="Remove window" onPress={onRemove} />
  );

  return (
    <Dialog
      visible
      title={onRemove ? 'Edit window' : 'New window'}
      trailing={remove}
      action={{ label: onRemove ? 'Done' : 'Add', onPress: submitForm }}
      onDismiss={onDismiss}
    >
      <Field error={shownErrors.end} hint={windowNote([values.start, values.end], zone, localTime)}>
        <RowGroup>
          {EDGES.map((edge) => (
            <Row
              key={edge}
              title={EDGE_TITLES[edge]}
              value={formatTimeOfDay(values[edge], localTime.region)}
              onPress={() => setPicking(edge)}
            />
          ))}
        </RowGroup>
      </Field>
    </Dialog>
  );
}
