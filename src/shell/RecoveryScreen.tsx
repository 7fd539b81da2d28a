import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { StateMessage } from '../components/layout/StateMessage';
import { useLocale } from '../locales/LocaleProvider';
import { createThemedStyles } from '../theme/theme';

export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useStyles();
  const { getText } = useLocale();
  return (
    <View style={styles.screen}>
      <StateMessage
        icon="lifebuoy"
        title={getText('login.recoveryTitle')}
        message={getText('login.recoveryMessage')}
      >
        <Button label={getText('common.retry')} icon="refresh" onPress={onRetry} />
      </StateMessage>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
