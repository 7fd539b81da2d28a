import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Text } from '../Text';
import { FormTextField } from './FormFields';

/** A numeric input that ends with its unit. It has a decimal keypad unless `keyboardType` is set. */
export function FormNumberField<TValues extends FieldValues>({
  unit,
  ...props
}: ComponentProps<typeof FormTextField<TValues>> & { unit: string }): ReactElement {
  return (
    <FormTextField keyboardType="decimal-pad" trailing={<Text color="mutedText">{unit}</Text>} {...props} />
  );
}
