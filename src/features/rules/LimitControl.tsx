import { StyleSheet } from 'react-native';

import { ScrolledTo } from '@/components/ScrolledTo';
import { Stack } from '@/components/Stack';
import { Stepper } from '@/components/Stepper';
import { TextField } from '@/components/TextField';
import { COUNT_RANGE } from '@/domain/forms/limitsForm';
import { formatLimit } from '@/domain/lock/limits';
import type { Limit } from '@/domain/lock/limitTable';
import { useRegion } from '@/store/useOverview';
import { space } from '@/theme/tokens';

import { type LimitFields, waitOf } from './limitFields';
import { RuleSwitch } from './RuleSwitch';

const STARTS_AS = { switch: true, count: 2, money: '' };

interface Props {
  limit: Limit;
  fields: LimitFields;
  /** The limit is only being tried out, so nothing is said of saving it. */
  isTrial?: boolean;
}

/** The control for one limit: a switch, a stepper or an amount field, according to its unit. */
export function LimitControl({ limit, fields, isTrial }: Props) {
  const region = useRegion();
  const { key, title, hint, unit, required } = limit;
  const value = fields.typed[key];

  return (
    <>
      {!required && (
        <RuleSwitch rule={key} hint={hint} startsAs={STARTS_AS[unit]} fields={fields} />
      )}
      {typeof value === 'number' && (
        <Stepper
          {...COUNT_RANGE}
          label={required ? title : 'Number allowed'}
          subtitle={required && waitOf(key, fields, region)}
          value={value}
          onChange={(count) => fields.set(key, count)}
        />
      )}
      {typeof value === 'string' && (
        <ScrolledTo cue={!!fields.shownErrorOf(key)}>
          <Stack style={styles.amount}>
            <TextField
              label={`${title} amount`}
              inputMode="decimal"
              autoFocus={value === ''}
              value={value}
              error={fields.shownErrorOf(key)}
              hint={
                isTrial || fields.errorOf(key)
                  ? undefined
                  : `Saves as ${formatLimit(limit, fields.read, region)}. You will need to enter the P&L of each win or loss.`
              }
              onChangeText={(text) => fields.set(key, text)}
              onBlur={() => fields.touch(key)}
            />
          </Stack>
        </ScrolledTo>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amount: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
