import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { showToast } from '../../../components/overlays/toast';
import { useIdentity } from '../../../hooks/useIdentity';
import { useLocale } from '../../../locales/LocaleProvider';
import type { Order } from '../../../services/api/schema';
import { useServices } from '../../../services/ServicesContext';
import { buildOrderDocument } from './buildOrderDocument';

export function ShareOrderButton({ order }: { order: Order }): ReactElement {
  const locale = useLocale();
  const { storeName } = useIdentity();
  const { pdfSharing } = useServices();
  const mutation = useMutation({
    mutationFn: () => pdfSharing.sharePdf(buildOrderDocument(order, storeName, locale)),
    onError: () => showToast({ title: locale.getText('orderDocument.shareFailed'), isError: true }),
  });
  return (
    <Button
      variant="outline"
      icon="share-variant-outline"
      label={locale.getText('orderDocument.share')}
      isLoading={mutation.isPending}
      onPress={mutation.mutate}
    />
  );
}
