import { type ReactElement, useState } from 'react';
import { FilterChips } from '../../components/FilterChips';
import { MenuBackButton } from '../../components/layout/BackButton';
import { Screen } from '../../components/layout/Screen';
import { NoMatchesMessage, StateMessage } from '../../components/layout/StateMessage';
import { CardSeparator } from '../../components/lists/CardSeparator';
import { PagedList } from '../../components/lists/PagedList';
import { SearchField } from '../../components/SearchField';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { useLocale } from '../../locales/LocaleProvider';
import type { StackScreenProps } from '../../navigation/types';
import { useTicketsQuery } from '../../queries/tickets';
import { TicketCard } from './TicketCard';
import { TICKET_STATUSES } from './ticketStatuses';

export function TicketsScreen({ route, navigation }: StackScreenProps<'Tickets'>): ReactElement {
  const { getText } = useLocale();
  const status = route.params?.status;
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const query = useTicketsQuery({ search, status });
  const statusOptions = [
    { value: undefined, label: getText('tickets.all') },
    ...TICKET_STATUSES.map((value) => ({ value, label: getText(`tickets.filter.${value}`) })),
  ];

  return (
    <Screen title={getText('navigation.tickets')} leading={<MenuBackButton />}>
      <SearchField placeholder={getText('tickets.search')} value={searchText} onChange={setSearchText} />
      <FilterChips
        options={statusOptions}
        value={status}
        onChange={(value) => navigation.setParams({ status: value })}
      />
      <PagedList
        query={query}
        filterKey={[status, search].join()}
        keyExtractor={(ticket) => String(ticket.id)}
        renderItem={({ item }) => <TicketCard ticket={item} />}
        ItemSeparatorComponent={CardSeparator}
        ListEmptyComponent={
          search === undefined ? (
            <StateMessage
              icon="forum-outline"
              title={getText(`tickets.emptyTitle.${status ?? 'all'}`)}
              message={getText('tickets.emptyMessage')}
            />
          ) : (
            <NoMatchesMessage />
          )
        }
      />
    </Screen>
  );
}
