import { Card } from '@/components/Card';
import { ChoiceChips } from '@/components/ChoiceChips';
import { SectionLabel } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { ruleValue } from '@/domain/forms/ruleGroups';
import type { ResetSetting } from '@/domain/model';
import { RESET_PRESETS, sameReset } from '@/domain/time/resetPresets';
import type { LimitFields } from '@/features/rules/limitFields';
import { useRegion } from '@/store/useOverview';

const MARKETS = RESET_PRESETS.map(({ name, setting }) => ({ label: name, value: setting }));

interface Props {
  fields: LimitFields;
  reset: ResetSetting;
  onMarket: (reset: ResetSetting) => void;
}

/** The two things that differ from one prop firm to the next. */
export function PropQuestions({ fields, reset, onMarket }: Props) {
  const region = useRegion();
  const typed = fields.typed.lossLimit;

  return (
    <Card>
      <SectionLabel label="From your firm’s rules" />
      <TextField
        label="Your daily loss limit"
        inputMode="decimal"
        value={typed ?? ''}
        error={fields.errorOf('lossLimit')}
        hint={
          typed
            ? `Locks when the day is down ${ruleValue('lossLimit', fields.read, region)}.`
            : 'Your firm’s limit, or less. Leave it empty for none.'
        }
        onChangeText={(text) => fields.set('lossLimit', text || null)}
      />
      <ChoiceChips
        showLabel
        label="Your market, which sets the day reset time"
        options={MARKETS}
        value={MARKETS.find(({ value }) => sameReset(value, reset))?.value}
        onChange={onMarket}
      />
    </Card>
  );
}
