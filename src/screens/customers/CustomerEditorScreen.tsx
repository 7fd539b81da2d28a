import { type ReactElement, useState } from 'react';
import { useLocale } from '../../locales/LocaleProvider';
import { replaceRoutes } from '../../navigation/actions';
import type { StackScreenProps } from '../../navigation/types';
import { useUpdateCustomerMutation } from '../../queries/customers';
import type { Customer, NewCustomer } from '../../services/api/schema';
import { selectCustomer } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { useTransferDraft } from '../ordering/start/useTransferDraft';
import { CustomerForm } from './CustomerForm';
import { DuplicateCustomerSheet } from './DuplicateCustomerSheet';
import { MissingCustomer } from './MissingCustomer';
import { useCustomerCreation } from './useCustomerCreation';

function NewCustomerEditor({ route, navigation }: StackScreenProps<'CustomerEditor'>): ReactElement {
  const { startsOrder, draftId } = route.params ?? {};
  const { getText } = useLocale();
  const { createCustomer, duplicatePrompt } = useCustomerCreation();
  const transferDraft = useTransferDraft(draftId);

  function openNextScreen(customer: Customer): void {
    if (transferDraft) {
      transferDraft(customer);
      replaceRoutes((routeName) => routeName !== route.name, []);
    } else {
      navigation.replace(startsOrder ? 'BrandPicker' : 'CustomerDetail', { customerId: customer.id });
    }
  }

  return (
    <>
      <CustomerForm
        title={getText('customers.newCustomer')}
        submitLabel={getText(startsOrder ? 'customers.saveAndContinue' : 'customers.saveCustomer')}
        onSubmit={createCustomer}
        onSaved={openNextScreen}
      />
      {duplicatePrompt && <DuplicateCustomerSheet {...duplicatePrompt} />}
    </>
  );
}

function ExistingCustomerEditor({
  customer,
  onSaved,
}: {
  customer: Customer;
  onSaved: () => void;
}): ReactElement {
  const { getText } = useLocale();
  // A sync may change `customer` while the form is open. The patch is relative to what the form started with.
  const [initialCustomer] = useState(customer);
  const mutation = useUpdateCustomerMutation(customer.id);
  return (
    <CustomerForm
      title={getText('customers.editCustomer')}
      submitLabel={getText('common.saveChanges')}
      initialCustomer={initialCustomer}
      onSubmit={(request) => mutation.mutateAsync(pickChangedFields<NewCustomer>(initialCustomer, request))}
      onSaved={onSaved}
    />
  );
}

export function CustomerEditorScreen(props: StackScreenProps<'CustomerEditor'>): ReactElement {
  const customerId = props.route.params?.customerId;
  const customer = useAppSelector((state) =>
    customerId === undefined ? undefined : selectCustomer(state, customerId),
  );
  if (customerId === undefined) return <NewCustomerEditor {...props} />;
  if (!customer) return <MissingCustomer customerId={customerId} />;
  return <ExistingCustomerEditor customer={customer} onSaved={() => props.navigation.goBack()} />;
}
