import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { BackButton } from '../../components/layout/BackButton';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { CatalogScreenGate } from '../../components/layout/CatalogScreenGate';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlays/toast';
import { WriteButton } from '../../components/WriteButton';
import { useLocale } from '../../locales/LocaleProvider';
import type { StackScreenProps } from '../../navigation/types';
import { useProductWriter } from '../../queries/products';
import { hasErrorCode } from '../../services/api/errors';
import { selectBrands, selectProduct, selectRates } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { NoBrandsNotice } from './BrandField';
import { PhotoGallery } from './gallery/PhotoGallery';
import { useGallery } from './gallery/useGallery';
import {
  buildProductDefaults,
  convertToProductFields,
  type ProductFormValues,
  productSchema,
} from './productForm';
import { ProductFormFields } from './ProductFormFields';
import { ProductStatusButton } from './ProductStatusButton';

function ProductEditor({ route, navigation }: StackScreenProps<'ProductEditor'>): ReactElement {
  const locale = useLocale();
  const { getText, describeError } = locale;
  const brands = useAppSelector(selectBrands);
  const rates = useAppSelector(selectRates);
  const { productId, saveFields } = useProductWriter(route.params?.productId);
  const product = useAppSelector((state) =>
    productId === undefined ? undefined : selectProduct(state, productId),
  );
  const gallery = useGallery(product?.images ?? []);
  const [isPickingPhotos, setIsPickingPhotos] = useState(false);
  // `defaultValues` is read once, so a sync never resets the form.
  const form = useForm<ProductFormValues>({
    resolver: yupResolver(productSchema),
    mode: 'onTouched',
    defaultValues: buildProductDefaults(product, { brands, rates }, locale),
  });
  const [savedFields, setSavedFields] = useState(() => product && convertToProductFields(form.getValues()));
  const { isDirty, isSubmitting } = form.formState;
  const closeEditor = useUnsavedChangesGuard(isDirty || gallery.hasUnsavedChanges);
  const hasFailedUpload = gallery.photos.some(({ hasFailed }) => hasFailed);

  const scannedEan = route.params?.ean;
  useEffect(() => {
    if (scannedEan === undefined) return;
    form.setValue('ean', scannedEan, { shouldDirty: true, shouldValidate: true });
    navigation.setParams({ ean: undefined });
  }, [form, navigation, scannedEan]);

  const { submitForm, submitError } = useFormSubmit(form, async (values) => {
    const submittedValues = JSON.stringify(form.getValues());
    const fields = convertToProductFields(values);
    const savedId = await saveFields(savedFields, fields);
    setSavedFields(fields);
    await gallery.savePhotos(savedId);
    showToast({ title: getText('products.saved'), message: fields.name });
    // An upload can take minutes. The editor stays open for whatever was typed in that time.
    if (JSON.stringify(form.getValues()) === submittedValues) closeEditor();
  });

  return (
    <Screen
      isForm
      title={getText(product ? 'products.edit' : 'products.new')}
      leading={<BackButton isClose />}
      footer={
        <>
          {hasFailedUpload && submitError ? (
            <Notice
              tone="danger"
              title={getText('photos.uploadFailed')}
              message={
                hasErrorCode(submitError, 'validation_failed')
                  ? getText('photos.refused')
                  : describeError(submitError)
              }
            />
          ) : (
            <ErrorNotice error={submitError} />
          )}
          <ButtonRow>
            {product && <ProductStatusButton product={product} isDisabled={isSubmitting} />}
            <WriteButton
              label={getText(product ? 'common.saveChanges' : 'products.create')}
              isDisabled={isPickingPhotos}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </ButtonRow>
        </>
      }
    >
      <ScrollContent>
        <NoBrandsNotice />
        <PhotoGallery gallery={gallery} isLocked={isSubmitting} onBusyChange={setIsPickingPhotos} />
        <ProductFormFields control={form.control} product={product} />
      </ScrollContent>
    </Screen>
  );
}

export function ProductEditorScreen(props: StackScreenProps<'ProductEditor'>): ReactElement {
  const { getText } = useLocale();
  return (
    <CatalogScreenGate title={getText('navigation.products')}>
      <ProductEditor key={props.route.params?.productId} {...props} />
    </CatalogScreenGate>
  );
}
