import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { Divider } from 'react-native-paper';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormSelectField, FormTextField } from '../../components/forms/FormFields';
import { FormNumberField } from '../../components/forms/FormNumberField';
import { Hint } from '../../components/Hint';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Row } from '../../components/layout/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { useLocale } from '../../locales/LocaleProvider';
import type { Product } from '../../services/api/schema';
import { selectSettings } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { BrandField } from './BrandField';
import { CategoriesField } from './CategoriesField';
import { CodeFields } from './CodeFields';
import { PRODUCT_STATUSES, type ProductFormValues } from './productForm';

/** A keypad with a minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface ProductFormFieldsProps {
  control: Control<ProductFormValues>;
  /** Undefined until the product is created. */
  product: Product | undefined;
}

function RatePriceFields({ control }: Pick<ProductFormFieldsProps, 'control'>): ReactElement | null {
  const { getText } = useLocale();
  const ratePrices = useWatch({ control, name: 'ratePrices' });
  const isRatesMode = useAppSelector((state) => selectSettings(state)?.priceMode === 'rates');
  if (ratePrices.length === 0) return null;

  return (
    <>
      <Divider />
      <SectionHeader title={getText('products.ratePrices')} />
      <Hint text={getText(isRatesMode ? 'products.ratePricesHint' : 'products.ratePricesUnused')} />
      <FieldRow>
        {ratePrices.map(({ rateId, rateName }, index) => (
          <FormNumberField
            key={rateId}
            control={control}
            name={`ratePrices.${index}.price`}
            label={rateName}
            unit="€"
          />
        ))}
      </FieldRow>
    </>
  );
}

export function ProductFormFields({ control, product }: ProductFormFieldsProps): ReactElement {
  const { getText } = useLocale();
  const statusOptions = PRODUCT_STATUSES.map((value) => ({
    value,
    label: getText(`products.status.${value}`),
  }));

  return (
    <>
      <FormTextField control={control} name="name" label={getText('common.name')} />
      <CodeFields control={control} />
      <FieldRow>
        <BrandField control={control} />
        <CategoriesField control={control} />
        <FormNumberField control={control} name="price" label={getText('products.price')} unit="€" />
        <FormTextField
          control={control}
          name="stock"
          label={getText('products.stock')}
          placeholder={getText('products.notTracked')}
          keyboardType={SIGNED_KEYBOARD_TYPE}
        />
        <FormTextField
          control={control}
          name="unitsPerCase"
          label={getText('products.unitsPerCase')}
          placeholder={getText('products.optional')}
          keyboardType="number-pad"
        />
        {product ? (
          <FieldFrame
            label={getText('products.statusLabel')}
            hint={getText(`products.statusHint.${product.status}`)}
          >
            <Row>
              <StatusBadge
                tone={product.status === 'publish' ? 'success' : 'neutral'}
                label={getText(`products.status.${product.status}`)}
              />
            </Row>
          </FieldFrame>
        ) : (
          <FormSelectField
            control={control}
            name="status"
            label={getText('products.statusLabel')}
            options={statusOptions}
          />
        )}
      </FieldRow>
      <RatePriceFields control={control} />
    </>
  );
}
