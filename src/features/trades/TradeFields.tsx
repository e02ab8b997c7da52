import { useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChoiceChips';
import { Notice } from '@/components/Notice';
import { ScrolledTo } from '@/components/ScrolledTo';
import { Segmented } from '@/components/Segmented';
import { Stack } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { MAX_INSTRUMENT_LENGTH, MAX_NOTE_LENGTH, withResult } from '@/domain/forms/tradeForm';
import { latestTimeOn } from '@/domain/forms/tradeOutlook';
import type { TradeResult } from '@/domain/model';
import { sameInstrument } from '@/domain/review/instruments';
import { dayHeading } from '@/domain/review/journalWords';
import { DIRECTION_LOOKS, RESULT_LOOKS } from '@/features/shared/tradeLooks';
import type { Habits } from '@/services/journal';
import { useRegion } from '@/store/useOverview';

import { PnlField } from './PnlField';
import { ScreenshotField } from './ScreenshotField';
import { TagField } from './TagField';
import type { TradeField, TradeForm } from './useTradeForm';
import { WhenField } from './WhenField';

interface Props {
  form: TradeForm;
  habits: Habits;
  asksWhenFirst?: boolean;
}

export function TradeFields({ form, habits, asksWhenFirst = false }: Props) {
  const region = useRegion();
  const { values, inputs, change, errorOf, refused, date, today } = form;
  const [chosenResult, setChosenResult] = useState<TradeResult | null>(null);
  const cueOf = (field: TradeField) => refused?.field === field && !!errorOf(field) && refused;

  const when = (
    <ScrolledTo cue={cueOf('at')}>
      <WhenField
        value={form.time}
        latest={latestTimeOn(today)}
        error={errorOf('at')}
        hint={
          form.isMovedBack
            ? `It goes on ${dayHeading(date, today.day.date)}, marked “added later”.`
            : undefined
        }
        onChange={(at) => change((typed) => ({ ...typed, at }))}
      />
    </ScrolledTo>
  );

  return (
    <Stack gap="md">
      {form.isResumed && form.openSince === null && (
        <Notice kind="info" icon="history" message="You had typed this, but not saved it." />
      )}
      {asksWhenFirst && when}
      <Stack gap="xs">
        <ScrolledTo cue={cueOf('instrument')}>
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
        </ScrolledTo>
        {habits.instruments.length > 0 && (
          <ChipGroup role="radiogroup" aria-label="Recently traded">
            {habits.instruments.map((instrument) => (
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
        {/* A result can bring up a warning, which on a small screen would cover it. */}
        <ScrolledTo cue={cueOf('result') || chosenResult}>
          <Segmented
            label="Result"
            options={Object.values(RESULT_LOOKS)}
            value={values.result}
            error={errorOf('result')}
            onChange={(result) => {
              setChosenResult(result);
              change((typed) => withResult(typed, result, region));
            }}
          />
        </ScrolledTo>
      </Stack>
      <ScrolledTo cue={cueOf('pnl')}>
        <PnlField
          {...inputs.pnl}
          value={values.pnl}
          error={errorOf('pnl')}
          result={values.result}
          needed={form.amountNeeded && values.result !== 'breakeven'}
        />
      </ScrolledTo>
      {!asksWhenFirst && when}
      <ScrolledTo cue={cueOf('tags')}>
        <TagField
          value={values.tags}
          recent={habits.tags}
          error={errorOf('tags')}
          onChange={(tags) => change((typed) => ({ ...typed, tags }))}
        />
      </ScrolledTo>
      <ScrolledTo cue={cueOf('note')}>
        <TextField
          {...inputs.note}
          value={values.note}
          error={errorOf('note')}
          multiline
          label="Note (optional)"
          placeholder="What did you see, and feel?"
          limit={MAX_NOTE_LENGTH}
        />
      </ScrolledTo>
      <ScreenshotField draft={form.screenshots} />
      {form.dialog}
    </Stack>
  );
}
