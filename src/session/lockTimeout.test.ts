import { hasLockTimeoutElapsed } from './lockTimeout';

describe('hasLockTimeoutElapsed', () => {
  it.each([
    ['just under 5 minutes', 299_999, 299_999, false],
    ['5 minutes', 300_000, 300_000, true],
    ['a minute of device sleep', 60_000, 1_000, false],
    ['an hour of device sleep', 3_600_000, 1_000, true],
    ['a one-second correction of the clock', 59_000, 60_000, false],
    ['a clock set back to before the start', -1, 500, true],
    ['an hour with the clock set back by 59 minutes', 60_000, 3_600_000, true],
    ['device sleep with the clock set back to less than the time awake', 60_000, 90_000, true],
  ])('after %s (wall %d ms, monotonic %d ms) returns %s', (_, wallMs, monotonicMs, expected) => {
    expect(hasLockTimeoutElapsed({ wallMs: 0, monotonicMs: 0 }, { wallMs, monotonicMs })).toBe(expected);
  });
});
