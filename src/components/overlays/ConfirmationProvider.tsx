import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { useLocale } from '../../locales/LocaleProvider';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { hideToast } from './toast';

export interface Confirmation {
  title: string;
  message: string;
  /** Shown under the message. */
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const [ConfirmationContext, useConfirmation] =
  createRequiredContext<RequestConfirmation>('ConfirmationContext');
export { useConfirmation };

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const { getText } = useLocale();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>((confirmation) => {
    // A toast would cover the buttons.
    hideToast();
    return new Promise((resolve) => setPending({ ...confirmation, resolve }));
  }, []);

  // Declines a confirmation that another replaces. One that is already answered ignores the call.
  useEffect(() => () => pending?.resolve(false), [pending]);

  function resolvePending(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <Sheet
          title={pending.title}
          onClose={() => resolvePending(false)}
          footer={
            <>
              <Button
                variant={pending.isDestructive ? 'danger' : 'primary'}
                label={pending.confirmLabel}
                onPress={() => resolvePending(true)}
              />
              <Button
                variant="tonal"
                label={pending.cancelLabel ?? getText('common.cancel')}
                onPress={() => resolvePending(false)}
              />
            </>
          }
        >
          <Text color="secondaryText">{pending.message}</Text>
          {pending.details}
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
