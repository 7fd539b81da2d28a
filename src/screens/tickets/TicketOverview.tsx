import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { useErrorToast } from '../../components/overlays/useErrorToast';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../locales/LocaleProvider';
import { useTicketStatusMutation } from '../../queries/tickets';
import type { Ticket } from '../../services/api/schema';
import { PAGE_PADDING } from '../../theme/metrics';
import { TICKET_STATUSES } from './ticketStatuses';

/** The ticket's customer and its status picker. */
export function TicketOverview({ ticket }: { ticket: Ticket }): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const mutation = useTicketStatusMutation(ticket.id);

  return (
    <Card style={styles.card}>
      <ListRow
        title={ticket.customerCompany}
        subtitle={ticket.customerName}
        maxLineCount={1}
        leading={<Avatar name={ticket.customerCompany} size={40} />}
        onPress={() => navigation.navigate('CustomerDetail', { customerId: ticket.customerId })}
      />
      <SegmentedControl
        options={TICKET_STATUSES.map((value) => ({ value, label: getText(`tickets.status.${value}`) }))}
        value={mutation.isPending ? mutation.variables : ticket.status}
        onChange={(status) => mutation.mutateAsync(status).catch(showError)}
        isDisabled={!isOnline || mutation.isPending}
        style={styles.statusPicker}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginHorizontal: PAGE_PADDING, marginBottom: 8, padding: 0 },
  statusPicker: { marginHorizontal: 14, marginBottom: 12 },
});
