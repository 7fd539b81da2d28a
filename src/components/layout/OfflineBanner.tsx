import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../locales/LocaleProvider';
import { refreshSession } from '../../session/refreshSession';
import { useSession } from '../../session/SessionProvider';
import { PAGE_PADDING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Fill, Row } from './Stack';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const { getText } = useLocale();
  const session = useSession();
  if (useIsOnline()) return null;

  return (
    <Row gap={12} style={styles.banner}>
      <Icon name="wifi-off" color="onInverse" />
      <Fill accessible role="alert" aria-live="polite">
        <Text variant="label" color="onInverse">
          {getText('common.noConnection')}
        </Text>
        <Text variant="caption" color="onInverse">
          {getText('common.offlineHint')}
        </Text>
      </Fill>
      <Touchable onPress={() => void refreshSession(session)}>
        <Text weight="semibold" color="inverseAction">
          {getText('common.retry')}
        </Text>
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    marginBottom: 8,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 2,
    backgroundColor: colors.inverse,
  },
}));
