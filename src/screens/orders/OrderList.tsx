import { type ReactElement, useState } from 'react';
import { Chip } from '../../components/Chip';
import { FilterChips } from '../../components/FilterChips';
import { Column } from '../../components/layout/Stack';
import { NoMatchesMessage, StateMessage } from '../../components/layout/StateMessage';
import { CardSeparator } from '../../components/lists/CardSeparator';
import { PagedList } from '../../components/lists/PagedList';
import { OrderCard } from '../../components/OrderCard';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { ORDER_STATUSES } from '../../domain/enums';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { useLocale } from '../../locales/LocaleProvider';
import { useOrdersQuery } from '../../queries/orders';
import type { OrderStatus, OrderSummary } from '../../services/api/schema';

interface OrderListProps {
  date: string | undefined;
  onClearDate: () => void;
}

export function OrderList({ date, onClearDate }: OrderListProps): ReactElement {
  const { getText, formatDay } = useLocale();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<OrderStatus | undefined>();
  const search = useDebouncedSearch(searchText);
  const query = useOrdersQuery({ search, status, date });
  const filterKey = [search, status, date].join('');
  const statusOptions = [
    { value: undefined, label: getText('common.all') },
    ...ORDER_STATUSES.map((value) => ({ value, label: getText(`enums.orderStatus.${value}`) })),
  ];

  function renderOrder({ item: order, index }: { item: OrderSummary; index: number }): ReactElement {
    const day = formatDay(order.createdAt);
    const previousOrder = query.items?.[index - 1];
    const isFirstOfDay = !previousOrder || formatDay(previousOrder.createdAt) !== day;
    return (
      <Column>
        {isFirstOfDay && (
          <Text role="heading" variant="label">
            {day}
          </Text>
        )}
        <OrderCard order={order} />
      </Column>
    );
  }

  return (
    <>
      <SearchField placeholder={getText('orders.search')} value={searchText} onChange={setSearchText} />
      <FilterChips options={statusOptions} value={status} onChange={setStatus}>
        {date !== undefined && (
          <Chip role="checkbox" label={formatDay(date)} isSelected onPress={onClearDate} />
        )}
      </FilterChips>
      <PagedList
        query={query}
        filterKey={filterKey}
        keyExtractor={(order) => String(order.id)}
        renderItem={renderOrder}
        ItemSeparatorComponent={CardSeparator}
        ListEmptyComponent={
          filterKey === '' ? (
            <StateMessage
              icon="clipboard-text-outline"
              title={getText('orders.emptyTitle')}
              message={getText('orders.emptyMessage')}
            />
          ) : (
            <NoMatchesMessage />
          )
        }
      />
    </>
  );
}
