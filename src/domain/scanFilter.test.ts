import { createScanFilter } from './scanFilter';

describe('createScanFilter', () => {
  it('accepts a code once in 30 consecutive frames', () => {
    const acceptScan = createScanFilter();
    const frameTimesMs = Array.from({ length: 30 }, (_, index) => index * 100);

    expect(frameTimesMs.filter((timestampMs) => acceptScan('8412345000010', timestampMs))).toEqual([0]);
  });

  it.each([
    ['the same code after 999 ms', '0012345000010', 999, false],
    ['the same code after 1000 ms', '0012345000010', 1_000, true],
    ['the 12-digit form of the same code', '012345000010', 50, false],
    ['another code', '8412345000010', 50, true],
  ])('filters %s', (_description, code, timestampMs, isAccepted) => {
    const acceptScan = createScanFilter();
    acceptScan('0012345000010', 0);

    expect(acceptScan(code, timestampMs)).toBe(isAccepted);
  });
});
