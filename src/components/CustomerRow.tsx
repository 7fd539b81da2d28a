import type { ReactElement } from 'react';
import type { Locale } from '../locales/createLocale';
import { useLocale } from '../locales/LocaleProvider';
import type { Customer, CustomerStatus } from '../services/api/schema';
import { Avatar } from './Avatar';
import { Row } from './layout/Stack';
import { ListRow } from './lists/ListRow';
import { StatusBadge } from './StatusBadge';

export function describeContact({ name, zone }: Customer, { getText }: Locale): string {
  return `${name} · ${getText(`enums.zone.${zone}`)}`;
}

export function CustomerStatusBadge({ status }: { status: CustomerStatus }): ReactElement {
  const { getText } = useLocale();
  return (
    <StatusBadge
      tone={status === 'pending' ? 'warning' : 'success'}
      label={getText(`enums.customerStatus.${status}`)}
    />
  );
}

export function CustomerRow({
  customer,
  onPress,
}: {
  customer: Customer;
  onPress: () => void;
}): ReactElement {
  const locale = useLocale();
  return (
    <ListRow
      title={customer.company}
      subtitle={describeContact(customer, locale)}
      leading={<Avatar name={customer.company} />}
      onPress={onPress}
    >
      {customer.status === 'pending' && (
        <Row>
          <CustomerStatusBadge status="pending" />
        </Row>
      )}
    </ListRow>
  );
}
