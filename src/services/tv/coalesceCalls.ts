import {Mutex} from 'async-mutex';

/**
 * Runs `task` once at a time. Calls during a run share one further run, so each
 * call resolves after a run that began after the call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
