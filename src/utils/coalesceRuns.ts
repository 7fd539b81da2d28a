/**
 * Wraps `task` so that its runs never overlap. Calls made during a run share one further run.
 * Each call's promise settles with a run that started at or after that call.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  let queuedRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    queuedRun = null;
    activeRun = task().finally(() => {
      activeRun = null;
    });
    return activeRun;
  }

  return () => {
    if (queuedRun) return queuedRun;
    if (!activeRun) return startRun();
    queuedRun = activeRun.then(startRun, startRun);
    return queuedRun;
  };
}
