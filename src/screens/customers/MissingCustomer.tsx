import type { ReactElement } from 'react';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useLocale } from '../../locales/LocaleProvider';
import { useCustomerSyncQuery } from '../../queries/customers';

/** Takes the place of a screen whose customer is not in the replica yet, until a sync brings it. */
export function MissingCustomer({ customerId }: { customerId: number }): ReactElement {
  const { getText } = useLocale();
  const query = useCustomerSyncQuery(customerId);
  return (
    <Screen title={getText('orders.customer')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
