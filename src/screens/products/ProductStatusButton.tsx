import type { ReactElement } from 'react';
import { useConfirmation } from '../../components/overlays/ConfirmationProvider';
import { showToast } from '../../components/overlays/toast';
import { useErrorToast } from '../../components/overlays/useErrorToast';
import { WriteButton } from '../../components/WriteButton';
import { useLocale } from '../../locales/LocaleProvider';
import { useProductStatusMutation } from '../../queries/products';
import type { Product } from '../../services/api/schema';

/** Deactivates or publishes at once, and leaves the form's unsaved edits as they are. */
export function ProductStatusButton({
  product,
  isDisabled,
}: {
  product: Product;
  isDisabled: boolean;
}): ReactElement {
  const { getText } = useLocale();
  const requestConfirmation = useConfirmation();
  const showErrorToast = useErrorToast();
  const mutation = useProductStatusMutation(product.id);
  const isPublished = product.status === 'publish';

  function confirmDeactivation(): Promise<boolean> {
    return requestConfirmation({
      title: getText('products.deactivateTitle', { name: product.name }),
      message: getText('products.deactivateMessage'),
      confirmLabel: getText('products.deactivateProduct'),
      isDestructive: true,
    });
  }

  async function toggleStatus(): Promise<void> {
    if (isPublished && !(await confirmDeactivation())) return;
    mutation.mutate(isPublished ? 'draft' : 'publish', {
      onSuccess: ({ status }) => showToast({ title: getText(`products.statusChanged.${status}`) }),
      onError: showErrorToast,
    });
  }

  return (
    <WriteButton
      variant={isPublished ? 'danger' : 'outline'}
      label={getText(isPublished ? 'products.deactivate' : 'products.publish')}
      isDisabled={isDisabled}
      isLoading={mutation.isPending}
      onPress={toggleStatus}
    />
  );
}
