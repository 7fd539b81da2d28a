import { type ReactElement, useRef } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { radii } from '../../theme/metrics';
import { createThemedStyles, useAppTheme } from '../../theme/theme';
import { textVariants } from '../../theme/typography';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  label: string;
  hint: string;
  error?: string;
  code: string;
  /** Ignores input and keeps the keyboard open. */
  isReadOnly: boolean;
  onChange: (code: string) => void;
}

/** Drops a paste's spaces. Digits added to a full code start a new one, and a pasted code replaces a partial one. */
function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isNewCode = previousCode.length === CODE_LENGTH && digits.length > CODE_LENGTH;
  return (isNewCode ? digits.replace(previousCode, '') : digits).slice(-CODE_LENGTH);
}

export function CodeField({ code, isReadOnly, onChange, ...frameProps }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const inputRef = useRef<OtpInputRef>(null);
  const isInvalid = frameProps.error !== undefined;

  function handleChangeText(text: string): void {
    const nextCode = parseCodeInput(text, code);
    if (!isReadOnly && nextCode !== code) inputRef.current?.setValue(nextCode);
  }

  return (
    <FieldFrame {...frameProps}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={CODE_LENGTH}
        type="numeric"
        focusColor={isInvalid ? colors.error : colors.primary}
        onTextChange={onChange}
        textProps={{ maxFontSizeMultiplier: 1.5 }}
        textInputProps={{
          'aria-label': frameProps.label,
          autoComplete: 'one-time-code',
          // The library's own limit would cut "123 456" before its last digit.
          maxLength: undefined,
          onChangeText: handleChangeText,
        }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: isInvalid ? styles.invalidBox : styles.box,
          pinCodeTextStyle: styles.digit,
          focusStickStyle: styles.caret,
        }}
      />
    </FieldFrame>
  );
}

const BOX_SHAPE = { flex: 1, height: 56, borderRadius: radii.input, borderWidth: 2 };

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { gap: 6 },
  box: { ...BOX_SHAPE, borderColor: colors.input, backgroundColor: colors.input },
  invalidBox: { ...BOX_SHAPE, borderColor: colors.error, backgroundColor: colors.surface },
  digit: { ...textVariants.title, color: colors.text },
  caret: { height: 24 },
}));
