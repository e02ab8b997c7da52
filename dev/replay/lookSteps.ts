import { plainAmount } from '@/domain/money/amount';
import { BEFORE_EVERY_DATE, NO_FILTER } from '@/domain/review/journalFilter';
import { verdictOf } from '@/domain/review/verdict';
import { formatCountdown } from '@/domain/time/words';
import { readDayPage, readWeekPage } from '@/services/history';
import { readJournalTotals } from '@/services/journal';

function figures({ date, tally: { trades, wins, losses, breakevens, net } }) {
  return { date, trades, wins, losses, breakevens, net: net && plainAmount(net) };
}

async function everyRow(runner, readPage) {
  let page = await readPage(runner, null);
  const rows = [...page.rows];
  while (page.next) {
    page = await readPage(runner, page.next);
    rows.push(...page.rows);
  }
  return rows;
}

/** What the trader sees in the app. */
export const lookSteps = {
  home({ phone, overview: { session, health } }) {
    if (!session) return { state: 'onboarding' };
    const { today, ledger } = session;
    const { kind, until, endsToday } = today.access;
    const now = phone.now() - ledger.checkpoint.clockOffset;
    return {
      date: today.day.date,
      state: today.day.state,
      reason: today.day.closeReason,
      used: today.used,
      max: today.limits.maxTradesPerDay,
      countdown: formatCountdown(today.day.endsAt - now),
      paused: kind === 'paused',
      pausedFor: kind === 'paused' && endsToday ? formatCountdown(until - now) : null,
      dayOff: kind === 'day_off',
      clockMoved: today.isClockMoved,
      checklist: today.checklist.map((item) => item.label),
      attempts: today.blockedAttempts,
      streak: today.streak.current,
      best: today.streak.best,
      apps: ledger.apps.map((app) => app.packageId).sort(),
      blockerWarning: health !== 'running',
    };
  },

  async journal({ runner, overview: { session } }, step) {
    if (!session) return { trades: 0, net: null };
    const today = session.today.day.date;
    const { search = '', result = null, tag = null, from = BEFORE_EVERY_DATE, to = today } = step;
    const filter = { ...NO_FILTER, search, result, tag, range: { from, to } };
    const { trades, net } = await readJournalTotals(runner, filter, today);
    return { trades, net: net && plainAmount(net) };
  },

  async history({ runner }, { by }) {
    if (by === 'week') return { rows: (await everyRow(runner, readWeekPage)).map(figures) };
    const days = await everyRow(runner, readDayPage);
    return {
      rows: days.map((day) => ({
        ...figures(day),
        reason: day.closeReason,
        verdict: verdictOf(day),
      })),
    };
  },
};
