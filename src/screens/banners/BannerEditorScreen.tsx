import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DeleteButton } from '../../components/DeleteButton';
import { UploadProgress } from '../../components/files/UploadProgress';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormContent } from '../../components/forms/FormContent';
import { FormSelectField } from '../../components/forms/FormFields';
import { SaveFooter } from '../../components/forms/SaveFooter';
import { useAdminFieldProps } from '../../components/forms/useAdminFieldProps';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { BackButton } from '../../components/layout/BackButton';
import { QueryContent } from '../../components/layout/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { showToast } from '../../components/overlays/toast';
import { PhotoSourceButtons } from '../../components/photos/PhotoSourceButtons';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { useLocale } from '../../locales/LocaleProvider';
import type { StackScreenProps } from '../../navigation/types';
import { useIsAdmin } from '../../queries/adminAccess';
import { useBannersQuery, useDeleteBannerMutation, useSaveBannerMutation } from '../../queries/banners';
import type { Banner } from '../../services/api/schema';
import type { FileUpload } from '../../services/api/upload';
import type { LocalFile } from '../../services/device/files';
import { useServices } from '../../services/ServicesContext';
import { BANNER_PLACEMENTS, type BannerFormValues, bannerSchema, convertToBannerFields } from './bannerForm';
import { BannerImage } from './BannerImage';
import { BannerTargetFields } from './BannerTargetFields';

function BannerEditor({ banners, bannerId }: { banners: Banner[]; bannerId?: number }): ReactElement {
  const { getText } = useLocale();
  const { crypto } = useServices();
  const isAdmin = useIsAdmin();
  const resolveMediaUrl = useMediaUrl();
  const [initialBanners] = useState(banners);
  const banner = initialBanners.find(({ id }) => id === bannerId);
  const initialIndex = banner ? initialBanners.indexOf(banner) : initialBanners.length;
  const positionCount = initialBanners.length + (banner ? 0 : 1);
  const [image, setImage] = useState<FileUpload>();
  const [isPickingImage, setIsPickingImage] = useState(false);
  const [progress, setProgress] = useState(0);
  const form = useForm<BannerFormValues>({
    resolver: yupResolver(bannerSchema),
    defaultValues: {
      imageUri: banner ? resolveMediaUrl(banner.imageSrc) : '',
      targetType: banner?.targetType ?? 'product',
      target: banner?.target ?? '',
      placement: banner?.placement ?? 'both',
      index: initialIndex,
    },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const imageUri = useWatch({ control: form.control, name: 'imageUri' });
  const fieldProps = useAdminFieldProps(form);
  const closeEditor = useUnsavedChangesGuard(isDirty);
  const saveMutation = useSaveBannerMutation(banner);
  const deleteMutation = useDeleteBannerMutation();
  const { submitForm, submitError } = useFormSubmit(form, async (values) => {
    setProgress(0);
    await saveMutation.mutateAsync({
      fields: convertToBannerFields(values),
      image,
      toIndex: values.index === initialIndex ? undefined : values.index,
    });
    showToast({ title: getText('banners.saved') });
    closeEditor();
  });

  function handlePick([file]: LocalFile[]): void {
    if (!file) return;
    setImage({ file, idempotencyKey: crypto.generateUuid(), onProgress: setProgress });
    form.setValue('imageUri', file.uri, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen
      isForm
      title={getText(banner ? 'banners.title' : 'banners.new')}
      leading={<BackButton isClose />}
      actions={
        isAdmin &&
        banner && (
          <DeleteButton
            label={getText('banners.delete')}
            confirmation={{
              title: getText('banners.deleteTitle'),
              message: getText('banners.deleteMessage'),
            }}
            onDelete={() => deleteMutation.mutateAsync(banner.id).then(() => closeEditor())}
          />
        )
      }
      footer={
        isAdmin && (
          <>
            {isSubmitting && image && <UploadProgress progress={progress} />}
            <SaveFooter
              label={getText(banner ? 'common.saveChanges' : 'banners.create')}
              error={submitError}
              isDisabled={isPickingImage}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </>
        )
      }
    >
      <ReadOnlyNotice />
      <FormContent isSaving={isSubmitting}>
        <FieldFrame
          label={getText('banners.image')}
          hint={isAdmin ? getText('banners.imageHint') : undefined}
          error={errors.imageUri && getText('banners.imageRequired')}
        >
          <BannerImage uri={imageUri} />
        </FieldFrame>
        {isAdmin && (
          <Row>
            <PhotoSourceButtons
              maxCount={1}
              isDisabled={isSubmitting}
              onPick={handlePick}
              onBusyChange={setIsPickingImage}
            />
          </Row>
        )}
        <BannerTargetFields {...fieldProps} />
        <FieldRow>
          <FormSelectField
            {...fieldProps}
            name="placement"
            label={getText('banners.placement')}
            options={BANNER_PLACEMENTS.map((value) => ({
              value,
              label: getText(`banners.placementSummary.${value}`),
            }))}
          />
          <FormSelectField
            {...fieldProps}
            name="index"
            label={getText('banners.position')}
            options={Array.from({ length: positionCount }, (_, index) => ({
              value: index,
              label: getText('banners.positionOf', { number: index + 1, total: positionCount }),
            }))}
          />
        </FieldRow>
      </FormContent>
    </Screen>
  );
}

export function BannerEditorScreen({ route }: StackScreenProps<'BannerEditor'>): ReactElement {
  const { getText } = useLocale();
  const query = useBannersQuery();
  if (query.data) return <BannerEditor banners={query.data} bannerId={route.params?.bannerId} />;
  return (
    <Screen title={getText('banners.title')}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
