import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useLocale } from '../../locales/LocaleProvider';
import { useConfirmation } from '../overlays/ConfirmationProvider';
import { buildDiscardConfirmation } from './useGuardedClose';

/** Asks before the screen is left with unsaved changes. Returns a function that closes it after a save. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const requestConfirmation = useConfirmation();
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isSaved, async ({ data }) => {
    if (await requestConfirmation(buildDiscardConfirmation(getText))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return () => setIsSaved(true);
}
