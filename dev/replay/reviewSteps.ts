import { COUNT_RANGE, limitsSchema } from '@/domain/forms/limitsForm';
import { datesOf } from '@/domain/insights/reviewPeriod';
import { dailyLimitsOf } from '@/domain/insights/trial';
import { plainAmount } from '@/domain/money/amount';
import { readInsights, tryLimits } from '@/services/insights';

import { limitsIn, sessionOf, validated } from './appSteps';

const text = (amount) => amount && plainAmount(amount);
const figures = ({ trades, net }) => ({ trades, net: text(net) });
const wholeJournal = (overview) => datesOf('All', sessionOf(overview).today.day.date);

/** What the trader sees in Insights. */
export const reviewSteps = {
  async insights({ runner, overview }) {
    const insights = await readInsights(runner, wholeJournal(overview), overview.region.zone);
    return {
      ...figures(insights),
      profitFactor: insights.profitFactor,
      drawdown: text(insights.drawdown),
      afterLoss: figures(insights.afterLoss),
      byNumber: insights.byNumber.map(figures),
    };
  },

  async tryRule({ runner, overview }, step) {
    const form = { maxTradesPerDay: COUNT_RANGE.max, firstLossEndsDay: false, ...limitsIn(step) };
    const limits = dailyLimitsOf(validated(limitsSchema(overview.region), form));
    // The form cannot switch max trades off, and this step can.
    if (step.maxTrades === undefined) limits.maxTradesPerDay = Number.MAX_SAFE_INTEGER;
    return figures((await tryLimits(runner, wholeJournal(overview), limits)).kept);
  },
};
