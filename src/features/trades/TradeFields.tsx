import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChoiceChips';
import { Segmented } from '@/components/Segmented';
import { Stack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { MAX_INSTRUMENT_LENGTH, MAX_NOTE_LENGTH, withResult } from '@/domain/forms/tradeForm';
import { sameInstrument } from '@/domain/review/instruments';
import { DIRECTION_LOOKS, RESULT_LOOKS } from '@/features/shared/tradeLooks';
import { useRegion } from '@/store/useOverview';

import { PnlField } from './PnlField';
import { ScreenshotField } from './ScreenshotField';
import type { TradeForm } from './useTradeForm';

interface Props {
  form: TradeForm;
  recentInstruments?: string[];
}

export function TradeFields({ form, recentInstruments = [] }: Props) {
  const region = useRegion();
  const { values, inputs, change, errorOf } = form;

  return (
    <Stack gap="md">
      <Stack gap="xs">
        <TextField
          {...inputs.instrument}
          value={values.instrument}
          error={errorOf('instrument')}
          label="Instrument"
          placeholder="EURUSD, NQ, AAPL…"
          limit={MAX_INSTRUMENT_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {recentInstruments.length > 0 && (
          <ChipGroup role="radiogroup" aria-label="Recently traded">
            {recentInstruments.map((instrument) => (
              <Chip
                key={instrument}
                role="radio"
                label={instrument}
                selected={sameInstrument(instrument, values.instrument)}
                onPress={() => change((typed) => ({ ...typed, instrument }))}
              />
            ))}
          </ChipGroup>
        )}
      </Stack>
      <Stack gap="sm">
        <Segmented
          label="Direction"
          options={Object.values(DIRECTION_LOOKS)}
          value={values.direction}
          onChange={(direction) => change((typed) => ({ ...typed, direction }))}
        />
        <Segmented
          label="Result"
          options={Object.values(RESULT_LOOKS)}
          value={values.result}
          error={errorOf('result')}
          onChange={(result) => change((typed) => withResult(typed, result, region))}
        />
      </Stack>
      <PnlField
        {...inputs.pnl}
        value={values.pnl}
        error={errorOf('pnl')}
        result={values.result}
        needed={form.amountNeeded && values.result !== 'breakeven'}
      />
      <TextField
        {...inputs.note}
        value={values.note}
        error={errorOf('note')}
        multiline
        label="Note (optional)"
        placeholder="What did you see, and feel?"
        limit={MAX_NOTE_LENGTH}
      />
      <ScreenshotField draft={form.screenshots} />
      {form.leaveDialog}
    </Stack>
  );
}
