import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Card } from '../../components/layout/Card';
import { Fill, Row } from '../../components/layout/Stack';
import { useErrorToast } from '../../components/overlays/useErrorToast';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleProvider';
import { useNotificationAccessQuery, useRequestPermissionMutation } from '../../queries/notificationSettings';

/** Gives the reason before the system prompt. It renders only while that prompt can be shown. */
export function PermissionCard({ onPostpone }: { onPostpone?: () => void }): ReactElement | null {
  const { getText } = useLocale();
  const showError = useErrorToast();
  const { data: access } = useNotificationAccessQuery();
  const { mutate: requestPermission } = useRequestPermissionMutation();
  if (access?.permission !== 'requestable') return null;

  return (
    <Card>
      <Row gap={12} style={styles.reason}>
        <Icon name="bell-ring-outline" />
        <Fill gap={2}>
          <Text variant="item">{getText('notifications.permission.title')}</Text>
          <Text color="secondaryText">{getText('notifications.permission.reason')}</Text>
        </Fill>
      </Row>
      <Row style={styles.actions}>
        {onPostpone && (
          <Button variant="text" label={getText('notifications.permission.postpone')} onPress={onPostpone} />
        )}
        <Button
          variant="outline"
          isCompact
          label={getText('notifications.permission.allow')}
          onPress={() => requestPermission(undefined, { onError: showError })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  reason: { alignItems: 'flex-start' },
  actions: { justifyContent: 'flex-end' },
});
