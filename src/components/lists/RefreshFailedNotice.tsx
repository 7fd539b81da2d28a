import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../locales/LocaleProvider';
import { PAGE_PADDING } from '../../theme/metrics';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** Shown above a cached list whose refresh failed. Offline, the screen's banner already says so. */
export function RefreshFailedNotice({ onRetry }: { onRetry: () => void }): ReactElement | null {
  const { getText } = useLocale();
  if (!useIsOnline()) return null;
  return (
    <Notice
      tone="warning"
      title={getText('common.refreshFailed')}
      action={<Button variant="text" label={getText('common.retry')} onPress={onRetry} />}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: PAGE_PADDING, marginVertical: 4 } });
