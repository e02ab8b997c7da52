import type { Engine } from '../runtime/engine';
import type { Timers } from '../runtime/timers';
import type { System } from '../system/system';

/** What the stand-ins of one process are made from. */
export interface ModuleContext {
  engine: Engine;
  timers: Timers;
  system: System;
  report(problem: unknown): void;
}
