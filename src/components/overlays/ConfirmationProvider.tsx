import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useLocale } from '../../locales/LocaleProvider';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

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
  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) => new Promise((resolve) => setPending({ ...confirmation, resolve })),
    [],
  );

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
