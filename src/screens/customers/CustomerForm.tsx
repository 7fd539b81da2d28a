import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormContent } from '../../components/forms/FormContent';
import { SaveFooter } from '../../components/forms/SaveFooter';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { BackButton } from '../../components/layout/BackButton';
import { Screen } from '../../components/layout/Screen';
import { showToast } from '../../components/overlays/toast';
import { useLocale } from '../../locales/LocaleProvider';
import type { Customer, NewCustomer } from '../../services/api/schema';
import { CustomerFields } from './CustomerFields';
import {
  buildCustomerRequest,
  buildFormValues,
  type CustomerFormValues,
  customerSchema,
} from './customerFormValues';

interface CustomerFormProps {
  title: string;
  submitLabel: string;
  initialCustomer?: Customer;
  /** Resolves to undefined if staff cancel the save. */
  onSubmit: (request: NewCustomer) => Promise<Customer | undefined>;
  /** Leaves the screen. It is called once leaving no longer asks about unsaved changes. */
  onSaved: (customer: Customer) => void;
}

export function CustomerForm({
  title,
  submitLabel,
  initialCustomer,
  onSubmit,
  onSaved,
}: CustomerFormProps): ReactElement {
  const { getText } = useLocale();
  const form = useForm<CustomerFormValues>({
    resolver: yupResolver(customerSchema),
    defaultValues: buildFormValues(initialCustomer),
  });
  const { isDirty, isSubmitting } = form.formState;
  const closeEditor = useUnsavedChangesGuard(isDirty);
  const { submitForm, submitError } = useFormSubmit(form, async (values) => {
    const customer = await onSubmit(buildCustomerRequest(values));
    if (!customer) return;
    showToast({ title: getText('customers.saved') });
    closeEditor(() => onSaved(customer));
  });

  return (
    <Screen
      isForm
      title={title}
      leading={<BackButton isClose />}
      footer={
        <SaveFooter label={submitLabel} error={submitError} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <FormContent isSaving={isSubmitting}>
        <CustomerFields form={form} />
      </FormContent>
    </Screen>
  );
}
