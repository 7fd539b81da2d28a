import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useAppTheme } from '../theme/theme';
import { fontFamilies, type FontWeight, type TextVariant, textVariants } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Uses tabular figures, so that amounts line up. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isNumeric,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <NativeText
      {...props}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ numeric: { fontVariant: ['tabular-nums'] } });
