import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_PADDING } from '../theme/metrics';
import { Chip } from './Chip';
import type { Option } from './Option';

interface FilterChipsProps<T> {
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  /** Other chips, shown before the options. */
  children?: ReactNode;
}

export function FilterChips<T>({ options, value, onChange, children }: FilterChipsProps<T>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: 8, paddingHorizontal: PAGE_PADDING, paddingBottom: 4 },
});
