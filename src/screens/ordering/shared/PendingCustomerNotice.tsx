import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useLocale } from '../../../locales/LocaleProvider';
import type { Customer } from '../../../services/api/schema';
import { ActivateButton } from '../../customers/ActivateButton';

export function PendingCustomerNotice({ customer }: { customer: Customer }): ReactElement | null {
  const { getText } = useLocale();
  if (customer.status !== 'pending') return null;
  return (
    <Notice
      tone="warning"
      icon="account-clock-outline"
      title={getText('ordering.accountPending')}
      action={<ActivateButton customerId={customer.id} variant="text" />}
    />
  );
}
