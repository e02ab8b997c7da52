import { View } from 'react-native';

import { Field } from '@/components/Field';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { describeWeekdays, shortWeekdayName, WEEK, weekdayName } from '@/domain/reminders/words';
import { useRegion } from '@/store/useOverview';
import { themedStyles } from '@/theme/themedStyles';
import { radius, size, space } from '@/theme/tokens';
import { useNarrow } from '@/theme/useCramped';

import { type LimitFields, waitOf } from '../limitFields';

/** With all seven chosen, the rule is off. Where seven do not fit across, they take two lines. */
export function TradingDays({ fields }: { fields: LimitFields }) {
  const styles = useStyles();
  const region = useRegion();
  const narrow = useNarrow();
  const days = fields.typed.days ?? WEEK;
  const chosen = waitOf('days', fields, region) ?? describeWeekdays(days);

  function toggle(pressed: number) {
    const next = WEEK.filter((day) => days.includes(day) !== (day === pressed));
    fields.set('days', next.length === WEEK.length ? null : next);
  }

  return (
    <Section label="Days">
      <Field
        error={fields.errorOf('days')}
        hint={`${chosen}. A day off locks your apps and leaves your streak alone.`}
      >
        <Stack row wrap={narrow} style={!narrow && styles.oneLine}>
          {WEEK.map((day) => {
            const isOn = days.includes(day);
            return (
              <Touchable
                key={day}
                role="checkbox"
                aria-checked={isOn}
                aria-label={weekdayName(day)}
                onPress={() => toggle(day)}
                style={[styles.target, narrow ? styles.quarter : styles.seventh]}
              >
                <View style={[styles.day, !narrow && styles.round, isOn && styles.on]}>
                  <Text
                    variant={isOn ? 'controlStrong' : 'control'}
                    color={isOn ? 'brand' : 'inkSoft'}
                  >
                    {narrow ? shortWeekdayName(day) : weekdayName(day).charAt(0)}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </Stack>
      </Field>
    </Section>
  );
}

const DAY_SIZE = size.touch - space.xs;

const useStyles = themedStyles(({ colors }) => ({
  oneLine: { width: '100%', minWidth: WEEK.length * size.touch, alignSelf: 'center' },
  target: { padding: space.xxs, borderRadius: radius.pill },
  quarter: { width: '25%' },
  seventh: { flex: 1, alignItems: 'center' },
  day: {
    minHeight: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  round: { width: DAY_SIZE },
  on: { borderStyle: 'solid', borderColor: colors.brand, backgroundColor: colors.brandSoft },
}));
