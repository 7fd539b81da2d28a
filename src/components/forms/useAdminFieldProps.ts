import { useEffect } from 'react';
import type { Control, FieldValues, UseFormReturn } from 'react-hook-form';
import { useIsAdmin } from '../../queries/adminAccess';

/**
 * Returns the props that make a form's fields read-only for a manager. After a 403 it also resets the
 * form, so that the refused values are not taken for the store's.
 */
export function useAdminFieldProps<TValues extends FieldValues>({
  control,
  reset,
}: UseFormReturn<TValues>): { control: Control<TValues>; isDisabled: boolean } {
  const isAdmin = useIsAdmin();
  useEffect(() => {
    if (!isAdmin) reset();
  }, [isAdmin, reset]);
  return { control, isDisabled: !isAdmin };
}
