import { getDefaultNormalizer, screen, within } from '@testing-library/react-native';

import type { Step } from '../../dev/replay/caseFile';
import { METATRADER, TRADINGVIEW } from '../phone/apps';
import { renderSession } from './sessionSteps';

/** A time in New York's winter. */
export const at = (date, time = '09:00'): Step => ({ do: 'wait', until: `${date}T${time}-05:00` });

export const win = (pnl?): Step => ({ do: 'trade', result: 'win', pnl });
export const loss = (pnl?): Step => ({ do: 'trade', result: 'loss', pnl });
export const attempt = (app = METATRADER): Step => ({ do: 'launch', app });

/** The checklist at nine, then the steps. */
export const day = (date, ...steps: Step[]): Step[] => [at(date), { do: 'checklist' }, ...steps];

export const group = (name) => within(screen.getByLabelText(name));

// The list reuses its rows, so after a change their order in the tree is not that on screen.
const topOf = (element) => element.props.style?.top ?? topOf(element.parent);

/** History's rows from the top, as a screen reader says them. */
export const rows = () =>
  screen
    .queryAllByRole('button', { name: /\. (No trades|\d+ trades?:)/ })
    .sort((a, b) => topOf(a) - topOf(b))
    .map(({ props }) => getDefaultNormalizer()(props.accessibilityLabel));

/** A trader who set up on 1 December 2026 and then took these steps, looking at History. */
export async function renderHistory(steps: (Step | Step[])[], settings = {}) {
  const app = await renderSession({
    start: '2026-12-01T08:00:00-05:00',
    steps: [{ do: 'onboard', apps: [METATRADER, TRADINGVIEW], ...settings }, ...steps.flat()],
  });
  await app.press('History', 'tab');
  return app;
}
