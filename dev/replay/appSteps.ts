import { DEFAULT_SETTINGS, settingsFormValues, settingsSchema } from '@/domain/forms/settingsForm';
import { BLANK_TRADE, tradeFormValues, tradeSchema, withResult } from '@/domain/forms/tradeForm';
import { itemKey } from '@/domain/lock/checklist';
import { Refusal } from '@/domain/refusal';
import { deleteAllData } from '@/services/deleteAllData';
import { newId } from '@/services/newId';
import { bookTimeOff, endDay, startBreak, submitChecklist, tickItem } from '@/services/session';
import { changeSettings, completeOnboarding, protectApps } from '@/services/settings';
import { deleteTrade, editTrade, logTrade } from '@/services/trades';

const given = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
const typed = (amount) => (typeof amount === 'number' ? String(amount) : amount);
const newRule = (text) => ({ id: newId(), text, enabled: true });

export function validated(schema, values) {
  const { data, error } = schema.safeParse(values);
  if (error) throw new Refusal(error.issues[0].message);
  return data;
}

export function sessionOf({ session }) {
  if (!session) throw new Refusal('Set up Dawnlatch first.');
  return session;
}

export function limitsIn(step) {
  const { maxTrades, firstLoss, lossLimit, maxLosses, profitTarget, hours, days } = step;
  return given({
    maxTradesPerDay: maxTrades,
    firstLossEndsDay: firstLoss,
    lossLimit: typed(lossLimit),
    maxLosses,
    profitTarget: typed(profitTarget),
    weeklyLoss: typed(step.weeklyLoss),
    giveBack: typed(step.giveBack),
    hours,
    days,
    pauseAfter: step.pauseAfter,
    promptAfter: step.promptAfter,
  });
}

function enterSettings(form, step, region) {
  return validated(settingsSchema(region), {
    ...form,
    ...given({ strict: step.strict }),
    limits: { ...form.limits, ...limitsIn(step) },
    reset: { ...form.reset, ...given({ resetTime: step.resetTime, resetZone: step.resetZone }) },
    rules: [...form.rules, ...(step.rules ?? []).map(newRule)],
  });
}

function enterTrade(form, { instrument, direction, result, pnl, note, tags, at }, region) {
  const chosen = result === undefined ? form : withResult(form, result, region);
  const fields = given({ instrument, direction, note, tags, pnl: pnl === null ? '' : typed(pnl) });
  // The rules beneath the form refuse a missing amount or a wrong time as well.
  return validated(tradeSchema(region), { ...chosen, ...fields, at: at ? Date.parse(at) : null });
}

const choices = (phone, packageIds) =>
  packageIds.map((packageId) => ({
    packageId,
    label: phone.apps().find((app) => app.packageId === packageId)?.label ?? packageId,
  }));

async function nthTrade({ runner, tradeIds }, n) {
  const trade = await (await runner.repository()).readTrade(tradeIds[n - 1] ?? '');
  if (!trade) throw new Refusal(`Trade ${n} is not in the journal.`);
  return trade;
}

function settings({ runner, overview }, step) {
  const form = settingsFormValues(sessionOf(overview).ledger, overview.region);
  return changeSettings(runner, enterSettings(form, step, overview.region));
}

/** What the trader does in the app. Each throws a Refusal where the app would show one. */
export const appSteps = {
  onboard: ({ runner, overview, phone }, step) =>
    completeOnboarding(runner, {
      ...enterSettings(DEFAULT_SETTINGS, step, overview.region),
      apps: choices(phone, step.apps),
    }),

  async checklist({ runner, overview }) {
    for (const item of sessionOf(overview).today.checklist)
      await tickItem(runner, itemKey(item), true);
    await submitChecklist(runner);
  },

  async trade({ runner, overview, tradeIds }, step) {
    const id = newId();
    const form = { ...BLANK_TRADE, id, instrument: 'NQ', direction: 'long' };
    await logTrade(runner, enterTrade(form, step, overview.region));
    tradeIds.push(id);
  },

  async editTrade(app, step) {
    const form = tradeFormValues(await nthTrade(app, step.n), app.overview.region);
    await editTrade(app.runner, enterTrade(form, step, app.overview.region));
  },

  deleteTrade: async (app, { n }) => deleteTrade(app.runner, (await nthTrade(app, n)).id),
  settings,
  addRule: (app, { text }) => settings(app, { rules: [text] }),
  protect: ({ runner, phone }, { apps }) => protectApps(runner, choices(phone, apps)),
  endDay: ({ runner }) => endDay(runner),
  break: ({ runner }, { minutes }) => startBreak(runner, minutes),
  timeOff: ({ runner }, { until }) => bookTimeOff(runner, until),
  deleteAll: ({ runner }) => deleteAllData(runner),
};
