import { type ReactElement, useState } from 'react';
import { Icon } from '../Icon';
import { Fill } from '../layout/Stack';
import { OptionSheet } from '../overlays/OptionSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps, InputBox } from './FieldFrame';
import type { SelectFieldProps } from './SelectField';

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  placeholder?: string;
  onPress: () => void;
}

/** A field that shows a choice and opens a sheet or a system picker to change it. */
export function PickerField({ valueLabel, placeholder, onPress, ...field }: PickerFieldProps): ReactElement {
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={valueLabel ? `${field.label}: ${valueLabel}` : field.label}
        disabled={field.isDisabled}
        onPress={onPress}
      >
        <InputBox error={field.error} icon={field.icon} isDisabled={field.isDisabled}>
          <Fill>
            <Text variant="input" color={valueLabel ? 'text' : 'mutedText'} numberOfLines={1}>
              {valueLabel || placeholder}
            </Text>
          </Fill>
          {!field.isDisabled && <Icon name="chevron-down" />}
        </InputBox>
      </Touchable>
    </FieldFrame>
  );
}

/** A `SelectField` for a list of any length. */
export function SearchableSelectField<T>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<T>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
