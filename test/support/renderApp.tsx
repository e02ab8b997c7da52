import { App } from '@/App';

import type { Step } from '../../dev/replay/caseFile';
import { playSteps } from './playSteps';
import { renderOnPhone, type RenderOptions } from './renderOnPhone';

interface Options extends RenderOptions {
  /** Replay steps that happen before `prepare`, and before any screen is drawn. */
  steps?: Step[];
}

/** Starts the real app on a new simulated phone. */
export const renderApp = ({ steps = [], prepare, ...options }: Options = {}) =>
  renderOnPhone((host) => <App host={host} />, {
    ...options,
    async prepare(phone) {
      await playSteps(phone, steps);
      await prepare?.(phone);
    },
  });
