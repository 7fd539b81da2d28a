import { useConfirmation } from '../../components/overlays/ConfirmationProvider';
import { useLocale } from '../../locales/LocaleProvider';
import { useAuth } from '../../session/AuthContext';

/** Returns a function that asks the given question, and signs out if the user confirms. */
export function useConfirmedSignOut(title: string, message: string): () => Promise<void> {
  const { getText } = useLocale();
  const { signOut } = useAuth();
  const requestConfirmation = useConfirmation();

  return async () => {
    const confirmLabel = getText('settings.signOut');
    if (await requestConfirmation({ title, message, confirmLabel, isDestructive: true }))
      await signOut('requested');
  };
}
