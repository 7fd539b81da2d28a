import { MAX_LINE_QTY, MAX_PRICE_CENTS } from './limits';
import { BASIS_POINTS_PER_WHOLE, parseDecimal } from './money';

type NumberInputError = 'required' | 'invalid' | 'ambiguous_number' | 'out_of_range';
export type NumberInput =
  { value: number; error?: undefined } | { value?: undefined; error: NumberInputError };

/** "1.234" and "1,234" are a thousand in one language and a fraction in the other. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Each pattern captures the integer part and the optional fraction. */
const DECIMAL_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/, // 12  12,5  12.50
  /^()[.,](\d{1,2})$/, // ,50
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/, // 1.234,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/, // 1,234.50
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{1,2}))?$/, // 1 234,50
];

function parseDecimalInput(text: string, maxHundredths: number): NumberInput {
  if (text === '') return { error: 'required' };
  if (AMBIGUOUS_PATTERN.test(text)) return { error: 'ambiguous_number' };

  const match = DECIMAL_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return { error: 'invalid' };

  const [, integerPart = '', fractionDigits = ''] = match;
  const value = parseDecimal(`${integerPart.replace(/\D/g, '')}.${fractionDigits}`);
  return value > maxHundredths ? { error: 'out_of_range' } : { value };
}

/** Parses an amount as staff type it, such as "12,50 €", to cents. */
export function parseAmountInput(text: string, maxCents: number = MAX_PRICE_CENTS): NumberInput {
  return parseDecimalInput(text.replace(/^\s*€|€\s*$/, '').trim(), maxCents);
}

/** Parses a percentage as staff type it, such as "12.5 %", to basis points. */
export function parsePercentInput(text: string): NumberInput {
  return parseDecimalInput(text.replace(/%\s*$/, '').trim(), BASIS_POINTS_PER_WHOLE);
}

/** Parses a typed line quantity. 0 is valid and removes the line. */
export function parseQuantityInput(text: string): NumberInput {
  const digits = text.trim();
  if (digits === '') return { error: 'required' };
  if (!/^\d+$/.test(digits)) return { error: 'invalid' };
  const value = Number(digits);
  return value > MAX_LINE_QTY ? { error: 'out_of_range' } : { value };
}
