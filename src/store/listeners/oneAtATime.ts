/**
 * Runs `job` so that runs never overlap. Calls made during a run lead to one more
 * run after it, and every caller hears how the last run ended.
 */
export function oneAtATime(job: () => Promise<void>): () => Promise<void> {
  let current: Promise<void> = Promise.resolve();
  let queued: Promise<void> | undefined;
  const start = () => {
    queued = undefined;
    return job();
  };
  return () => {
    queued ??= current = current.then(start, start);
    return queued;
  };
}
