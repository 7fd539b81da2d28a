import { type ApiClient, REQUEST_TIMEOUT_MS } from './client';

interface IdleTimeout {
  signal: AbortSignal;
  /** Call it on each progress event. */
  restartTimer: (timeoutMs?: number) => void;
}

/** Runs a transfer whose `signal` aborts when its timer expires, or when the client's own signal aborts. */
export async function runWithIdleTimeout<T>(
  client: ApiClient,
  runTransfer: (timeout: IdleTimeout) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const clientSignal = client.defaults.signal;
  const abortTransfer = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(timeoutMs = REQUEST_TIMEOUT_MS): void {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, timeoutMs);
  }

  if (clientSignal?.aborted) abortTransfer();
  clientSignal?.addEventListener?.('abort', abortTransfer);
  restartTimer();
  try {
    return await runTransfer({ signal: controller.signal, restartTimer });
  } finally {
    clearTimeout(timer);
    clientSignal?.removeEventListener?.('abort', abortTransfer);
  }
}
