import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

interface GroupedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Makes the rows of a virtualized list look like one `RowGroup`. */
export function GroupedRow({ index, rowCount, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
