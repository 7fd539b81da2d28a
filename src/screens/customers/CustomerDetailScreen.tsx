import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { describeContact } from '../../components/CustomerRow';
import { IconButton } from '../../components/IconButton';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { CatalogGate } from '../../components/layout/CatalogGate';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LastUpdated } from '../../components/lists/LastUpdated';
import { Notice } from '../../components/Notice';
import { WriteButton } from '../../components/WriteButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../locales/LocaleProvider';
import type { StackScreenProps } from '../../navigation/types';
import type { Customer } from '../../services/api/schema';
import { refreshSession } from '../../session/refreshSession';
import { useSession } from '../../session/SessionProvider';
import { selectCatalogSyncedAtMs, selectCustomer, selectSettings } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { ActivateButton } from './ActivateButton';
import { AllowedZonesCard } from './AllowedZonesCard';
import { ContactCard } from './ContactCard';
import { DiscountsCard } from './DiscountsCard';
import { MissingCustomer } from './MissingCustomer';
import { RecentOrders } from './RecentOrders';
import { TermsCard } from './TermsCard';

function CustomerActions({ customer: { id: customerId, status } }: { customer: Customer }): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  return (
    <ButtonRow>
      <WriteButton
        variant="outline"
        label={getText('navigation.sendNotification')}
        onPress={() => navigation.navigate('SendNotification', { customerId })}
      />
      {status === 'pending' ? (
        <ActivateButton customerId={customerId} icon="check" />
      ) : (
        <Button
          icon="plus"
          label={getText('orders.newOrder')}
          onPress={() => navigation.navigate('BrandPicker', { customerId })}
        />
      )}
    </ButtonRow>
  );
}

function CustomerSections({ customer }: { customer: Customer }): ReactElement {
  const { getText, formatDateTime } = useLocale();
  const session = useSession();
  const priceMode = useAppSelector((state) => selectSettings(state)?.priceMode);
  const syncedAtMs = useAppSelector(selectCatalogSyncedAtMs);
  return (
    <ScrollContent onRefresh={() => refreshSession(session)}>
      {customer.status === 'pending' && (
        <Notice
          tone="warning"
          icon="account-clock-outline"
          title={getText('customers.signedUp', { time: formatDateTime(customer.createdAt) })}
          message={getText('customers.activateHint')}
        />
      )}
      <ContactCard customer={customer} />
      {priceMode === 'rates' ? (
        <TermsCard
          customer={customer}
          field="rateId"
          icon="tag-outline"
          label={getText('customers.field.rate')}
          hint={getText('customers.ratesHint')}
        />
      ) : (
        <DiscountsCard customer={customer} />
      )}
      <AllowedZonesCard customer={customer} />
      <TermsCard
        customer={customer}
        field="paymentMethod"
        icon="bank-outline"
        label={getText('orders.payment')}
      />
      <RecentOrders customerId={customer.id} />
      {syncedAtMs !== null && <LastUpdated timestampMs={syncedAtMs} />}
    </ScrollContent>
  );
}

export function CustomerDetailScreen({
  route,
  navigation,
}: StackScreenProps<'CustomerDetail'>): ReactElement {
  const { customerId } = route.params;
  const locale = useLocale();
  const isOnline = useIsOnline();
  const customer = useAppSelector((state) => selectCustomer(state, customerId));
  if (!customer) return <MissingCustomer customerId={customerId} />;

  return (
    <Screen
      key={customerId}
      title={customer.company}
      subtitle={describeContact(customer, locale)}
      actions={
        <IconButton
          icon="pencil-outline"
          label={locale.getText('customers.editCustomer')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('CustomerEditor', { customerId })}
        />
      }
      footer={<CustomerActions customer={customer} />}
    >
      <CatalogGate>
        <CustomerSections customer={customer} />
      </CatalogGate>
    </Screen>
  );
}
