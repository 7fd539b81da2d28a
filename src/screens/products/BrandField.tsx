import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { SearchableSelectField } from '../../components/forms/PickerField';
import { SelectField } from '../../components/forms/SelectField';
import { Notice } from '../../components/Notice';
import { useLocale } from '../../locales/LocaleProvider';
import { useIsAdmin } from '../../queries/adminAccess';
import { selectBrands } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import type { ProductFormValues } from './productForm';

const MAX_DROPDOWN_OPTION_COUNT = 12;

export function BrandField({ control }: { control: Control<ProductFormValues> }): ReactElement {
  const { getText } = useLocale();
  const brands = useAppSelector(selectBrands);
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'brandId' });
  const onlyBrandId = brands.length === 1 ? brands[0]?.id : undefined;

  // The store's first brand may be created while the editor is open.
  useEffect(() => {
    if (value === undefined && onlyBrandId !== undefined) onChange(onlyBrandId);
  }, [onChange, onlyBrandId, value]);

  const Field = brands.length > MAX_DROPDOWN_OPTION_COUNT ? SearchableSelectField : SelectField;
  return (
    <Field
      label={getText('products.brand')}
      placeholder={getText('common.choose')}
      options={brands.map(({ id, name }) => ({ value: id, label: name }))}
      value={value}
      onChange={onChange}
      isDisabled={brands.length === 0}
      error={fieldState.error && getText('products.brandRequired')}
    />
  );
}

export function NoBrandsNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const isAdmin = useIsAdmin();
  if (useAppSelector(selectBrands).length > 0) return null;
  return (
    <Notice
      tone="warning"
      title={getText('products.needsBrand')}
      message={isAdmin ? undefined : getText('ordering.noBrandsHint')}
      action={
        isAdmin && (
          <Button
            variant="text"
            label={getText('brands.new')}
            onPress={() => navigation.navigate('BrandEditor')}
          />
        )
      }
    />
  );
}
