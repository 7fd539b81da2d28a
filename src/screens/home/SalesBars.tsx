import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocale } from '../../locales/LocaleProvider';
import { useAppTheme } from '../../theme/theme';

const BAR_WIDTH_RATIO = 0.68;
/** Keeps a small sale visible beside a very large one. */
const MIN_BAR_HEIGHT = 3;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SalesBarsProps {
  dailyCents: number[];
  axisMaxCents: number;
  selectedIndex: number;
  /** Describes the selected day to screen readers. */
  selectedText: string;
  onSelect: (index: number) => void;
}

/** The whole plot is one control, since a bar is narrower than a touch target. */
export function SalesBars({
  dailyCents,
  axisMaxCents,
  selectedIndex,
  selectedText,
  onSelect,
}: SalesBarsProps): ReactElement {
  const { colors } = useAppTheme();
  const { getText } = useLocale();
  const [width, setWidth] = useState(0);
  const height = useIsTablet() ? 160 : 84;
  const slotWidth = width / dailyCents.length;

  function selectDay(index: number): void {
    onSelect(Math.max(0, Math.min(dailyCents.length - 1, index)));
  }

  function renderBar(cents: number, index: number): ReactElement | null {
    if (cents === 0) return null;
    const barHeight = Math.max(MIN_BAR_HEIGHT, (height * cents) / axisMaxCents);
    return (
      <Rect
        key={index}
        x={slotWidth * (index + (1 - BAR_WIDTH_RATIO) / 2)}
        y={height - barHeight}
        width={slotWidth * BAR_WIDTH_RATIO}
        height={barHeight}
        rx={Math.min(4, barHeight / 2)}
        fill={index === selectedIndex ? colors.onSelected : colors.button}
      />
    );
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={getText('home.sales.chart')}
      aria-valuetext={selectedText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectDay(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => selectDay(Math.floor(nativeEvent.locationX / slotWidth))}
    >
      <View style={styles.plot}>
        <Svg width={width} height={height}>
          {[0.5, height / 2, height - 0.5].map((y) => (
            <Line key={y} x2={width} y1={y} y2={y} stroke={colors.input} />
          ))}
          {dailyCents.map(renderBar)}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ plot: { pointerEvents: 'none' } });
