import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
}

export function Row({ gap = 8, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[styles.row, { gap }, style]} />;
}

export function Column({ gap = 8, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[{ gap }, style]} />;
}

/** Takes the space that its siblings leave. */
export function Fill({ gap = 0, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[styles.fill, { gap }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
