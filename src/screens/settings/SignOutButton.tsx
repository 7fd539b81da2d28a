import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useLocale } from '../../locales/LocaleProvider';
import { useAuth } from '../../session/AuthContext';
import { useConfirmedSignOut } from '../lock/useConfirmedSignOut';

export function SignOutButton({ isDemo }: { isDemo?: boolean }): ReactElement {
  const { getText } = useLocale();
  const { exitDemo } = useAuth();
  const confirmSignOut = useConfirmedSignOut(
    getText('settings.signOutTitle'),
    getText('settings.signOutMessage'),
  );

  return (
    <Button
      variant="danger"
      icon="logout"
      label={getText('settings.signOut')}
      onPress={isDemo ? exitDemo : confirmSignOut}
    />
  );
}
