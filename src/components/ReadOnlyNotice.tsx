import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../locales/LocaleProvider';
import { useIsAdmin } from '../queries/adminAccess';
import { PAGE_PADDING } from '../theme/metrics';
import { Notice } from './Notice';

/** Tells a manager why a screen has no controls. It renders nothing for an administrator. */
export function ReadOnlyNotice(): ReactElement | null {
  const { getText } = useLocale();
  if (useIsAdmin()) return null;
  return (
    <Notice
      tone="info"
      icon="lock-outline"
      title={getText('common.readOnly')}
      message={getText('common.readOnlyHint')}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: PAGE_PADDING, marginBottom: 8 } });
