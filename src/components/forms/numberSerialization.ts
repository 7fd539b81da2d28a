import { serializeDecimal } from '../../domain/money';
import { type NumberInput, parseAmountInput } from '../../domain/numberInput';

/** Converts an input that has passed validation to an API decimal. */
export function serializeNumberInput(input: NumberInput): string {
  if (input.error !== undefined) throw new Error(`input must be valid, got the error ${input.error}`);
  return serializeDecimal(input.value);
}

export function serializeAmountInput(text: string): string {
  return serializeNumberInput(parseAmountInput(text));
}
