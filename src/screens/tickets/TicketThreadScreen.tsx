import type { ReactElement } from 'react';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { LastUpdated } from '../../components/lists/LastUpdated';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useLocale } from '../../locales/LocaleProvider';
import type { StackScreenProps } from '../../navigation/types';
import { useTicketQuery } from '../../queries/tickets';
import { MessageList } from './MessageList';
import { ReplyBox } from './ReplyBox';
import { TicketOverview } from './TicketOverview';

export function TicketThreadScreen({ route }: StackScreenProps<'TicketThread'>): ReactElement {
  const { ticketId } = route.params;
  const { getText, formatDateTime } = useLocale();
  const isOnline = useIsOnline();
  const isTablet = useIsTablet();
  const isKeyboardVisible = useIsKeyboardVisible();
  const query = useTicketQuery(ticketId);
  // Above a phone's keyboard there is room for the overview or the messages, not both.
  const showsOverview = isTablet || !isKeyboardVisible;

  return (
    <Screen
      key={ticketId}
      title={query.data?.subject ?? getText('tickets.ticket')}
      subtitle={query.data && getText('tickets.opened', { time: formatDateTime(query.data.createdAt) })}
      footer={query.data && <ReplyBox ticket={query.data} />}
    >
      <QueryContent query={query}>
        {(ticket) => (
          <>
            {showsOverview && <TicketOverview ticket={ticket} />}
            <MessageList ticket={ticket} onRefresh={query.refetch} />
            {(!isOnline || query.isError) && <LastUpdated timestampMs={query.dataUpdatedAt} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
