import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { showFieldErrors } from './showFieldErrors';

interface FormSubmit {
  submitForm: () => Promise<void>;
  /** The failure of the last save, unless it is shown under a field. */
  submitError: unknown;
}

/** Validates `form` and calls `saveValues`. A failure leaves the values as they were typed. */
export function useFormSubmit<TValues extends FieldValues>(
  form: UseFormReturn<TValues>,
  saveValues: (values: TValues) => Promise<unknown>,
): FormSubmit {
  const [submitError, setSubmitError] = useState<unknown>(null);
  // A second tap can arrive before the render that disables the button.
  const isSavingRef = useRef(false);

  async function submitValues(values: TValues): Promise<void> {
    Keyboard.dismiss();
    setSubmitError(null);
    await saveValues(values).catch((error: unknown) => {
      if (!showFieldErrors(form, error)) setSubmitError(error);
    });
  }

  async function submitForm(): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    try {
      await form.handleSubmit(submitValues)();
    } finally {
      isSavingRef.current = false;
    }
  }

  return { submitForm, submitError };
}
