import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CustomerRow } from '../../../components/CustomerRow';
import { Screen } from '../../../components/layout/Screen';
import { NoMatchesMessage, StateMessage } from '../../../components/layout/StateMessage';
import { CatalogList } from '../../../components/lists/CatalogList';
import { GroupedRow } from '../../../components/lists/GroupedRow';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import type { CatalogCustomer } from '../../../domain/catalog';
import { findRecentCustomers } from '../../../domain/recentCustomers';
import { searchRecords } from '../../../domain/search';
import { useLocale } from '../../../locales/LocaleProvider';
import type { StackScreenProps } from '../../../navigation/types';
import { selectCustomers } from '../../../store/catalog/selectors';
import { selectDraft } from '../../../store/drafts/selectors';
import { deleteDraft } from '../../../store/drafts/slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useStartDraft } from './useStartDraft';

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
  const dispatch = useAppDispatch();
  const startDraft = useStartDraft();
  const customers = useAppSelector(selectCustomers);
  const sourceDraft = useAppSelector((state) => route.params && selectDraft(state, route.params.draftId));
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const rows = useMemo(() => buildRows(customers, query), [customers, query]);

  function chooseCustomer(customer: CatalogCustomer): void {
    if (sourceDraft) {
      startDraft(customer, { lines: sourceDraft.lines, note: sourceDraft.note });
      dispatch(deleteDraft(sourceDraft.id));
    } else {
      navigation.navigate('BrandPicker', { customerId: customer.id });
    }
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
    <Screen title={getText('ordering.chooseCustomer')}>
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
        ListEmptyComponent={
          customers.length > 0 ? (
            <NoMatchesMessage />
          ) : (
            <StateMessage
              icon="account-multiple-outline"
              title={getText('ordering.noCustomers')}
              message={getText('ordering.noCustomersHint')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 12, paddingBottom: 8 } });
