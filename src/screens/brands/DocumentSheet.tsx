import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { Button } from '../../components/Button';
import { UploadProgress } from '../../components/files/UploadProgress';
import { buildNameSchema } from '../../components/forms/fieldSchemas';
import { FormTextField } from '../../components/forms/FormFields';
import { SaveFooter } from '../../components/forms/SaveFooter';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useGuardedClose } from '../../components/forms/useGuardedClose';
import { Hint } from '../../components/Hint';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { useLocale } from '../../locales/LocaleProvider';
import { useUploadDocumentMutation } from '../../queries/documents';
import type { DocumentFields } from '../../services/api/documents';
import { hasErrorCode } from '../../services/api/errors';
import type { DocumentType } from '../../services/api/schema';
import type { LocalFile } from '../../services/device/files';
import { useServices } from '../../services/ServicesContext';

const DOCUMENT_TYPES: readonly DocumentType[] = ['catalogue', 'rates', 'terms'];

const documentSchema = object({ title: buildNameSchema(), type: string().oneOf(DOCUMENT_TYPES).required() });

interface DocumentSheetProps {
  brandId: number;
  file: LocalFile;
  onChooseAnother: () => void;
  onClose: () => void;
}

/** Takes the title and the type of a picked PDF. It stays open after a failed upload, for a retry. */
export function DocumentSheet({ brandId, file, onChooseAnother, onClose }: DocumentSheetProps): ReactElement {
  const { getText } = useLocale();
  const { crypto } = useServices();
  const [idempotencyKey] = useState(crypto.generateUuid);
  const [progress, setProgress] = useState(0);
  // The store may have an upload that got no reply, and it would refuse edits sent with the same key.
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);
  const mutation = useUploadDocumentMutation(brandId);
  const form = useForm<DocumentFields>({
    resolver: yupResolver(documentSchema),
    defaultValues: { title: file.name.replace(/\.pdf$/i, ''), type: 'catalogue' },
  });
  const { isDirty, isSubmitting } = form.formState;
  const requestClose = useGuardedClose(isDirty, onClose);
  const { submitForm, submitError } = useFormSubmit(form, async (fields) => {
    setProgress(0);
    await mutation.mutateAsync(
      { file, fields, idempotencyKey, onProgress: setProgress },
      {
        onError: (error) => hasErrorCode(error, 'no_connection') && setIsUnconfirmed(true),
      },
    );
    onClose();
  });

  return (
    <Sheet
      title={getText('brands.documents.new')}
      onClose={() => isSubmitting || requestClose()}
      footer={
        hasErrorCode(submitError, 'validation_failed') ? (
          <>
            <Notice tone="danger" title={getText('brands.documents.notPdf')} />
            <Button label={getText('brands.documents.chooseAnother')} onPress={onChooseAnother} />
          </>
        ) : (
          <>
            {isSubmitting && <UploadProgress progress={progress} />}
            <SaveFooter
              label={getText('brands.documents.upload')}
              error={submitError}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </>
        )
      }
    >
      <Hint icon="paperclip" text={file.name} />
      <FormTextField
        control={form.control}
        name="title"
        label={getText('brands.documents.titleLabel')}
        isDisabled={isUnconfirmed}
      />
      <Controller
        control={form.control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <SegmentedField
            label={getText('brands.documents.typeLabel')}
            hint={value === 'rates' ? getText('brands.documents.ratesHint') : undefined}
            options={DOCUMENT_TYPES.map((type) => ({
              value: type,
              label: getText(`brands.documents.types.${type}`),
            }))}
            value={value}
            onChange={onChange}
            isDisabled={isUnconfirmed}
          />
        )}
      />
    </Sheet>
  );
}
