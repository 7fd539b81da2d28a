import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Column } from '../components/layout/Stack';
import { StateMessage } from '../components/layout/StateMessage';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { useLocale } from '../locales/LocaleProvider';
import { createThemedStyles } from '../theme/theme';

interface RecoveryScreenProps {
  onRetry: () => void;
  /** A button for a failure that Retry does not fix. */
  secondaryAction?: ReactNode;
}

export function RecoveryScreen({ onRetry, secondaryAction }: RecoveryScreenProps): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  return (
    <OverlayHost>
      <View style={styles.screen}>
        <StateMessage
          icon="lifebuoy"
          title={getText('login.recoveryTitle')}
          message={getText('login.recoveryMessage')}
        >
          <Column gap={12} style={styles.actions}>
            <Button label={getText('common.retry')} icon="refresh" onPress={onRetry} />
            {secondaryAction}
          </Column>
        </StateMessage>
      </View>
    </OverlayHost>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
  actions: { minWidth: 220 },
}));
