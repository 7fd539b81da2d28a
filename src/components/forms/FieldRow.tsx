import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const FIELD_MIN_WIDTH = 135;

/** Short fields, two to a line unless the system's text size leaves no room. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale, width } = useWindowDimensions();
  const cellStyle = [styles.cell, { minWidth: Math.min(FIELD_MIN_WIDTH * fontScale, width / 2) }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
