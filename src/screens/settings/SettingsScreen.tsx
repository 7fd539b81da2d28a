import type { ReactElement } from 'react';
import { MenuBackButton } from '../../components/layout/BackButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useLocale } from '../../locales/LocaleProvider';
import { ConnectionSection } from './ConnectionSection';
import { LanguageSection } from './LanguageSection';
import { LockSection } from './LockSection';
import { NotificationSection } from './NotificationSection';

export function SettingsScreen(): ReactElement {
  const { getText } = useLocale();
  return (
    <Screen title={getText('navigation.settings')} leading={<MenuBackButton />}>
      <ScrollContent>
        <NotificationSection />
        <LockSection />
        <LanguageSection />
        <ConnectionSection />
      </ScrollContent>
    </Screen>
  );
}
