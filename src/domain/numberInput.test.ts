import { parseAmountInput, parsePercentInput, parseQuantityInput } from './numberInput';

describe('parseAmountInput', () => {
  it.each([
    ['12,50', 1250],
    ['12.50', 1250],
    ['12,5', 1250],
    ['12', 1200],
    [',50', 50],
    [' 12,50 € ', 1250],
    ['€ 12.50', 1250],
    ['1.234,50', 123_450],
    ['1,234.50', 123_450],
    ['1\u00a0234,50', 123_450],
    ['999999.99', 99_999_999],
  ])('converts %j to %i cents', (text, value) => {
    expect(parseAmountInput(text)).toEqual({ value });
  });

  it.each([
    ['', 'required'],
    ['1.234', 'ambiguous_number'],
    ['1,234', 'ambiguous_number'],
    ['0.125', 'invalid'],
    ['-5', 'invalid'],
    ['1e3', 'invalid'],
    ['12 50', 'invalid'],
    ['1.23.4', 'invalid'],
    ['1000000', 'out_of_range'],
  ])('refuses %j with %s', (text, error) => {
    expect(parseAmountInput(text)).toEqual({ error });
  });
});

describe('parsePercentInput', () => {
  it.each([
    ['0', { value: 0 }],
    ['12,5 %', { value: 1_250 }],
    ['100', { value: 10_000 }],
    ['100.01', { error: 'out_of_range' }],
  ])('converts %j to %j', (text, expected) => {
    expect(parsePercentInput(text)).toEqual(expected);
  });
});

describe('parseQuantityInput', () => {
  it.each([
    [' 12 ', { value: 12 }],
    ['0', { value: 0 }],
    ['99999', { value: 99_999 }],
    ['100000', { error: 'out_of_range' }],
    ['8412345000010', { error: 'out_of_range' }],
    ['1.5', { error: 'invalid' }],
    ['', { error: 'required' }],
  ])('converts %j to %j', (text, expected) => {
    expect(parseQuantityInput(text)).toEqual(expected);
  });
});
