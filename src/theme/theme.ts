import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';
import {
  type Colors,
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Tone,
  type ToneColors,
} from './colors';
import { fontFamilies } from './typography';

/** A Paper theme that also carries the app's own color tokens. */
export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Colors;
  tones: Record<Tone, ToneColors>;
}

function buildTheme(baseTheme: MD3Theme, colors: Colors, tones: AppTheme['tones']): AppTheme {
  const { surface } = colors;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    tones,
    colors: {
      ...baseTheme.colors,
      ...colors,
      primaryContainer: colors.selected,
      onPrimaryContainer: colors.onSelected,
      secondary: colors.primary,
      secondaryContainer: colors.summary,
      onSecondaryContainer: colors.text,
      onBackground: colors.text,
      onSurface: colors.text,
      surfaceVariant: colors.input,
      onSurfaceVariant: colors.secondaryText,
      outlineVariant: colors.divider,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = buildTheme(MD3LightTheme, lightColors, lightTones);
export const darkTheme = buildTheme(MD3DarkTheme, darkColors, darkTones);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Builds a style sheet for each theme, and returns a hook that picks the current one. */
export function createThemedStyles<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: AppTheme) => T,
): () => T {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useThemedStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
