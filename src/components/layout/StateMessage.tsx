import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../locales/LocaleProvider';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface StateMessageProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  /** The button that does it. */
  children?: ReactNode;
}

/** Takes the place of content that is empty or could not be loaded. */
export function StateMessage({ icon, title, message, children }: StateMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon name={icon} size={34} color="onSelected" />
      </View>
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

export function NoMatchesMessage(): ReactElement {
  const { getText } = useLocale();
  return (
    <StateMessage
      icon="magnify"
      title={getText('common.noMatches')}
      message={getText('common.noMatchesHint')}
    />
  );
}

export function ErrorMessage({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { getText, describeError } = useLocale();
  return (
    <StateMessage
      icon="cloud-off-outline"
      title={getText('common.loadFailed')}
      message={describeError(error)}
    >
      <Button label={getText('common.retry')} icon="refresh" onPress={onRetry} />
    </StateMessage>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: 8, paddingHorizontal: 24, paddingVertical: 32 },
  iconFrame: { marginBottom: 8, padding: 20, borderRadius: radii.pill, backgroundColor: colors.summary },
  message: { maxWidth: 340, marginBottom: 8 },
}));
