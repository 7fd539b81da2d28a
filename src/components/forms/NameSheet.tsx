import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useLocale } from '../../locales/LocaleProvider';
import { ButtonRow } from '../layout/ButtonRow';
import { Sheet } from '../overlays/Sheet';
import { SheetWriteNotice } from '../overlays/SheetWriteNotice';
import { type Deletion, useDeletion } from '../overlays/useDeletion';
import { WriteButton } from '../WriteButton';
import { buildNameSchema } from './fieldSchemas';
import { FormTextField } from './FormFields';
import { useFormSubmit } from './useFormSubmit';
import { useGuardedClose } from './useGuardedClose';

const nameFormSchema = object({ name: buildNameSchema() });

interface NameSheetProps {
  title: string;
  initialName?: string;
  onSave: (name: string) => Promise<unknown>;
  /** Also called after a save. */
  onClose: () => void;
  deletion?: Deletion;
  /** Further fields. */
  children?: ReactNode;
  /** Set while one of the further fields has an unsaved change. */
  hasOtherChanges?: boolean;
}

/** Creates or edits a record that is little more than a name. */
export function NameSheet({
  title,
  initialName = '',
  onSave,
  onClose,
  deletion,
  children,
  hasOtherChanges = false,
}: NameSheetProps): ReactElement {
  const { getText } = useLocale();
  const form = useForm({ resolver: yupResolver(nameFormSchema), defaultValues: { name: initialName } });
  const { submitForm, submitError } = useFormSubmit(form, ({ name }) => onSave(name.trim()).then(onClose));
  const { isDeleting, requestDeletion } = useDeletion();
  const requestClose = useGuardedClose(form.formState.isDirty || hasOtherChanges, onClose);

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        <>
          <SheetWriteNotice error={submitError} />
          <ButtonRow>
            {deletion && (
              <WriteButton
                variant="danger"
                label={deletion.label}
                isLoading={isDeleting}
                onPress={() => void requestDeletion(deletion)}
              />
            )}
            <WriteButton
              label={getText('common.save')}
              isLoading={form.formState.isSubmitting}
              onPress={submitForm}
            />
          </ButtonRow>
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={getText('common.name')}
        autoFocus={initialName === ''}
      />
      {children}
    </Sheet>
  );
}
