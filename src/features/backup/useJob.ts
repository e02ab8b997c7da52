import { useEffect, useRef, useState } from 'react';

import { showToast } from '@/components/Toast';
import { failureMessage } from '@/domain/failure';
import type { Monitor } from '@/services/backup/monitor';
import { recordError } from '@/services/errorLog';
import { useAppStore } from '@/store/appStore';
import { useOneAtATime } from '@/store/useOneAtATime';

export interface JobWords {
  working: string;
  finishing: string;
  cancelled: string;
  failed: string;
  /** Opens the message of an unexpected error. */
  ifFailed: string;
  /** Said after any failure. */
  reassurance?: string;
}

type Stage = 'idle' | 'working' | 'finishing' | 'hidden';

class Cancelled extends Error {}

/** A long job with progress, which stops if the trader cancels it or leaves the screen. */
export function useJob(words: JobWords) {
  const { runner } = useAppStore();
  const oneAtATime = useOneAtATime();
  const [stage, setStage] = useState<Stage>('idle');
  const [percent, setPercent] = useState(0);
  const [failure, setFailure] = useState<string | null>(null);
  const running = useRef<AbortController | null>(null);

  useEffect(() => () => running.current?.abort(), []);

  async function perform<T>(job: (monitor: Monitor) => Promise<T>): Promise<T | null> {
    running.current = new AbortController();
    const { signal } = running.current;

    function reach(next: Stage, share: number) {
      if (signal.aborted) throw new Cancelled();
      setStage(next);
      setPercent(Math.min(100, Math.floor(100 * share)));
    }

    function report(error: unknown) {
      if (error instanceof Cancelled) return showToast({ title: words.cancelled, kind: 'info' });
      recordError(runner, error);
      if (signal.aborted) showToast({ title: words.failed, kind: 'error' });
      else setFailure(failureMessage(error, words.ifFailed));
    }

    const result = await job({
      advance: (done, total) => reach('working', done / total),
      finish: () => reach('finishing', 1),
    }).catch((error: unknown) => {
      report(error);
      return null;
    });
    running.current = null;
    setStage('idle');
    return result;
  }

  /** Gives null if the job failed, was cancelled or is already running. */
  const run = <T>(job: (monitor: Monitor) => Promise<T>) => oneAtATime(() => perform(job));

  function dismiss() {
    if (stage === 'working') running.current?.abort();
    if (running.current) setStage('hidden');
    setFailure(null);
  }

  const isRunning = () => running.current !== null;

  return { words, stage, percent, failure, busy: stage !== 'idle', isRunning, run, dismiss };
}

export type Job = ReturnType<typeof useJob>;
