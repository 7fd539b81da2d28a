import { string, type StringSchema } from 'yup';
import { countCodePoints, MAX_NAME_LENGTH } from '../../domain/limits';
import { parseAmountInput, parsePercentInput } from '../../domain/numberInput';
import type { MessageKey } from '../../locales/messages';

type TextSchema = StringSchema<string>;

/** Builds the schema of a text input from a function that returns the key of its error, if any. */
export function buildTextSchema(findError: (text: string) => MessageKey | undefined): TextSchema {
  return string()
    .defined()
    .test((text, context) => {
      const message = findError(text);
      return message === undefined || context.createError({ message });
    });
}

export function buildNameSchema({ isOptional = false } = {}): TextSchema {
  return buildTextSchema((text) => {
    if (text.trim() === '') return isOptional ? undefined : 'validation.required';
    return countCodePoints(text.trim()) > MAX_NAME_LENGTH ? 'validation.nameTooLong' : undefined;
  });
}

export function buildAmountSchema({ isOptional = false } = {}): TextSchema {
  return buildTextSchema((text) => {
    const { error } = parseAmountInput(text);
    return error === undefined || (error === 'required' && isOptional)
      ? undefined
      : `validation.amount.${error}`;
  });
}

export function buildPercentSchema(): TextSchema {
  return buildTextSchema((text) => parsePercentInput(text).error && 'validation.percent');
}

interface IntegerRules {
  min: number;
  max: number;
  errorKey: MessageKey;
  isOptional?: boolean;
}

export function buildIntegerSchema({ min, max, errorKey, isOptional }: IntegerRules): TextSchema {
  return buildTextSchema((text) => {
    if (isOptional && text.trim() === '') return undefined;
    const isValid = /^-?\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max;
    return isValid ? undefined : errorKey;
  });
}
