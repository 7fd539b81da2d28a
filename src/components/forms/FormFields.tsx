import type { ReactElement } from 'react';
import {
  type Control,
  Controller,
  type FieldError,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useLocale } from '../../locales/LocaleProvider';
import type { MessageKey } from '../../locales/messages';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

interface ControlledProps<TValues extends FieldValues, TName extends FieldPath<TValues>> {
  control: Control<TValues>;
  name: TName;
}

/** The message of a form error is a message key. */
function useErrorText(): (error: FieldError | undefined) => string | undefined {
  const { getText } = useLocale();
  return (error) => (error?.message ? getText(error.message as MessageKey) : undefined);
}

/** An `error` prop replaces the form's own message, for a text that needs values. */
export function FormTextField<TValues extends FieldValues>({
  control,
  name,
  error,
  ...props
}: ControlledProps<TValues, FieldPath<TValues>> & TextFieldProps): ReactElement {
  const getErrorText = useErrorText();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={error ?? getErrorText(fieldState.error)}
        />
      )}
    />
  );
}

export function FormSelectField<TValues extends FieldValues, TName extends FieldPath<TValues>>({
  control,
  name,
  ...props
}: ControlledProps<TValues, TName> &
  Omit<SelectFieldProps<FieldPathValue<TValues, TName>>, 'value' | 'onChange'>): ReactElement {
  const getErrorText = useErrorText();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <SelectField
          {...props}
          value={field.value}
          onChange={field.onChange}
          error={getErrorText(fieldState.error)}
        />
      )}
    />
  );
}
