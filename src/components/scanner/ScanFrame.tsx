import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';

const CORNERS_PATH =
  'M3 52V25A22 22 0 0 1 25 3H52 M248 3H275A22 22 0 0 1 297 25V52 M297 248V275A22 22 0 0 1 275 297H248 M52 297H25A22 22 0 0 1 3 275V248';

/** The aiming guide. It shrinks when a result card leaves it less room. */
export function ScanFrame(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox="0 0 300 300">
        <Path d={CORNERS_PATH} fill="none" stroke={colors.onInverse} strokeWidth={5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, width: 300, maxHeight: 300, pointerEvents: 'none' } });
