import { useEffect, useRef, useState } from 'react';

import { showToast } from '@/components/Toast';
import { Refusal } from '@/domain/refusal';
import type { Monitor } from '@/services/backup/monitor';

export interface JobWords {
  working: string;
  finishing: string;
  cancelled: string;
  failed: string;
  /** For a failure that gives no reason of its own. */
  advice: string;
  /** Said after any failure. */
  reassurance?: string;
}

type Stage = 'idle' | 'working' | 'finishing' | 'hidden';

class Cancelled extends Error {}

/** A long job with progress, which stops if the trader cancels it or leaves the screen. */
export function useJob(words: JobWords) {
  // The React Compiler cannot compile `finally`.
  'use no memo';
  const [stage, setStage] = useState<Stage>('idle');
  const [percent, setPercent] = useState(0);
  const [failure, setFailure] = useState<string | null>(null);
  const running = useRef<AbortController | null>(null);

  useEffect(() => () => running.current?.abort(), []);

  /** Gives null if the job failed, was cancelled or is already running. */
  async function run<T>(job: (monitor: Monitor) => Promise<T>): Promise<T | null> {
    if (running.current) return null;
    const { signal } = (running.current = new AbortController());

    function reach(next: Stage, share: number) {
      if (signal.aborted) throw new Cancelled();
      setStage(next);
      setPercent(Math.min(100, Math.floor(100 * share)));
    }

    try {
      return await job({
        advance: (done, total) => reach('working', done / total),
        finish: () => reach('finishing', 1),
      });
    } catch (error) {
      if (error instanceof Cancelled) showToast({ title: words.cancelled, kind: 'info' });
      else if (signal.aborted) showToast({ title: words.failed, kind: 'error' });
      else setFailure(error instanceof Refusal ? error.message : words.advice);
      return null;
    } finally {
      running.current = null;
      setStage('idle');
    }
  }

  function dismiss() {
    if (stage === 'working') running.current?.abort();
    if (running.current) setStage('hidden');
    setFailure(null);
  }

  const isRunning = () => running.current !== null;

  return { words, stage, percent, failure, busy: stage !== 'idle', isRunning, run, dismiss };
}

export type Job = ReturnType<typeof useJob>;
