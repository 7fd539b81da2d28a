import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useLocale } from '../../locales/LocaleProvider';
import { useNotificationAccessQuery } from '../../queries/notificationSettings';

/** Points out what only system settings can change: a denied permission or a muted channel. */
export function AccessNotice(): ReactElement | null {
  const { getText } = useLocale();
  const { permission, mutedChannels = [] } = useNotificationAccessQuery().data ?? {};
  if (permission !== 'denied' && mutedChannels.length === 0) return null;

  const cause = permission === 'denied' ? 'denied' : 'muted';
  const channels = mutedChannels.map((kind) => getText(`navigation.${kind}`)).join(', ');
  return (
    <>
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title={getText(`notifications.permission.${cause}Title`, { channels })}
        message={getText(`notifications.permission.${cause}Message`)}
      />
      <Button
        icon="cog-outline"
        label={getText('common.openSystemSettings')}
        onPress={() => void Linking.openSettings()}
      />
    </>
  );
}
