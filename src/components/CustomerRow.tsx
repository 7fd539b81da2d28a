import type { ReactElement } from 'react';
import { useLocale } from '../locales/LocaleProvider';
import type { Customer } from '../services/api/schema';
import { Avatar } from './Avatar';
import { ListRow } from './lists/ListRow';
import { StatusBadge } from './StatusBadge';

export function CustomerRow({
  customer,
  onPress,
}: {
  customer: Customer;
  onPress: () => void;
}): ReactElement {
  const { getText } = useLocale();
  return (
    <ListRow
      title={customer.company}
      subtitle={`${customer.name} · ${getText(`enums.zone.${customer.zone}`)}`}
      leading={<Avatar name={customer.company} />}
      trailing={
        customer.status === 'pending' && (
          <StatusBadge tone="warning" label={getText('enums.customerStatus.pending')} />
        )
      }
      onPress={onPress}
    />
  );
}
