import { createContext, forwardRef, type ReactElement, useContext } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { Dropdown, type DropdownInputProps } from 'react-native-paper-dropdown';
import { Icon } from '../Icon';
import { Fill } from '../layout/Stack';
import type { Option } from '../Option';
import { Text } from '../Text';
import { FieldFrame, type FieldProps, InputBox } from './FieldFrame';

export interface SelectFieldProps<T> extends FieldProps {
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
  placeholder?: string;
}

/** Dropdown passes none of the field's own props to its custom parts. */
const FieldContext = createContext<FieldProps & { valueLabel?: string }>({ label: '' });

const DropdownButton = forwardRef<View, PressableProps>(function DropdownButton(props, ref) {
  const { label, valueLabel } = useContext(FieldContext);
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={valueLabel === undefined ? label : `${label}: ${valueLabel}`}
      {...props}
    />
  );
});

function DropdownValue({ selectedLabel, placeholder }: DropdownInputProps): ReactElement {
  const { error, icon, isDisabled } = useContext(FieldContext);
  return (
    <InputBox error={error} icon={icon} isDisabled={isDisabled}>
      <Fill>
        <Text variant="input" color={selectedLabel === undefined ? 'mutedText' : 'text'} numberOfLines={1}>
          {selectedLabel ?? placeholder}
        </Text>
      </Fill>
      {!isDisabled && <Icon name="chevron-down" />}
    </InputBox>
  );
}

/** A dropdown for a short list. Use `OptionSheet` for a long one. */
export function SelectField<T>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectFieldProps<T>): ReactElement {
  // Dropdown takes only non-empty strings as values, so it is given each option's index.
  const selectedIndex = options.findIndex((option) => option.value === value);

  function handleSelect(index: string | undefined): void {
    const option = options[Number(index)];
    if (option) onChange(option.value);
  }

  return (
    <FieldFrame {...field}>
      <FieldContext value={{ ...field, valueLabel: options[selectedIndex]?.label }}>
        <Dropdown
          options={options.map(({ label }, index) => ({ label, value: String(index) }))}
          value={String(selectedIndex)}
          onSelect={handleSelect}
          placeholder={placeholder}
          disabled={field.isDisabled}
          hideMenuHeader
          statusBarHeight={0}
          Touchable={DropdownButton}
          CustomDropdownInput={DropdownValue}
        />
      </FieldContext>
    </FieldFrame>
  );
}
