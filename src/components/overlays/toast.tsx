import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useIsInteractive } from '../../hooks/useIsInteractive';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon, type IconName } from '../Icon';
import { Fill, Row } from '../layout/Stack';
import { useBottomInset } from '../layout/useBottomInset';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const VISIBLE_MS = 4_000;
const VISIBLE_WITH_ACTION_MS = 7_000;
/** Clears the tab bar and the main button of a footer. */
const BOTTOM_OFFSET = 76;

export interface ToastContent {
  title: string;
  message?: string;
  icon?: IconName;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: content.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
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

export function ToastHost(): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="app"
      position="bottom"
      bottomOffset={BOTTOM_OFFSET + bottomInset}
      avoidKeyboard={false}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    width: '92%',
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
