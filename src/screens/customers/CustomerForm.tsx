import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { showFieldErrors } from '../../components/forms/showFieldErrors';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { BackButton } from '../../components/layout/BackButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlays/toast';
import { WriteButton } from '../../components/WriteButton';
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
  const { getText, describeError } = useLocale();
  const [savedCustomer, setSavedCustomer] = useState<Customer>();
  const form = useForm<CustomerFormValues>({
    resolver: yupResolver(customerSchema),
    defaultValues: buildFormValues(initialCustomer),
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  useUnsavedChangesGuard(isDirty && !savedCustomer);

  const finishSave = useEffectEvent((customer: Customer) => {
    showToast({ title: getText('customers.saved') });
    onSaved(customer);
  });
  useEffect(() => {
    if (savedCustomer) finishSave(savedCustomer);
  }, [savedCustomer]);

  const submitForm = form.handleSubmit(async (values) => {
    try {
      setSavedCustomer(await onSubmit(buildCustomerRequest(values)));
    } catch (error) {
      if (!showFieldErrors(form, error)) form.setError('root', { message: describeError(error) });
    }
  });

  return (
    <Screen
      isForm
      title={title}
      leading={<BackButton isClose />}
      footer={
        <>
          {errors.root?.message !== undefined && <Notice tone="danger" title={errors.root.message} />}
          <WriteButton label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <ScrollContent>
        <CustomerFields form={form} />
      </ScrollContent>
    </Screen>
  );
}
