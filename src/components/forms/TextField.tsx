import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { createThemedStyles, useAppTheme } from '../../theme/theme';
import { textVariants } from '../../theme/typography';
import { FieldFrame, type FieldProps, InputBox } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** A unit or a button at the end of the input. */
  trailing?: ReactNode;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  isDisabled,
  style,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <InputBox error={error} icon={icon} isDisabled={isDisabled} isFocused={isFocused}>
        <TextInput
          aria-label={label}
          editable={!isDisabled}
          placeholderTextColor={colors.mutedText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </InputBox>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    ...textVariants.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
  },
  multiline: { minHeight: 76, maxHeight: 160, paddingVertical: 10, textAlignVertical: 'top' },
}));
