import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { MessageKey } from '../../locales/messages';
import { ApiError } from '../../services/api/errors';
import type { FieldErrorCode } from '../../services/api/schema';

const MESSAGE_KEYS: Partial<Record<FieldErrorCode, MessageKey>> = {
  required: 'validation.required',
  too_long: 'validation.too_long',
  out_of_range: 'validation.out_of_range',
  duplicate: 'validation.duplicate',
  not_found: 'validation.not_found',
};

/**
 * Puts the field errors of a refused write under the form's fields of the same name.
 * Returns false if there was none, in which case the caller shows the error.
 */
export function showFieldErrors<TValues extends FieldValues>(
  form: UseFormReturn<TValues>,
  error: unknown,
): boolean {
  const allErrors = error instanceof ApiError ? (error.problem?.errors ?? []) : [];
  const fieldErrors = allErrors.filter(({ field }) => field in form.getValues());
  fieldErrors.forEach(({ field, code }, index) => {
    const message = MESSAGE_KEYS[code] ?? 'validation.invalid';
    form.setError(field as FieldPath<TValues>, { type: code, message }, { shouldFocus: index === 0 });
  });
  return fieldErrors.length > 0;
}
