import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { CustomerRow } from '../../components/CustomerRow';
import { FilterChips } from '../../components/FilterChips';
import { Screen } from '../../components/layout/Screen';
import { StateMessage } from '../../components/layout/StateMessage';
import { CatalogList } from '../../components/lists/CatalogList';
import { GroupedRow } from '../../components/lists/GroupedRow';
import { NotificationBell } from '../../components/NotificationBell';
import type { Option } from '../../components/Option';
import { SearchField } from '../../components/SearchField';
import { searchRecords } from '../../domain/search';
import { useLocalSearch } from '../../hooks/useDebouncedSearch';
import { useLocale } from '../../locales/LocaleProvider';
import type { TabScreenProps } from '../../navigation/types';
import type { CustomerStatus } from '../../services/api/schema';
import { selectCustomers } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { NoCustomersMessage } from './NoCustomersMessage';

export function CustomersScreen({
  route,
  navigation: tabNavigation,
}: TabScreenProps<'Customers'>): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const allCustomers = useAppSelector(selectCustomers);
  const status = route.params?.status;
  const [searchText, setSearchText] = useState('');
  const query = useLocalSearch(searchText);
  const customers = useMemo(
    () => searchRecords(allCustomers, query).filter((customer) => !status || customer.status === status),
    [allCustomers, query, status],
  );
  const statusOptions: Option<CustomerStatus | undefined>[] = [
    { value: undefined, label: getText('common.all') },
    { value: 'pending', label: getText('customers.filter.pending') },
    { value: 'active', label: getText('customers.filter.active') },
  ];

  return (
    <Screen
      title={getText('navigation.customers')}
      leading={null}
      actions={
        <>
          <AddButton
            accessibilityLabel={getText('customers.addCustomer')}
            onPress={() => navigation.navigate('CustomerEditor')}
          />
          <NotificationBell />
        </>
      }
    >
      <SearchField
        placeholder={getText('ordering.searchCustomers')}
        value={searchText}
        onChange={setSearchText}
      />
      <FilterChips
        options={statusOptions}
        value={status}
        onChange={(value) => tabNavigation.setParams({ status: value })}
      />
      <CatalogList
        data={customers}
        filterKey={[status, query].join()}
        keyExtractor={(customer) => String(customer.id)}
        renderItem={({ item: customer, index }) => (
          <GroupedRow index={index} rowCount={customers.length}>
            <CustomerRow
              customer={customer}
              onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
            />
          </GroupedRow>
        )}
        ListEmptyComponent={
          status === 'pending' && query === '' ? (
            <StateMessage
              icon="account-check-outline"
              title={getText('customers.nonePending')}
              message={getText('customers.nonePendingHint')}
            />
          ) : (
            <NoCustomersMessage />
          )
        }
      />
    </Screen>
  );
}
