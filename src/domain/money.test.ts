import * as fc from 'fast-check';
import { calculatePercentage, parseDecimal, serializeDecimal } from './money';

const centsArbitrary = fc.integer({ min: 0, max: 9_999_999_999 });

describe('parseDecimal', () => {
  it.each([
    ['17.00', 1700],
    ['17.5', 1750],
    ['17', 1700],
    ['0.07', 7],
    ['1.15', 115],
  ])('converts %s to %i', (decimal, expected) => {
    expect(parseDecimal(decimal)).toBe(expected);
  });

  it('inverts serializeDecimal', () => {
    fc.assert(
      fc.property(centsArbitrary, (cents) => {
        expect(parseDecimal(serializeDecimal(cents))).toBe(cents);
      }),
      { seed: 1 },
    );
  });
});

describe('serializeDecimal', () => {
  it.each([
    [0, '0.00'],
    [7, '0.07'],
    [1750, '17.50'],
    [9_999_999_999, '99999999.99'],
  ])('converts %i to %s', (hundredths, expected) => {
    expect(serializeDecimal(hundredths)).toBe(expected);
  });
});

describe('calculatePercentage', () => {
  it.each([
    [115, 9_000, 104],
    [3_050, 300, 92],
    [1, 4_999, 0],
    [1, 5_000, 1],
  ])('rounds %i cents at %i basis points half up to %i', (cents, basisPoints, expected) => {
    expect(calculatePercentage(cents, basisPoints)).toBe(expected);
  });

  it('equals BigInt arithmetic up to the order total limit', () => {
    fc.assert(
      fc.property(centsArbitrary, fc.integer({ min: 0, max: 10_000 }), (cents, basisPoints) => {
        const expected = (BigInt(cents) * BigInt(basisPoints) + 5_000n) / 10_000n;
        expect(calculatePercentage(cents, basisPoints)).toBe(Number(expected));
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });
});
