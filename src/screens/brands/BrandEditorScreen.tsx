import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Divider } from 'react-native-paper';
import { DeleteButton } from '../../components/DeleteButton';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormContent } from '../../components/forms/FormContent';
import { FormTextField } from '../../components/forms/FormFields';
import { FormNumberField } from '../../components/forms/FormNumberField';
import { SaveFooter } from '../../components/forms/SaveFooter';
import { useAdminFieldProps } from '../../components/forms/useAdminFieldProps';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { Hint } from '../../components/Hint';
import { BackButton } from '../../components/layout/BackButton';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { showToast } from '../../components/overlays/toast';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { useLocale } from '../../locales/LocaleProvider';
import type { StackScreenProps } from '../../navigation/types';
import { useIsAdmin } from '../../queries/adminAccess';
import { useReferenceMutation } from '../../queries/referenceData';
import { createBrand, deleteBrand, fetchBrands, updateBrand } from '../../services/api/brands';
import { selectBrandsById } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import {
  type BrandFormValues,
  brandSchema,
  buildBrandDefaults,
  buildBrandPatch,
  convertToNewBrand,
  SPECIAL_ZONES,
} from './brandForm';
import { DocumentsSection } from './DocumentsSection';

export function BrandEditorScreen({ route }: StackScreenProps<'BrandEditor'>): ReactElement {
  const locale = useLocale();
  const { getText } = locale;
  const isAdmin = useIsAdmin();
  const storedBrand = useAppSelector(
    (state) => route.params && selectBrandsById(state).get(route.params.brandId),
  );
  const [initialBrand] = useState(storedBrand);
  // A deleted brand leaves the catalog before its editor closes.
  const brand = storedBrand ?? initialBrand;
  const initialValues = buildBrandDefaults(initialBrand, locale);
  const form = useForm({
    resolver: yupResolver(brandSchema),
    mode: 'onTouched',
    defaultValues: initialValues,
  });
  const { isDirty, isSubmitting } = form.formState;
  const closeEditor = useUnsavedChangesGuard(isDirty);
  const deleteMutation = useReferenceMutation(deleteBrand);
  const saveMutation = useReferenceMutation(async (client, values: BrandFormValues) => {
    if (!brand) return createBrand(client, convertToNewBrand(values));
    const currentBrand = (await fetchBrands(client)).find(({ id }) => id === brand.id) ?? brand;
    return updateBrand(client, brand.id, buildBrandPatch(currentBrand, initialValues, values));
  });
  const { submitForm, submitError } = useFormSubmit(form, async (values) => {
    const { name } = await saveMutation.mutateAsync(values);
    showToast({ title: getText('brands.saved'), message: name });
    closeEditor();
  });
  const fieldProps = useAdminFieldProps(form);

  return (
    <Screen
      isForm
      title={brand?.name ?? getText('brands.new')}
      leading={<BackButton isClose />}
      actions={
        isAdmin &&
        brand && (
          <DeleteButton
            label={getText('brands.delete')}
            confirmation={{
              title: getText('brands.deleteTitle', { name: brand.name }),
              message: getText('common.deleteIfUnused'),
            }}
            inUseMessage={getText('brands.inUse')}
            onDelete={() => deleteMutation.mutateAsync(brand.id).then(() => closeEditor())}
          />
        )
      }
      footer={
        isAdmin && (
          <SaveFooter
            label={getText(brand ? 'common.saveChanges' : 'brands.create')}
            error={submitError}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        )
      }
    >
      <ReadOnlyNotice />
      <FormContent isSaving={isSubmitting}>
        <FormTextField {...fieldProps} name="name" label={getText('common.name')} />
        <FormNumberField
          {...fieldProps}
          name="minOrder"
          label={getText('brands.minOrder')}
          hint={getText('brands.minOrderHint')}
          placeholder={getText('ordering.noMinimum')}
          unit="€"
        />
        <Divider />
        <SectionHeader title={getText('brands.zoneMinimums')} />
        <Hint text={getText('brands.zoneMinimumsHint')} />
        <FieldRow>
          {SPECIAL_ZONES.map((zone) => (
            <FormNumberField
              {...fieldProps}
              key={zone}
              name={zone}
              label={getText(`enums.zone.${zone}`)}
              placeholder={getText('brands.sameAsGeneral')}
              unit="€"
            />
          ))}
        </FieldRow>
        {brand && <DocumentsSection brandId={brand.id} />}
      </FormContent>
    </Screen>
  );
}
