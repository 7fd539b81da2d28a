import {
  createContext,
  forwardRef,
  type ReactElement,
  useCallback,
  useContext,
  useMemo,
  useRef,
} from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Dropdown, type DropdownInputProps, type DropdownRef } from 'react-native-paper-dropdown';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { radii } from '../../theme/metrics';
import { createThemedStyles, useAppTheme } from '../../theme/theme';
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

/** Paper's menu closes on the Android back button, but lets the event go on to close the screen. */
function MenuBackHandler({ onPress }: { onPress: () => void }): null {
  useAndroidBackButton(onPress);
  return null;
}

/** A dropdown for a short list. Use `OptionSheet` for a long one. */
export function SelectField<T>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: SelectFieldProps<T>): ReactElement {
  const styles = useStyles();
  const theme = useAppTheme();
  const dropdownRef = useRef<DropdownRef>(null);
  const renderMenuHeader = useCallback(
    () => <MenuBackHandler onPress={() => dropdownRef.current?.blur()} />,
    [],
  );
  // Paper's menu drops a tap that arrives while it animates, which it also does on mount.
  const menuTheme = useMemo(() => ({ ...theme, animation: { scale: 0 } }), [theme]);
  // Dropdown takes only non-empty strings as values, so it is given each option's index.
  const selectedIndex = options.findIndex((option) => option.value === value);

  function handleSelect(index: string | undefined): void {
    const option = options[Number(index)];
    if (option) onChange(option.value);
  }

  return (
    <FieldFrame {...field}>
      <FieldContext value={{ ...field, valueLabel: options[selectedIndex]?.label }}>
        <ThemeProvider theme={menuTheme}>
          <Dropdown
            ref={dropdownRef}
            menuContentStyle={styles.menu}
            options={options.map(({ label }, index) => ({ label, value: String(index) }))}
            value={String(selectedIndex)}
            onSelect={handleSelect}
            placeholder={placeholder}
            disabled={field.isDisabled}
            CustomMenuHeader={renderMenuHeader}
            statusBarHeight={0}
            Touchable={DropdownButton}
            CustomDropdownInput={DropdownValue}
          />
        </ThemeProvider>
      </FieldContext>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  menu: {
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
    shadowColor: 'transparent',
  },
}));
