import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_MAX_WIDTH, PAGE_PADDING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { BackButton } from './BackButton';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useBottomInset } from './useBottomInset';

interface ScreenProps extends ScreenHeaderProps {
  /** Fixed at the bottom, within reach of a thumb and above the keyboard. */
  footer?: ReactNode;
  /** Inputs vanish on the background color, so a form gets the surface color. */
  isForm?: boolean;
  /** Set if the content lays itself out in columns, which lifts its maximum width. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The frame of every signed-in screen. A tab passes `leading={null}` to drop the back button. */
export function Screen({
  footer,
  isForm,
  isFullWidth,
  children,
  leading = <BackButton />,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <View style={[styles.screen, isForm && styles.form, { paddingTop: topInset }]}>
      <View style={[!isFullWidth && styles.column, styles.body]}>
        <ScreenHeader {...header} leading={leading} />
        <OfflineBanner />
        {children}
      </View>
      <View style={[Boolean(footer) && styles.footer, { paddingBottom: bottomInset }]}>
        {Boolean(footer) && <View style={[styles.column, styles.footerContent]}>{footer}</View>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  form: { backgroundColor: colors.surface },
  column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  footerContent: { gap: 8, paddingHorizontal: PAGE_PADDING, paddingVertical: 12 },
}));
