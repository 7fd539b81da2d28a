import type { Locale } from '../../locales/createLocale';
import type { Alert } from '../../services/push/PushGateway';

const MAX_TITLE_COUNT = 3;

/** Counts `alerts`, which come oldest first, and names the latest ones. */
export function summarizeAlerts(alerts: Alert[], getText: Locale['getText']): Pick<Alert, 'title' | 'body'> {
  const titles = alerts
    .slice(-MAX_TITLE_COUNT)
    .map(({ title }) => title)
    .reverse();
  return {
    title: getText('notifications.newCount', { count: alerts.length }),
    body: titles.join(' · ') + (alerts.length > MAX_TITLE_COUNT ? '…' : ''),
  };
}
