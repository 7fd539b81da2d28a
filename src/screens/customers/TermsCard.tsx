import type { ReactElement } from 'react';
import type { FieldProps } from '../../components/forms/FieldFrame';
import { SelectField } from '../../components/forms/SelectField';
import { Card } from '../../components/layout/Card';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../locales/LocaleProvider';
import { useUpdateCustomerMutation } from '../../queries/customers';
import type { Customer } from '../../services/api/schema';
import { type TermsField, useTermsOptions } from './useTermsOptions';

interface TermsCardProps extends Pick<FieldProps, 'label' | 'hint' | 'icon'> {
  customer: Customer;
  field: TermsField;
}

/** A dropdown that saves one field of the customer as soon as it changes. */
export function TermsCard({ customer, field, ...fieldProps }: TermsCardProps): ReactElement {
  const { describeError } = useLocale();
  const isOnline = useIsOnline();
  const options = useTermsOptions();
  const mutation = useUpdateCustomerMutation(customer.id);
  return (
    <Card>
      <SelectField<Customer[TermsField]>
        {...fieldProps}
        options={options[field]}
        value={(mutation.isPending ? mutation.variables : customer)[field]}
        onChange={(value) => mutation.mutate({ [field]: value })}
        isDisabled={!isOnline || mutation.isPending}
        error={mutation.error ? describeError(mutation.error) : undefined}
      />
    </Card>
  );
}
