import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useIsInteractive } from '../../hooks/useIsInteractive';
import { PAGE_PADDING, radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon, type IconName } from '../Icon';
import { Fill, Row } from '../layout/Stack';
import { useBottomInset } from '../layout/useBottomInset';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const VISIBLE_MS = 4_000;
const VISIBLE_WITH_ACTION_MS = 7_000;
const TOP_OFFSET = 2;
/** Clears the tab bar and the main button of a footer. */
const BOTTOM_OFFSET = 76;

export interface ToastContent {
  title: string;
  message?: string;
  icon?: IconName;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

let visibleContent: ToastContent | null = null;

function clearVisibleContent(): void {
  visibleContent = null;
}

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: content.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
    onShow: () => (visibleContent = content),
    onHide: clearVisibleContent,
  });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastCard({ title, message, icon = 'check', isError, action }: ToastContent): ReactElement {
  const styles = useStyles();
  const runAction = (): void => {
    hideToast();
    action?.onPress();
  };

  // A screen reader must not speak store data over the lock.
  const isInteractive = useIsInteractive();
  useEffect(() => {
    if (isInteractive)
      AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
  }, [isInteractive, message, title]);

  return (
    <Row gap={12} style={styles.card}>
      <View style={[styles.iconFrame, isError && styles.errorIconFrame]}>
        <Icon
          name={isError ? 'exclamation-thick' : icon}
          size={20}
          color={isError ? 'onError' : 'onButton'}
        />
      </View>
      <Fill>
        <Text weight="semibold" color="onInverse" numberOfLines={3}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color="onInverse" numberOfLines={2}>
            {message}
          </Text>
        )}
      </Fill>
      {action && (
        <Touchable onPress={runAction}>
          <Text weight="semibold" color="inverseAction" align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_CONFIG = {
  // The library only moves a hidden toast off the screen, where screen readers would still find it.
  app: ({ isVisible, props }: ToastConfigParams<ToastContent>) => isVisible && <ToastCard {...props} />,
};

interface ToastHostProps {
  position: 'top' | 'bottom';
  /** The width at the left of the safe area that a toast leaves uncovered. */
  leftOffset: number;
}

export function ToastHost({ position, leftOffset }: ToastHostProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  useEffect(() => clearVisibleContent, []);
  // The library reads `position` only when a toast is shown.
  useEffect(() => {
    if (visibleContent) showToast(visibleContent);
  }, [position]);

  return (
    <View style={[styles.host, { left: insets.left + leftOffset, right: insets.right }]}>
      <Toast
        config={TOAST_CONFIG}
        type="app"
        position={position}
        topOffset={TOP_OFFSET + insets.top}
        bottomOffset={BOTTOM_OFFSET + bottomInset}
        avoidKeyboard={false}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    marginHorizontal: PAGE_PADDING,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 480,
    minHeight: 56,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.inverse,
  },
  iconFrame: { padding: 7, borderRadius: radii.pill, backgroundColor: colors.button },
  errorIconFrame: { backgroundColor: colors.error },
}));
