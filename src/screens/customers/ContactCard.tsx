import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { CustomerStatusBadge } from '../../components/CustomerRow';
import type { IconName } from '../../components/Icon';
import { RowGroup } from '../../components/layout/Card';
import { DetailRow } from '../../components/lists/DetailRow';
import { showToast } from '../../components/overlays/toast';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { buildEmailUrl, buildPhoneUrl } from '../../domain/contactLinks';
import { useLocale } from '../../locales/LocaleProvider';
import type { Customer } from '../../services/api/schema';

interface ContactRowProps {
  icon: IconName;
  label: string;
  value: string;
  actionLabel: string;
  url: string | undefined;
}

function ContactRow({ actionLabel, url, ...detail }: ContactRowProps): ReactElement {
  const { getText } = useLocale();
  if (url === undefined) return <DetailRow {...detail} />;

  const showFailure = (): void => showToast({ title: getText('customers.noAppForLink'), isError: true });
  return (
    <Touchable
      role="link"
      aria-label={`${actionLabel}: ${detail.value}`}
      onPress={() => Linking.openURL(url).catch(showFailure)}
    >
      <DetailRow
        {...detail}
        trailing={
          <Text weight="semibold" color="primary">
            {actionLabel}
          </Text>
        }
      />
    </Touchable>
  );
}

export function ContactCard({ customer }: { customer: Customer }): ReactElement {
  const { getText } = useLocale();
  const { company, customerCode, taxId, status, phone, email, address } = customer;
  const identifiers = [customerCode, taxId && `${getText('customers.field.taxId')} ${taxId}`].filter(Boolean);
  return (
    <RowGroup>
      <DetailRow
        icon="storefront-outline"
        label={identifiers.join(' · ') || getText('customers.field.company')}
        value={company}
        badge={<CustomerStatusBadge status={status} />}
      />
      {phone !== null && (
        <ContactRow
          icon="phone-outline"
          label={getText('customers.field.phone')}
          value={phone}
          actionLabel={getText('customers.call')}
          url={buildPhoneUrl(phone)}
        />
      )}
      {email !== null && (
        <ContactRow
          icon="email-outline"
          label={getText('customers.field.email')}
          value={email}
          actionLabel={getText('customers.write')}
          url={buildEmailUrl(email)}
        />
      )}
      {address !== null && (
        <DetailRow icon="map-marker-outline" label={getText('customers.field.address')} value={address} />
      )}
    </RowGroup>
  );
}
