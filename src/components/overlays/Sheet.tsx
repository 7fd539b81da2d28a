import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocale } from '../../locales/LocaleProvider';
import { PAGE_PADDING, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { IconButton } from '../IconButton';
import { Fill, Row } from '../layout/Stack';
import { useBottomInset } from '../layout/useBottomInset';
import { Text } from '../Text';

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
  const { getText } = useLocale();
  const isTablet = useIsTablet();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={props.onClose}
        overlayAccessibilityLabel={getText('common.dismiss')}
        style={!isTablet && styles.bottomAnchor}
        contentContainerStyle={[styles.container, props.hasList && styles.fill]}
      >
        <SheetContent {...props} />
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bottomAnchor: { justifyContent: 'flex-end', marginBottom: 0 },
  container: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '90%',
    alignSelf: 'center',
    shadowColor: 'transparent',
  },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.largeCard,
    borderTopRightRadius: radii.largeCard,
    backgroundColor: colors.surface,
  },
  dialog: { borderRadius: radii.largeCard },
  header: { paddingLeft: PAGE_PADDING, paddingRight: 6, paddingVertical: 8 },
  section: { gap: 10, paddingHorizontal: PAGE_PADDING, paddingBottom: 16 },
}));
