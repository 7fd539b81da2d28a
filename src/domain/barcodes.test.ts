import * as fc from 'fast-check';
import { calculateCheckDigit, normalizeBarcode, parseEanInput } from './barcodes';

function createCodeArbitrary(digitCount) {
  return fc
    .stringMatching(new RegExp(`^[0-9]{${digitCount - 1}}$`))
    .map((payload) => `${payload}${calculateCheckDigit(payload)}`);
}

describe('parseEanInput', () => {
  it.each([
    ['8412345000010', '8412345000010'],
    ['84-12345-00001-0', '8412345000010'],
    [' 8 412345 000010 ', '8412345000010'],
    ['012345000010', '0012345000010'],
    ['84123459', '84123459'],
  ])('stores %j as %s', (text, value) => {
    expect(parseEanInput(text)).toEqual({ value });
  });

  it.each([
    ['8412345000011', 'invalid_check_digit'],
    ['8412345', 'invalid_length'],
    ['08412345000010', 'invalid_length'],
    ['8,41235E+12', 'invalid'],
    ['', 'invalid'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseEanInput(text)).toEqual({ error });
  });

  it('detects every single-digit error', () => {
    fc.assert(
      fc.property(
        createCodeArbitrary(13),
        fc.nat(12),
        fc.integer({ min: 1, max: 9 }),
        (ean, index, offset) => {
          const mistypedEan =
            ean.slice(0, index) + ((Number(ean[index]) + offset) % 10) + ean.slice(index + 1);
          expect(parseEanInput(mistypedEan)).toEqual({ error: 'invalid_check_digit' });
        },
      ),
      { seed: 1 },
    );
  });
});

describe('normalizeBarcode', () => {
  it.each([
    ['8412345000010', '08412345000010'],
    ['84123459', '00000084123459'],
    ['010841234500001010L7', '08412345000010'],
    [']C1010841234500001010L7', '08412345000010'],
    ['(01)08412345000010(10)L7', '08412345000010'],
    ['VL-1020', null],
    ['', null],
  ])('converts %j to %j', (code, expected) => {
    expect(normalizeBarcode(code)).toBe(expected);
  });

  it('gives a UPC-A and its 13-digit form the same value', () => {
    fc.assert(
      fc.property(createCodeArbitrary(12), (upc) => {
        expect([normalizeBarcode(upc), normalizeBarcode(`0${upc}`)]).toEqual([`00${upc}`, `00${upc}`]);
      }),
      { seed: 1 },
    );
  });
});
