import { Button } from '@/components/Button';
import { LeadingIcon } from '@/components/LeadingIcon';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { STARTING_POINTS, startingPointLines } from '@/domain/forms/startingPoints';
import { DEFAULT_LIMITS } from '@/domain/lock/limits';
import { TRADER_TYPE_WORDS } from '@/domain/traderTypes';
import { useRegion } from '@/store/useOverview';
import { themedStyles } from '@/theme/themedStyles';
import { radius, space } from '@/theme/tokens';

import { PropQuestions } from './PropQuestions';
import type { RuleStepProps } from './step';

type Props = Pick<RuleStepProps, 'draft' | 'fields' | 'onChange'>;

/** Once taken, its list gives way to the controls, which show the same values. */
export function StartingPointCard({ draft, fields, onChange }: Props) {
  const styles = useStyles();
  const region = useRegion();
  const { traderType, limits, startedAs } = draft;
  const { audience } = TRADER_TYPE_WORDS[traderType];

  const take = () =>
    onChange({ startedAs: traderType, limits: { ...limits, ...STARTING_POINTS[traderType] } });
  const startAgain = () => onChange({ startedAs: null, limits: DEFAULT_LIMITS });

  if (startedAs === traderType) {
    return (
      <>
        <Notice
          kind="info"
          icon="check"
          message={`The starting point for ${audience} is filled in. You can change any of it.`}
          action={{ label: 'Reset all limits', onPress: startAgain }}
        />
        {traderType === 'prop' && (
          <PropQuestions
            fields={fields}
            reset={draft.reset}
            onMarket={(reset) => onChange({ reset })}
          />
        )}
      </>
    );
  }

  return (
    <Stack gap="sm" style={styles.card}>
      <Text header variant="eyebrow" color="brand">
        {`A starting point for ${audience}`}
      </Text>
      <Stack gap="xs" style={styles.lines}>
        {startingPointLines(traderType, limits, region).map((line) => (
          <Stack key={line} row gap="sm" align="flex-start">
            <LeadingIcon beside="caption" name="check" color="brand" size={18} />
            <Text variant="captionMedium">{line}</Text>
          </Stack>
        ))}
      </Stack>
      <Button variant="outline" label="Use these" onPress={take} />
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: space.lg, borderRadius: radius.lg, backgroundColor: colors.brandSoft },
  lines: { paddingBottom: space.xs },
}));
