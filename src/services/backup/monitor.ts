/** How a long job tells of its progress. To cancel the job, throw from either method. */
export interface Monitor {
  advance(done: number, total: number): void;
  /** The last chance to cancel. */
  finish(): void;
}
