import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { RowGroup } from '../../components/layout/Card';
import { useErrorToast } from '../../components/overlays/useErrorToast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../locales/LocaleProvider';
import { useDeliveryStatusQuery, usePreferencesMutation } from '../../queries/notificationSettings';
import type { NotificationPreferences } from '../../services/api/schema';
import { NOTIFICATION_KINDS } from '../../services/push/alertRules';
import { KIND_APPEARANCES } from './appearance';

export function PreferenceSwitches({
  savedPreferences,
}: {
  savedPreferences: NotificationPreferences;
}): ReactElement {
  const { getText } = useLocale();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const hasMail = useDeliveryStatusQuery().data?.mailConfigured !== false;
  const mutation = usePreferencesMutation();
  const preferences = mutation.isPending ? mutation.variables : savedPreferences;

  function savePreference(name: keyof NotificationPreferences, value: boolean): void {
    mutation.mutate({ ...preferences, [name]: value }, { onError: showError });
  }

  return (
    <RowGroup>
      {NOTIFICATION_KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          icon={KIND_APPEARANCES[kind].icon}
          title={getText(`notifications.preferences.${kind}`)}
          value={preferences[kind]}
          isDisabled={!isOnline}
          onChange={(value) => savePreference(kind, value)}
        />
      ))}
      <SwitchRow
        icon="email-outline"
        title={getText('notifications.preferences.emailFallback')}
        subtitle={getText(`notifications.preferences.${hasMail ? 'emailFallbackHint' : 'emailUnavailable'}`)}
        value={hasMail && preferences.emailFallback}
        isDisabled={!isOnline || !hasMail}
        onChange={(value) => savePreference('emailFallback', value)}
      />
    </RowGroup>
  );
}
