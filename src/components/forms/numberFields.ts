import type { StringSchema } from 'yup';
import { serializeDecimal } from '../../domain/money';
import { type NumberInput, parseAmountInput } from '../../domain/numberInput';
import type { MessageKey } from '../../locales/messages';
import { buildTextSchema } from './fieldSchemas';

interface IntegerRules {
  min: number;
  max: number;
  errorKey: MessageKey;
  isOptional?: boolean;
}

export function buildIntegerSchema({ min, max, errorKey, isOptional }: IntegerRules): StringSchema<string> {
  return buildTextSchema((text) => {
    if (isOptional && text.trim() === '') return undefined;
    const isValid = /^-?\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max;
    return isValid ? undefined : errorKey;
  });
}

/** Converts an input that has passed validation to an API decimal. */
export function serializeNumberInput(input: NumberInput): string {
  if (input.error !== undefined) throw new Error(`input must be valid, got the error ${input.error}`);
  return serializeDecimal(input.value);
}

export function serializeAmountInput(text: string): string {
  return serializeNumberInput(parseAmountInput(text));
}
