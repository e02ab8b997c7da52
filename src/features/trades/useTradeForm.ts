import type { FormikHelpers } from 'formik';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { showToast } from '@/components/Toast';
import { useForm } from '@/components/useForm';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { readPnl, type TradeFormValues, tradeSchema } from '@/domain/forms/tradeForm';
import type { Ledger } from '@/domain/lock/ledger';
import { needsAmounts } from '@/domain/lock/limits';
import { lockAhead } from '@/domain/lock/outlook';
import { type TradeEntry, withEntry } from '@/domain/lock/trades';
import type { LocalTime, Trade } from '@/domain/model';
import { editTrade, logTrade } from '@/services/trades';
import { useLocalTime } from '@/store/useClock';
import { useCommand } from '@/store/useCommand';
import { useSession } from '@/store/useOverview';

import { useScreenshotDraft } from './useScreenshotDraft';

const TYPED_FIELDS = ['instrument', 'pnl', 'note'] as const;
type TypedField = (typeof TYPED_FIELDS)[number];
type FieldSetters = Pick<FormikHelpers<unknown>, 'setFieldValue' | 'setFieldTouched'>;

interface Options {
  initialValues: TradeFormValues;
  /** The trade that is being edited. */
  stored?: Trade;
  onSaved: () => void;
}

/** Warns as soon as the result is chosen, whatever else is still to be typed. */
function lockBySaving(
  ledger: Ledger,
  { result, ...values }: TradeFormValues,
  localTime: LocalTime,
) {
  if (!result) return null;
  const read = readPnl(values.pnl, result, localTime.region);
  const entry = {
    ...values,
    result,
    pnl: 'amount' in read ? read.amount : null,
    tags: [],
    at: null,
  };
  return lockAhead(ledger, localTime, (stored, at) => withEntry(stored, entry, at));
}

/** A field's handlers. They stay the same, so that typing in one field draws no other. */
function useInput({ setFieldValue, setFieldTouched }: FieldSetters, name: TypedField) {
  const ref = useRef<TextInput>(null);
  return {
    ref,
    onChangeText: (text: string) => void setFieldValue(name, text),
    onBlur: () => void setFieldTouched(name),
  };
}

const useInputs = (form: FieldSetters) => ({
  instrument: useInput(form, 'instrument'),
  pnl: useInput(form, 'pnl'),
  note: useInput(form, 'note'),
});

export function useTradeForm({ initialValues, stored, onSaved }: Options) {
  const localTime = useLocalTime();
  const { region } = localTime;
  const live = useSession((session) => session);
  const screenshots = useScreenshotDraft(stored?.screenshots);
  // A save changes the session, and the form must not redraw itself for that as it slides away.
  const [beforeSave, setBeforeSave] = useState(live);
  const command = useCommand(
    (runner, entry: TradeEntry) => {
      setBeforeSave(live);
      return stored ? editTrade(runner, entry, screenshots.dropped) : logTrade(runner, entry);
    },
    { once: true },
  );
  const { ledger, today } = command.busy || command.isDone ? beforeSave : live;

  const isTodays = !stored || stored.sessionDate === today.day.date;
  const amountNeeded = isTodays && needsAmounts(today.limits);
  const form = useForm(tradeSchema(region, amountNeeded), initialValues, save);
  const { values, errors, shownErrors, setValues, submitForm } = form;
  const inputs = useInputs(form);
  const guard = useLeaveGuard(form.dirty || screenshots.changed);

  async function save(entry: TradeEntry): Promise<void> {
    const overview = await command.run(entry);
    if (!overview) return;
    void screenshots.attachTo(entry.id);
    const closedTheDay = today.access.inSession && !overview.session?.today.access.inSession;
    if (!closedTheDay) showToast({ title: stored ? 'Trade updated' : 'Trade logged' });
    guard.leave(onSaved);
  }

  return {
    today,
    amountNeeded,
    screenshots,
    values,
    change: (next: (values: TradeFormValues) => TradeFormValues) => void setValues(next),
    errorOf: (name: keyof TradeFormValues) => shownErrors[name],
    inputs,
    // The ledger holds only today's trades, and would take an earlier one for a new one.
    lock: isTodays ? lockBySaving(ledger, values, localTime) : null,
    busy: command.busy,
    failure: command.error,
    forgetFailure: command.clearError,
    submit() {
      // Focus scrolls to a message that is out of sight.
      const wrong = TYPED_FIELDS.find((name) => errors[name]);
      if (wrong) inputs[wrong].ref.current?.focus();
      void submitForm();
    },
    leaveDialog: guard.dialog,
  };
}

export type TradeForm = ReturnType<typeof useTradeForm>;
