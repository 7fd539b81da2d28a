import type { ReactElement, ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { MAX_NAME_LENGTH } from '../domain/limits';
import { useLocale } from '../locales/LocaleProvider';
import { MIN_TOUCH_SIZE, PAGE_PADDING, radii } from '../theme/metrics';
import { createThemedStyles, useAppTheme } from '../theme/theme';
import { textVariants } from '../theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  /** Called on Enter. The field then keeps the focus, so that a Bluetooth scanner can send the next code. */
  onSubmit?: (text: string) => void;
  /** A button beside the field. */
  children?: ReactNode;
}

export function SearchField({
  placeholder,
  value,
  onChange,
  onSubmit,
  children,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { getText } = useLocale();
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <Icon name="magnify" />
        <TextInput
          role="searchbox"
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.mutedText}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={({ nativeEvent }) => onSubmit?.(nativeEvent.text)}
          submitBehavior={onSubmit ? 'submit' : 'blurAndSubmit'}
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
        {value !== '' && (
          <IconButton icon="close" label={getText('common.clearSearch')} onPress={() => onChange('')} />
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 4,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  input: {
    ...textVariants.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
  },
}));
