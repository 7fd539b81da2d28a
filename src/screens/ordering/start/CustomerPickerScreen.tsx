import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CustomerRow } from '../../../components/CustomerRow';
import { Screen } from '../../../components/layout/Screen';
import { CatalogList } from '../../../components/lists/CatalogList';
import { GroupedRow } from '../../../components/lists/GroupedRow';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { WriteButton } from '../../../components/WriteButton';
import type { CatalogCustomer } from '../../../domain/catalog';
import { findRecentCustomers } from '../../../domain/recentCustomers';
import { searchRecords } from '../../../domain/search';
import { useLocalSearch } from '../../../hooks/useDebouncedSearch';
import { useLocale } from '../../../locales/LocaleProvider';
import type { StackScreenProps } from '../../../navigation/types';
import { selectCustomers } from '../../../store/catalog/selectors';
import { useAppSelector } from '../../../store/hooks';
import { NoCustomersMessage } from '../../customers/NoCustomersMessage';
import { useTransferDraft } from './useTransferDraft';

interface PickerRow {
  customer: CatalogCustomer;
  section: 'recent' | 'other' | 'matching';
  index: number;
  rowCount: number;
}

function buildSection(section: PickerRow['section'], customers: readonly CatalogCustomer[]): PickerRow[] {
  return customers.map((customer, index) => ({ customer, section, index, rowCount: customers.length }));
}

function buildRows(customers: readonly CatalogCustomer[], query: string): PickerRow[] {
  if (query.trim() !== '') return buildSection('matching', searchRecords(customers, query));
  const recentCustomers = findRecentCustomers(customers);
  const otherCustomers = customers.filter((customer) => !recentCustomers.includes(customer));
  return [...buildSection('recent', recentCustomers), ...buildSection('other', otherCustomers)];
}

export function CustomerPickerScreen({
  route,
  navigation,
}: StackScreenProps<'CustomerPicker'>): ReactElement {
  const { getText } = useLocale();
  const draftId = route.params?.draftId;
  const transferDraft = useTransferDraft(draftId);
  const customers = useAppSelector(selectCustomers);
  const [searchText, setSearchText] = useState('');
  const query = useLocalSearch(searchText);
  const rows = useMemo(() => buildRows(customers, query), [customers, query]);

  function chooseCustomer(customer: CatalogCustomer): void {
    if (transferDraft) transferDraft(customer);
    else navigation.navigate('BrandPicker', { customerId: customer.id });
  }

  function renderRow({ item: { customer, section, index, rowCount } }: { item: PickerRow }): ReactElement {
    return (
      <>
        {index === 0 && (
          <Text role="heading" variant="label" style={styles.heading}>
            {getText(`ordering.customerSection.${section}`)}
          </Text>
        )}
        <GroupedRow index={index} rowCount={rowCount}>
          <CustomerRow customer={customer} onPress={() => chooseCustomer(customer)} />
        </GroupedRow>
      </>
    );
  }

  return (
    <Screen
      title={getText('ordering.chooseCustomer')}
      footer={
        <WriteButton
          variant="outline"
          icon="account-plus-outline"
          label={getText('customers.newCustomer')}
          onPress={() => navigation.navigate('CustomerEditor', { startsOrder: true, draftId })}
        />
      }
    >
      <SearchField
        placeholder={getText('ordering.searchCustomers')}
        value={searchText}
        onChange={setSearchText}
      />
      <CatalogList
        data={rows}
        filterKey={query}
        keyExtractor={({ customer }) => String(customer.id)}
        renderItem={renderRow}
        ListEmptyComponent={NoCustomersMessage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 12, paddingBottom: 8 } });
