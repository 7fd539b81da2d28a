import type { ReactElement } from 'react';
import { Hint } from '../../components/Hint';
import { QueryContent } from '../../components/layout/QueryContent';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useLocale } from '../../locales/LocaleProvider';
import { usePreferencesQuery } from '../../queries/notificationSettings';
import { useSession } from '../../session/SessionProvider';
import { AccessNotice } from '../notifications/AccessNotice';
import { DeliverySummary } from '../notifications/DeliverySummary';
import { PermissionCard } from '../notifications/PermissionCard';
import { PreferenceSwitches } from '../notifications/PreferenceSwitches';

export function NotificationSection(): ReactElement {
  const { getText } = useLocale();
  const { demo } = useSession().connection;
  const preferencesQuery = usePreferencesQuery();

  return (
    <>
      <SectionHeader title={getText('notifications.title')} />
      <PermissionCard />
      <AccessNotice />
      <QueryContent query={preferencesQuery}>
        {(preferences) => <PreferenceSwitches savedPreferences={preferences} />}
      </QueryContent>
      {demo ? <Hint text={getText('notifications.demoHint')} /> : <DeliverySummary />}
    </>
  );
}
