import type { Locale } from '../../locales/createLocale';
import { useLocale } from '../../locales/LocaleProvider';
import { type Confirmation, useConfirmation } from '../overlays/ConfirmationProvider';

/** Returns a function that closes a sheet, and asks first if it has unsaved changes. */
export function useGuardedClose(hasUnsavedChanges: boolean, onClose: () => void): () => Promise<void> {
  const { getText } = useLocale();
  const requestConfirmation = useConfirmation();
  return async () => {
    if (!hasUnsavedChanges || (await requestConfirmation(buildDiscardConfirmation(getText)))) onClose();
  };
}

export function buildDiscardConfirmation(getText: Locale['getText']): Confirmation {
  return {
    title: getText('common.unsavedChanges.title'),
    message: getText('common.unsavedChanges.message'),
    confirmLabel: getText('common.unsavedChanges.discard'),
    cancelLabel: getText('common.unsavedChanges.keepEditing'),
    isDestructive: true,
  };
}
