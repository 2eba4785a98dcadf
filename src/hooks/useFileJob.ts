import {useEffect, useRef, useState} from 'react';
import {Refusal, type RefusalReason} from '../store/backup/refusal';
import type {OnProgress} from '../store/backup/zipWriter';

export type FileJob =
  | {status: 'idle'}
  | {status: 'running'; percent: number; cancel(): void}
  /** With no refusal, it was the device that failed. */
  | {status: 'failed'; refusal?: RefusalReason};

/** Runs one long piece of file work at a time. Leaving the screen cancels it. */
export function useFileJob() {
  const [job, setJob] = useState<FileJob>({status: 'idle'});
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  async function run(work: (onProgress: OnProgress) => Promise<void>) {
    if (running.current) {
      return;
    }
    const controller = new AbortController();
    let shown: number | undefined;
    const onProgress: OnProgress = fraction => {
      if (controller.signal.aborted) {
        throw new Error('Cancelled.');
      }
      const percent = Math.floor(fraction * 100);
      if (percent !== shown) {
        shown = percent;
        setJob({status: 'running', percent, cancel: () => controller.abort()});
      }
    };
    running.current = controller;
    onProgress(0);
    try {
      await work(onProgress);
      setJob({status: 'idle'});
    } catch (error) {
      const refusal = error instanceof Refusal ? error.reason : undefined;
      setJob(
        controller.signal.aborted
          ? {status: 'idle'}
          : {status: 'failed', refusal},
      );
    }
    running.current = undefined;
  }

  return [job, run] as const;
}
