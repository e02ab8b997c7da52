import type { FormikHelpers } from 'formik';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from '@/components/Stack';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/Switch';
import { TextField } from '@/components/TextField';
import { COUNT_RANGE, type LimitsFormValues } from '@/domain/forms/limitsForm';
import { limitField } from '@/domain/forms/rulesForm';
import { formatLimit } from '@/domain/lock/limits';
import type { Limit } from '@/domain/lock/limitTable';
import type { RulesOutlook } from '@/domain/lock/rulesOutlook';
import { useNextDayStart } from '@/features/shared/useNextDayStart';
import { useRegion } from '@/store/useOverview';
import { space } from '@/theme/tokens';

type LimitValue = LimitsFormValues[keyof LimitsFormValues];

const SWITCHED: Record<Limit['unit'], { on: LimitValue; off: LimitValue }> = {
  switch: { on: true, off: false },
  count: { on: 2, off: null },
  money: { on: '', off: null },
};

interface Props extends Pick<FormikHelpers<unknown>, 'setFieldValue' | 'setFieldTouched'> {
  limit: Limit;
  value: LimitValue;
  outlook: RulesOutlook;
  error: string | undefined;
  /** An amount is not called wrong while it is first being typed. */
  showError: boolean;
}

/** The control for one limit: a switch, a stepper or an amount field, according to its unit. */
export function LimitControl({
  limit,
  value,
  outlook,
  error,
  showError,
  setFieldValue,
  setFieldTouched,
}: Props) {
  const region = useRegion();
  const nextDayStart = useNextDayStart();
  const { on, off } = SWITCHED[limit.unit];
  const [lastOn, setLastOn] = useState(on);

  const today = formatLimit(limit, outlook.today, region);
  const tomorrow = formatLimit(limit, outlook.tomorrow, region);
  const subtitle =
    error || today === tomorrow
      ? limit.hint
      : `${today.charAt(0).toUpperCase()}${today.slice(1)} now, ${tomorrow} from ${nextDayStart}`;

  const field = limitField(limit.key);
  const onChange = (next: LimitValue) => void setFieldValue(field, next);

  function turn(isOn: boolean) {
    if (!isOn) setLastOn(value);
    onChange(isOn ? lastOn : off);
  }

  return (
    <>
      {!limit.required && (
        <SwitchRow title={limit.title} subtitle={subtitle} value={value !== off} onChange={turn} />
      )}
      {typeof value === 'number' && (
        <Stepper
          compact
          {...COUNT_RANGE}
          label={limit.required ? limit.title : 'Number allowed'}
          subtitle={limit.required && subtitle}
          value={value}
          onChange={onChange}
        />
      )}
      {typeof value === 'string' && (
        <Stack style={styles.amount}>
          <TextField
            label={`${limit.title} amount`}
            inputMode="decimal"
            autoFocus={value === ''}
            value={value}
            error={showError ? error : undefined}
            hint={
              error
                ? undefined
                : `Saves as ${tomorrow}. You will need to enter the P&L of each win or loss.`
            }
            onChangeText={onChange}
            onBlur={() => void setFieldTouched(field)}
          />
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amount: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
