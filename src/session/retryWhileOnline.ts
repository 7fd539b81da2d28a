import type { NetworkMonitor } from '../services/device/network';
import { coalesceRuns } from '../utils/coalesceRuns';

const RETRY_DELAY_MS = 15_000;

/**
 * Runs `task` whenever the network connects, and at an interval, until it resolves to true.
 * Returns a function that stops the retries.
 */
export function retryWhileOnline(network: NetworkMonitor, task: () => Promise<boolean>): () => void {
  let isConnected = false;
  let isFinished = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const runTask = coalesceRuns(async () => {
    clearTimeout(retryTimer);
    if (isFinished || !isConnected) return;
    if (await task().catch(() => false)) isFinished = true;
    if (!isFinished) retryTimer = setTimeout(runTask, RETRY_DELAY_MS);
  });

  const unsubscribe = network.subscribe((isNowConnected) => {
    isConnected = isNowConnected;
    void runTask();
  });

  return () => {
    isFinished = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
