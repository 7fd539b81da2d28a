import { type ReactElement, useSyncExternalStore } from 'react';
import { Hint } from '../../components/Hint';
import { RowGroup } from '../../components/layout/Card';
import { DetailRow } from '../../components/lists/DetailRow';
import { useErrorToast } from '../../components/overlays/useErrorToast';
import { WriteButton } from '../../components/WriteButton';
import { usePushGateway } from '../../hooks/usePushGateway';
import { useLocale } from '../../locales/LocaleProvider';
import {
  useDeliveryStatusQuery,
  useNotificationAccessQuery,
  useTestNotificationMutation,
} from '../../queries/notificationSettings';
import { resolveDeliveryMode } from '../../services/push/alertRules';

const STATUS_ICONS = {
  live: 'check-circle-outline',
  connecting: 'sync',
  closed: 'cloud-off-outline',
} as const;
const MODE_ICONS = {
  push: 'check-circle-outline',
  backgroundCheck: 'clock-outline',
  foregroundOnly: 'bell-off-outline',
} as const;

/** Says how alerts reach this device, and lets staff try it. */
export function DeliverySummary(): ReactElement {
  const { getText } = useLocale();
  const showError = useErrorToast();
  const gateway = usePushGateway();
  const status = useSyncExternalStore(gateway.onReceive, gateway.getStatus);
  const { data: access } = useNotificationAccessQuery();
  const { data: delivery } = useDeliveryStatusQuery();
  const { mutate: sendTest, isPending } = useTestNotificationMutation();
  const mode = access && delivery && resolveDeliveryMode(access, delivery);

  return (
    <>
      <RowGroup>
        <DetailRow
          icon={STATUS_ICONS[status]}
          label={getText('notifications.stream.label')}
          value={getText(`notifications.stream.${status}`)}
        />
        {mode && (
          <DetailRow
            icon={MODE_ICONS[mode]}
            label={getText('notifications.delivery.label')}
            value={getText(`notifications.delivery.${mode}`)}
          />
        )}
      </RowGroup>
      {delivery && access?.permission === 'granted' && mode !== 'push' && (
        <Hint
          text={getText(
            `notifications.delivery.${delivery.relayConfigured ? 'tokenMissing' : 'relayMissing'}`,
          )}
        />
      )}
      <WriteButton
        variant="outline"
        icon="bell-ring-outline"
        label={getText('notifications.sendTest')}
        isLoading={isPending}
        onPress={() => sendTest(undefined, { onError: showError })}
      />
    </>
  );
}
