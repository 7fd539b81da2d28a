import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Fill, Row } from '../../components/layout/Stack';
import { StripedCard } from '../../components/layout/StripedCard';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../locales/LocaleProvider';
import type { TicketSummary } from '../../services/api/schema';
import { useAuthorName } from './authorNames';
import { TICKET_STATUS_TONES } from './ticketStatuses';

export function TicketCard({ ticket }: { ticket: TicketSummary }): ReactElement {
  const navigation = useNavigation();
  const { getText, formatDateTime } = useLocale();
  const { lastMessage, status } = ticket;
  const authorName = useAuthorName(lastMessage);
  return (
    <Touchable onPress={() => navigation.navigate('TicketThread', { ticketId: ticket.id })}>
      <StripedCard tone={TICKET_STATUS_TONES[status]}>
        <Row>
          <Fill>
            <Text variant="item" numberOfLines={2}>
              {ticket.subject}
            </Text>
          </Fill>
          <StatusBadge tone={TICKET_STATUS_TONES[status]} label={getText(`tickets.status.${status}`)} />
        </Row>
        <Text color="secondaryText" numberOfLines={2}>
          <Text weight="semibold" color="secondaryText">{`${authorName}: `}</Text>
          {lastMessage.body.replace(/\s+/g, ' ')}
        </Text>
        <Row>
          <Fill>
            <Text variant="caption" weight="medium" color="mutedText" numberOfLines={1}>
              {ticket.customerCompany}
            </Text>
          </Fill>
          <Text variant="caption" color="mutedText">
            {formatDateTime(lastMessage.sentAt)}
          </Text>
        </Row>
      </StripedCard>
    </Touchable>
  );
}
