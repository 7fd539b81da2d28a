export const LOCK_TIMEOUT_MINUTES = 5;
const LOCK_TIMEOUT_MS = LOCK_TIMEOUT_MINUTES * 60_000;
/** Network time corrects the wall clock by less than this. */
const CLOCK_TOLERANCE_MS = 2_000;

interface ClockReading {
  /** Runs while the device sleeps, but the user can set it. */
  wallMs: number;
  /** Cannot be set, but pauses while the device sleeps. */
  monotonicMs: number;
}

export function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** True if either clock has passed the timeout, or if the wall clock was set back. */
export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const wasClockSetBack = wallElapsedMs < Math.max(0, monotonicElapsedMs - CLOCK_TOLERANCE_MS);
  return wasClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
