import { useState } from 'react';

import { Dialog } from '@/components/Dialog';
import { RadioGroup, RadioRow } from '@/components/RadioRow';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TRADER_TYPES, type TraderType } from '@/domain/model';
import { TRADER_TYPE_WORDS } from '@/domain/traderTypes';

interface Props {
  value: TraderType;
  onChange: (type: TraderType) => void;
}

export function TraderTypeRow({ value, onChange }: Props) {
  const [isChoosing, setChoosing] = useState(false);

  function choose(type: TraderType) {
    onChange(type);
    setChoosing(false);
  }

  return (
    <>
      <Row
        title="Trader type"
        value={TRADER_TYPE_WORDS[value].label}
        onPress={() => setChoosing(true)}
      />
      <Dialog visible={isChoosing} title="Trader type" onDismiss={() => setChoosing(false)}>
        <Text color="inkSoft">
          It decides which rules are suggested. Your limits stay the same.
        </Text>
        <RadioGroup label="Trader type">
          {TRADER_TYPES.map((type) => (
            <RadioRow
              key={type}
              title={TRADER_TYPE_WORDS[type].label}
              selected={type === value}
              onSelect={() => choose(type)}
            />
          ))}
        </RadioGroup>
      </Dialog>
    </>
  );
}
