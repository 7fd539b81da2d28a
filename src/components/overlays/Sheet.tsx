import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocale } from '../../locales/LocaleProvider';
import { PAGE_PADDING, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { Fill, Row } from '../layout/Stack';
import { useBottomInset } from '../layout/useBottomInset';
import { Text } from '../Text';
import { Overlay } from './Overlay';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** The buttons, fixed under the content. */
  footer?: ReactNode;
  /** Set if `children` scroll by themselves. The sheet then takes most of the screen's height. */
  hasList?: boolean;
  children: ReactNode;
}

function SheetContent({ title, onClose, footer, hasList, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  const isTablet = useIsTablet();
  const bottomInset = useBottomInset();

  return (
    <View
      role="dialog"
      aria-label={title}
      style={[
        styles.sheet,
        hasList && styles.fill,
        isTablet ? styles.dialog : { paddingBottom: bottomInset },
      ]}
    >
      <Row style={styles.header}>
        <Fill>
          <Text role="heading" variant="section" weight="bold">
            {title}
          </Text>
        </Fill>
        <IconButton icon="close" label={getText('common.close')} onPress={onClose} />
      </Row>
      {hasList ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
          {children}
        </ScrollView>
      )}
      {Boolean(footer) && <View style={styles.section}>{footer}</View>}
    </View>
  );
}

/** A modal that is open while it is mounted: at the bottom of a phone, in the middle of a tablet. */
export function Sheet(props: SheetProps): ReactElement {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { top: topInset } = useSafeAreaInsets();

  // Not Paper's Modal: on iOS it splits the container's style over two views, which collapses a list.
  return (
    <Overlay onClose={props.onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={props.onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View style={[styles.frame, isTablet && styles.centered, { marginTop: topInset }]}>
        <SheetContent {...props} />
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centered: { justifyContent: 'center' },
  fill: { flex: 1 },
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '90%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.largeCard,
    borderTopRightRadius: radii.largeCard,
    backgroundColor: colors.surface,
  },
  dialog: { borderRadius: radii.largeCard },
  header: { paddingLeft: PAGE_PADDING, paddingRight: 6, paddingVertical: 8 },
  section: { gap: 10, paddingHorizontal: PAGE_PADDING, paddingBottom: 16 },
}));
