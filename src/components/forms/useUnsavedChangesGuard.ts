import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useLocale } from '../../locales/LocaleProvider';
import { useConfirmation } from '../overlays/ConfirmationProvider';
import { buildDiscardConfirmation } from './useGuardedClose';

/** Leaves the screen without a question. It goes back, unless `navigateAway` leads elsewhere. */
type CloseEditor = (navigateAway?: () => void) => void;

/** Asks before the screen is left with unsaved changes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): CloseEditor {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { getText } = useLocale();
  const requestConfirmation = useConfirmation();
  const [pendingClose, setPendingClose] = useState<{ navigateAway: () => void } | null>(null);

  usePreventRemove(hasUnsavedChanges && !pendingClose, async ({ data }) => {
    if (await requestConfirmation(buildDiscardConfirmation(getText))) navigation.dispatch(data.action);
  });

  // Navigation acts on the top screen, and a notification may have opened one during a slow save.
  useEffect(() => {
    if (isFocused) pendingClose?.navigateAway();
  }, [isFocused, pendingClose]);

  return (navigateAway = navigation.goBack) => setPendingClose({ navigateAway });
}
