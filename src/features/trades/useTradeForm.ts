import { useState } from 'react';

import { showToast } from '@/components/Toast';
import { useForm } from '@/components/useForm';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import type { TradeDraft } from '@/domain/forms/tradeDraft';
import { type TradeFormValues, tradeSchema } from '@/domain/forms/tradeForm';
import { outlookOfSaving, tradingDateAt, whyNotAt } from '@/domain/forms/tradeOutlook';
import { needsAmounts } from '@/domain/lock/limits';
import { inWeekOf } from '@/domain/lock/limitUsage';
import { NO_OUTLOOK } from '@/domain/lock/outlook';
import type { TradeEntry } from '@/domain/lock/trades';
import type { Instant, Trade } from '@/domain/model';
import { useWeeklyQuestion } from '@/features/shared/useWeeklyQuestion';
import { editTrade, logTrade } from '@/services/trades';
import { useTradesOn } from '@/store/queries/journal';
import { useLocalTime } from '@/store/useClock';
import { useCommand } from '@/store/useCommand';
import { useSession } from '@/store/useOverview';

import { savedToast } from './savedToast';
import { useKeptDraft } from './useKeptDraft';
import { useScreenshotDraft } from './useScreenshotDraft';
import { useTradeInputs } from './useTradeInputs';

const FROM_THE_TOP = ['instrument', 'result', 'pnl', 'at', 'tags', 'note'] as const;
export type TradeField = (typeof FROM_THE_TOP)[number];

interface Options {
  initialValues: TradeFormValues;
  /** The form as it stood when the app was ended. */
  resumed: TradeDraft | null;
  /** The trade that is being edited. */
  stored?: Trade;
  onSaved: (hasLocked: boolean) => void;
}

export function useTradeForm({ initialValues, resumed, stored, onSaved }: Options) {
  const localTime = useLocalTime();
  const { now, region } = localTime;
  const live = useSession((session) => session);
  const screenshots = useScreenshotDraft(resumed, stored?.screenshots);
  const { picked, dropped } = screenshots;
  // A save changes the session, and the form must not redraw itself for that as it slides away.
  const [beforeSave, setBeforeSave] = useState(live);
  const command = useCommand(
    (runner, entry: TradeEntry) => {
      setBeforeSave(live);
      const removed = stored?.screenshots.filter(({ id }) => dropped.includes(id));
      return removed ? editTrade(runner, entry, removed) : logTrade(runner, entry);
    },
    { once: true },
  );
  const { ledger, today } = command.busy || command.isDone ? beforeSave : live;
  const { date: todaysDate, startsAt } = today.day;

  const [editOf] = useState(resumed?.editOf ?? stored?.updatedAt ?? null);
  const beginningNow = Math.max(now, startsAt);
  const [openedAt] = useState(resumed?.begunAt ?? beginningNow);
  const [begunAt, setBegunAt] = useState(openedAt);
  /** A trade that was begun before the reset stays there, unless the trader says otherwise. */
  const unsetTime = !stored && begunAt < startsAt ? begunAt : null;
  const fromDate = stored?.sessionDate ?? todaysDate;
  const dateAt = (time: Instant | null) =>
    time === null ? fromDate : tradingDateAt(ledger, time, region.zone);
  const termsAt = (chosen: Instant | null) => ({
    amountNeeded: dateAt(chosen ?? unsetTime) === todaysDate && needsAmounts(today.limits),
    refusal: chosen === null ? null : whyNotAt(chosen, today, now),
  });

  const schema = tradeSchema(region, termsAt);
  const form = useForm(schema, resumed?.values ?? initialValues, save);
  const { values, errors, shownErrors, setValues, submitForm } = form;
  const inputs = useTradeInputs(form);
  const [refused, setRefused] = useState<{ field: TradeField } | null>(null);

  const changed = form.dirty || screenshots.changed || resumed !== null;
  if (!changed && begunAt !== beginningNow) setBegunAt(beginningNow);
  const draft = useKeptDraft({ values, picked, dropped, begunAt, editOf }, changed);
  const guard = useLeaveGuard(changed, draft.discard);

  const at = values.at ?? unsetTime;
  const date = dateAt(at);
  const dates = stored ? [fromDate, date] : [date];
  const datesInWeek = [...new Set(dates)].filter(inWeekOf(todaysDate));
  const otherDays = useTradesOn(datesInWeek.filter((one) => one !== todaysDate));
  const time = at ?? stored?.loggedAt ?? null;
  const { lock, lostWeek } =
    datesInWeek.length > 0
      ? outlookOfSaving(ledger, otherDays, { ...values, at: time }, localTime)
      : NO_OUTLOOK;
  const weekly = useWeeklyQuestion();

  async function save(entry: TradeEntry): Promise<void> {
    const overview =
      (await weekly.confirm(lock, lostWeek)) && (await command.run({ ...entry, at }));
    if (!overview) return;
    void draft.finish(!overview.saveFailure?.unsavedTrades);
    const locks = lock !== null;
    const toast = savedToast({ overview, before: today, date, isEdit: !!stored, locks });
    if (toast) showToast(toast);
    guard.leave(() => onSaved(locks));
  }

  function submit() {
    const field = FROM_THE_TOP.find((name) => errors[name]);
    if (field) setRefused({ field });
    if (field === 'instrument' || field === 'pnl' || field === 'note')
      inputs[field].ref.current?.focus();
    void submitForm();
  }

  return {
    today,
    isResumed: resumed !== null,
    screenshots,
    values,
    change: (next: (values: TradeFormValues) => TradeFormValues) => void setValues(next),
    errorOf: (name: TradeField) => (name === 'at' ? errors : shownErrors)[name],
    /** The first wrong field. It is a new object each time that a save is refused. */
    refused: form.wasRefused ? refused : null,
    inputs,
    amountNeeded: termsAt(values.at).amountNeeded,
    /** Null is now. */
    time,
    /** The trading day that the trade goes on. */
    date,
    isMovedBack: date < todaysDate && date !== stored?.sessionDate,
    /** When the form was opened, if that was before the reset and no time has been chosen. */
    openSince: values.at === null && openedAt < startsAt ? openedAt : null,
    beginAgainNow: () => setBegunAt(beginningNow),
    lock,
    busy: command.busy,
    failure: command.error,
    forgetFailure: command.clearError,
    submit,
    dialog: weekly.dialog ?? guard.dialog,
  };
}

export type TradeForm = ReturnType<typeof useTradeForm>;
