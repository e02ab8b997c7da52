import { App } from '@/App';

import { renderOnPhone, type RenderOptions } from './renderOnPhone';

/** Starts the real app on a new simulated phone. */
export const renderApp = (options?: RenderOptions) =>
  renderOnPhone((host) => <App host={host} />, options);

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
