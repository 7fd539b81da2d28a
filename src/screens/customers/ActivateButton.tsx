import type { ReactElement } from 'react';
import type { ButtonProps } from '../../components/Button';
import { showToast } from '../../components/overlays/toast';
import { useErrorToast } from '../../components/overlays/useErrorToast';
import { WriteButton } from '../../components/WriteButton';
import { useLocale } from '../../locales/LocaleProvider';
import { useActivateCustomerMutation } from '../../queries/customers';

interface ActivateButtonProps extends Pick<ButtonProps, 'variant' | 'icon'> {
  customerId: number;
}

export function ActivateButton({ customerId, ...buttonProps }: ActivateButtonProps): ReactElement {
  const { getText } = useLocale();
  const showError = useErrorToast();
  const mutation = useActivateCustomerMutation(customerId);

  async function activateAccount(): Promise<void> {
    const { company } = await mutation.mutateAsync();
    showToast({
      title: getText('customers.activated'),
      message: getText('customers.activatedMessage', { name: company }),
    });
  }

  return (
    <WriteButton
      {...buttonProps}
      label={getText('customers.activate')}
      isLoading={mutation.isPending}
      onPress={() => activateAccount().catch(showError)}
    />
  );
}
