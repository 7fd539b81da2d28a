import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { DateRange } from '../../../domain/dateRange';
import { useLocale } from '../../../locales/LocaleProvider';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';

interface CalendarDayProps {
  date: DateData;
  range: DateRange;
  onPress: (date: string) => void;
}

export function CalendarDay({ date: { day, dateString }, range, onPress }: CalendarDayProps): ReactElement {
  const styles = useStyles();
  const { formatDate } = useLocale();
  const isFirst = dateString === range.from;
  const isLast = dateString === range.to;
  const isBoundary = isFirst || isLast;
  const isInRange = dateString >= range.from && dateString <= range.to;

  return (
    <Touchable
      aria-label={formatDate(dateString)}
      aria-selected={isInRange}
      onPress={() => onPress(dateString)}
      style={[styles.cell, isInRange && styles.inRange, isFirst && styles.first, isLast && styles.last]}
    >
      <View style={[styles.label, isBoundary && styles.boundary]}>
        <Text
          weight={isBoundary ? 'bold' : 'medium'}
          color={isBoundary ? 'onPrimary' : 'text'}
          align="center"
          isNumeric
        >
          {day}
        </Text>
      </View>
    </Touchable>
  );
}

const RADIUS = MIN_TOUCH_SIZE / 2;

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { alignSelf: 'stretch' },
  inRange: { backgroundColor: colors.summary },
  first: { borderTopLeftRadius: RADIUS, borderBottomLeftRadius: RADIUS },
  last: { borderTopRightRadius: RADIUS, borderBottomRightRadius: RADIUS },
  label: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: RADIUS },
  boundary: { backgroundColor: colors.primary },
}));
