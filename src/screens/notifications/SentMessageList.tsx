import type { ReactElement } from 'react';
import { Hint } from '../../components/Hint';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Stack';
import { StateMessage } from '../../components/layout/StateMessage';
import { CardSeparator } from '../../components/lists/CardSeparator';
import { PagedList } from '../../components/lists/PagedList';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleProvider';
import { usePushMessagesQuery } from '../../queries/pushMessages';
import type { PushMessage } from '../../services/api/schema';
import { useDeliveryText } from './useDeliveryText';

function SentMessageCard({ message }: { message: PushMessage }): ReactElement {
  const { getText, formatDateTime, formatNumber } = useLocale();
  const getDeliveryText = useDeliveryText();
  const { title, body, customerCompany, recipientCount: count, deviceCount, sentAt } = message;
  const recipients =
    customerCompany ?? getText('pushMessages.recipientCount', { count, number: formatNumber(count) });

  return (
    <Card>
      <Column gap={2}>
        <Text variant="item">{title}</Text>
        <Text color="secondaryText" selectable>
          {body}
        </Text>
      </Column>
      <Column gap={4}>
        <Hint
          icon={customerCompany ? 'account-outline' : 'account-multiple-outline'}
          text={`${recipients} · ${formatDateTime(sentAt)}`}
        />
        <Hint
          icon={deviceCount > 0 ? 'cellphone-message' : 'inbox-outline'}
          text={getDeliveryText(message)}
        />
      </Column>
    </Card>
  );
}

export function SentMessageList(): ReactElement {
  const { getText } = useLocale();
  const query = usePushMessagesQuery();
  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SentMessageCard message={item} />}
      ItemSeparatorComponent={CardSeparator}
      ListEmptyComponent={
        <StateMessage
          icon="bullhorn-outline"
          title={getText('pushMessages.emptyTitle')}
          message={getText('pushMessages.emptyMessage')}
        />
      }
    />
  );
}
