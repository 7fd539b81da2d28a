import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { createThemedStyles, useAppTheme } from '../../theme/theme';

/** A card whose edge repeats the color of its status badge. */
export function StripedCard({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { tones } = useAppTheme();
  return (
    <View style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: tones[tone].border }]} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.largeCard,
    backgroundColor: colors.surface,
  },
  stripe: { width: 6 },
  content: { flex: 1, gap: 6, paddingVertical: 12, paddingLeft: 14, paddingRight: 16 },
}));
