import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A tinted card for totals and summaries. Its text uses the default color, for contrast. */
export function SummaryCard({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <Card style={[styles.summary, style]}>{children}</Card>;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  padded: { padding: 16, gap: 12 },
  summary: { backgroundColor: colors.summary },
}));
