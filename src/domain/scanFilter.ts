import { normalizeBarcode } from './barcodes';

const RESCAN_INTERVAL_MS = 1_000;

/**
 * The camera reports a code in every frame that shows it. The returned predicate accepts a code
 * only if it has been out of the frame for `RESCAN_INTERVAL_MS`.
 */
export function createScanFilter(): (code: string, timestampMs: number) => boolean {
  const lastSeenMsByCode = new Map<string, number>();

  return (code, timestampMs) => {
    const key = normalizeBarcode(code) ?? code;
    const lastSeenMs = lastSeenMsByCode.get(key);
    lastSeenMsByCode.set(key, timestampMs);
    return lastSeenMs === undefined || timestampMs - lastSeenMs >= RESCAN_INTERVAL_MS;
  };
}
