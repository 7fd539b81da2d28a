import type { TextStyle } from 'react-native';

/** Each weight is its own family, since Android does not pick a loaded font by `fontWeight`. */
export const fontFamilies = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
};

export const textVariants = {
  stat: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 42 },
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  item: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export type FontWeight = keyof typeof fontFamilies;
export type TextVariant = keyof typeof textVariants;
