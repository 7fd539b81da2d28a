import { useState } from 'react';
import { useLocale } from '../../locales/LocaleProvider';
import { hasErrorCode } from '../../services/api/errors';
import { type Confirmation, useConfirmation } from './ConfirmationProvider';
import { showToast } from './toast';

export interface Deletion {
  /** The label of the button. */
  label: string;
  confirmation: Pick<Confirmation, 'title' | 'message'>;
  /** Shown if the store answers `in_use`. */
  inUseMessage?: string;
  onDelete: () => Promise<unknown>;
}

/** `requestDeletion` asks, deletes, and shows a refusal in a toast. */
export function useDeletion(): {
  isDeleting: boolean;
  requestDeletion: (deletion: Deletion) => Promise<void>;
} {
  const { getText, describeError } = useLocale();
  const requestConfirmation = useConfirmation();
  const [isDeleting, setIsDeleting] = useState(false);

  async function requestDeletion({ confirmation, inUseMessage, onDelete }: Deletion): Promise<void> {
    const confirmLabel = getText('common.delete');
    if (!(await requestConfirmation({ ...confirmation, confirmLabel, isDestructive: true }))) return;
    setIsDeleting(true);
    await onDelete().catch((error: unknown) => {
      const title = inUseMessage && hasErrorCode(error, 'in_use') ? inUseMessage : describeError(error);
      showToast({ title, isError: true });
    });
    setIsDeleting(false);
  }

  return { isDeleting, requestDeletion };
}
