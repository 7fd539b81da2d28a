import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormSelectField, FormTextField } from '../../components/forms/FormFields';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Column } from '../../components/layout/Stack';
import { useLocale } from '../../locales/LocaleProvider';
import { selectSettings } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import type { CustomerFormValues } from './customerFormValues';
import { useTermsOptions } from './useTermsOptions';

const NAME_INPUT = { autoCapitalize: 'words', autoCorrect: false } as const;
const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false } as const;

export function CustomerFields({ form }: { form: UseFormReturn<CustomerFormValues> }): ReactElement {
  const { control, setFocus } = form;
  const { getText } = useLocale();
  const options = useTermsOptions();
  const priceMode = useAppSelector((state) => selectSettings(state)?.priceMode);

  return (
    <Column gap={24}>
      <Column gap={12}>
        <FormTextField
          {...NAME_INPUT}
          control={control}
          name="company"
          label={getText('customers.field.company')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('name')}
        />
        <FormTextField
          {...NAME_INPUT}
          control={control}
          name="name"
          label={getText('customers.field.name')}
        />
        <FormSelectField
          control={control}
          name="zone"
          label={getText('customers.field.zone')}
          hint={getText('customers.zoneHint')}
          options={options.zone}
        />
        <FormSelectField
          control={control}
          name="paymentMethod"
          label={getText('orders.payment')}
          options={options.paymentMethod}
        />
        {priceMode === 'rates' && (
          <FormSelectField
            control={control}
            name="rateId"
            label={getText('customers.field.rate')}
            options={options.rateId}
          />
        )}
      </Column>
      <Column gap={12}>
        <SectionHeader title={getText('customers.optionalDetails')} />
        <FormTextField
          control={control}
          name="phone"
          label={getText('customers.field.phone')}
          keyboardType="phone-pad"
        />
        <FormTextField
          control={control}
          name="email"
          label={getText('customers.field.email')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          {...NAME_INPUT}
          control={control}
          name="address"
          label={getText('customers.field.address')}
          multiline
        />
        <FieldRow>
          <FormTextField
            {...CODE_INPUT}
            control={control}
            name="taxId"
            label={getText('customers.field.taxId')}
          />
          <FormTextField
            {...CODE_INPUT}
            control={control}
            name="customerCode"
            label={getText('customers.field.customerCode')}
          />
        </FieldRow>
      </Column>
    </Column>
  );
}
