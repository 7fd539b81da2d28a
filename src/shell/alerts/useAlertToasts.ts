import { useEffect } from 'react';
import { showToast } from '../../components/overlays/toast';
import { usePushGateway } from '../../hooks/usePushGateway';
import { useLocale } from '../../locales/LocaleProvider';
import { useMarkReadMutation } from '../../queries/notifications';
import { getAppearance } from '../../screens/notifications/appearance';
import { isRecordOpen, openInbox, openRecord } from '../../screens/notifications/recordRoutes';
import type { Alert } from '../../services/push/PushGateway';
import { useServices } from '../../services/ServicesContext';
import { summarizeAlerts } from './summarizeAlerts';

/** An alert that follows another this soon joins its toast, which has not been read yet. */
const MERGE_WINDOW_MS = 3_000;

export function useAlertToasts(): void {
  const gateway = usePushGateway();
  const { haptics } = useServices();
  const { getText } = useLocale();
  const { mutate: markRead } = useMarkReadMutation();

  useEffect(() => {
    let toastAlerts: Alert[] = [];
    let shownAtMs = 0;

    function showAlert(alert: Alert): void {
      const openAlert = (): void => {
        toastAlerts = [];
        openRecord(alert);
        markRead({ ids: [alert.id] });
      };
      const action = { label: getText('common.view'), onPress: openAlert };
      showToast({ title: alert.title, message: alert.body, icon: getAppearance(alert.type).icon, action });
    }

    function showSummary(alerts: Alert[]): void {
      const { title, body } = summarizeAlerts(alerts, getText);
      const action = { label: getText('common.view'), onPress: openInbox };
      showToast({ title, message: body, icon: 'bell-outline', action });
    }

    function receiveAlerts(alerts: Alert[]): void {
      const visibleIds = alerts.filter(isRecordOpen).map(({ id }) => id);
      if (visibleIds.length > 0) markRead({ ids: visibleIds });

      const newAlerts = alerts.filter(({ id }) => !visibleIds.includes(id));
      if (!newAlerts[0]) return;
      toastAlerts = Date.now() - shownAtMs < MERGE_WINDOW_MS ? [...toastAlerts, ...newAlerts] : newAlerts;
      shownAtMs = Date.now();

      if (toastAlerts.length === 1) showAlert(newAlerts[0]);
      else showSummary(toastAlerts);
      haptics.playFeedback('success');
    }

    return gateway.onReceive((event) => event.type === 'alerts' && receiveAlerts(event.alerts));
  }, [gateway, getText, haptics, markRead]);
}
