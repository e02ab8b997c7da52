import type { Trade } from '@/domain/model';
import { NO_FILTER } from '@/domain/review/journalFilter';
import { readJournalPage } from '@/services/journal';
import type { Runner } from '@/services/runner';
import { attachScreenshots } from '@/services/screenshots';

import type { Phone } from '../../test/phone/phone';
import { CHARTS, type Trend } from '../../test/phone/picturesCharts';

/** How many charts each trade gets, from the newest back. Older trades get none. */
const CHARTS_A_TRADE = [2, 1, 1, 0, 3, 1, 0, 1, 2, 0, 0, 1, 1, 0, 2, 1, 0, 1, 0, 0, 1, 0, 2, 1];

function trendOf({ direction, result }: Trade): Trend {
  if (result === 'breakeven') return 'sideways';
  return (direction === 'long') === (result === 'win') ? 'rising' : 'falling';
}

/** Gives most of the newest trades charts that move the way the trade went. */
export async function addSampleCharts(phone: Phone, runner: Runner) {
  const { trades } = await readJournalPage(runner, NO_FILTER, null);
  for (const [index, trade] of trades.entries()) {
    const fitting = CHARTS.filter(({ trend }) => trend === trendOf(trade));
    const pictures = Array.from({ length: CHARTS_A_TRADE[index] ?? 0 }, (_, nth) =>
      phone.pictures.stage(fitting[(index + nth) % fitting.length].bytes()),
    );
    if (pictures.length > 0) await attachScreenshots(runner, trade.id, pictures);
  }
}
