import { type ReactElement, useMemo, useState } from 'react';
import { Chip } from '../../components/Chip';
import { FilterChips } from '../../components/FilterChips';
import { Column } from '../../components/layout/Stack';
import { NoMatchesMessage, StateMessage } from '../../components/layout/StateMessage';
import { CardSeparator } from '../../components/lists/CardSeparator';
import { PagedList } from '../../components/lists/PagedList';
import { OrderCard } from '../../components/OrderCard';
import { SearchField } from '../../components/SearchField';
import { calculateDayTotals } from '../../domain/dayTotals';
import { ORDER_STATUSES } from '../../domain/enums';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { useLocale } from '../../locales/LocaleProvider';
import { useOrdersQuery } from '../../queries/orders';
import type { OrderStatus, OrderSummary } from '../../services/api/schema';
import { DayHeading } from './DayHeading';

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
  const dayTotals = useMemo(
    () => calculateDayTotals(query.items ?? [], query.hasNextPage),
    [query.hasNextPage, query.items],
  );
  const filterKey = [search, status, date].join('');
  const statusOptions = [
    { value: undefined, label: getText('common.all') },
    ...ORDER_STATUSES.map((value) => ({ value, label: getText(`enums.orderStatus.${value}`) })),
  ];

  function renderOrder({ item: order }: { item: OrderSummary }): ReactElement {
    const totals = dayTotals.get(order.id);
    return (
      <Column>
        {totals && <DayHeading timestamp={order.createdAt} totals={totals} />}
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
