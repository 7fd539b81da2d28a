import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { buildPercentSchema } from '../../components/forms/fieldSchemas';
import { FormNumberField } from '../../components/forms/FormNumberField';
import { serializeNumberInput } from '../../components/forms/numberSerialization';
import { useGuardedClose } from '../../components/forms/useGuardedClose';
import { Hint } from '../../components/Hint';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Sheet } from '../../components/overlays/Sheet';
import { SheetWriteNotice } from '../../components/overlays/SheetWriteNotice';
import { showToast } from '../../components/overlays/toast';
import { useErrorToast } from '../../components/overlays/useErrorToast';
import { WriteButton } from '../../components/WriteButton';
import { parsePercentInput } from '../../domain/numberInput';
import { useLocale } from '../../locales/LocaleProvider';
import { useDiscountMutation } from '../../queries/customers';
import type { DiscountTarget } from '../../services/api/customers';

const discountSchema = object({ percent: buildPercentSchema() });

interface DiscountSheetProps {
  target: DiscountTarget;
  /** The name of the brand or category. */
  name: string;
  /** Undefined for a new discount. */
  savedPercent: string | undefined;
  onClose: () => void;
}

export function DiscountSheet({ target, name, savedPercent, onClose }: DiscountSheetProps): ReactElement {
  const { getText, formatDecimalInput } = useLocale();
  const showError = useErrorToast();
  const mutation = useDiscountMutation(target);
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(discountSchema),
    defaultValues: { percent: formatDecimalInput(savedPercent ?? '') },
  });
  const requestClose = useGuardedClose(formState.isDirty, onClose);

  const saveDiscount = handleSubmit(({ percent }) => {
    mutation.mutate(serializeNumberInput(parsePercentInput(percent)), { onSuccess: onClose });
  });

  /** The sheet stays open until the store answers, so that a failure is seen. */
  function closeUnlessPending(): void {
    if (!mutation.isPending) void requestClose();
  }

  function offerUndo(removedPercent: string): void {
    onClose();
    showToast({
      title: getText('customers.discounts.removed'),
      message: name,
      icon: 'trash-can-outline',
      action: {
        label: getText('common.undo'),
        onPress: () => mutation.mutateAsync(removedPercent).catch(showError),
      },
    });
  }

  return (
    <Sheet
      title={name}
      onClose={closeUnlessPending}
      footer={
        <>
          <SheetWriteNotice error={mutation.error} />
          <ButtonRow>
            {savedPercent !== undefined && (
              <WriteButton
                variant="danger"
                label={getText('common.remove')}
                isDisabled={mutation.isPending}
                onPress={() => mutation.mutate(null, { onSuccess: () => offerUndo(savedPercent) })}
              />
            )}
            <WriteButton
              label={getText('common.save')}
              isLoading={mutation.isPending}
              onPress={saveDiscount}
            />
          </ButtonRow>
        </>
      }
    >
      <FormNumberField
        control={control}
        name="percent"
        label={getText('customers.discounts.percent')}
        unit="%"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => saveDiscount()}
      />
      <Hint text={getText(`customers.discounts.${target.kind}.rule`)} />
    </Sheet>
  );
}
