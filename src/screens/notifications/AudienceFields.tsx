import { type ReactElement, useMemo, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Chip } from '../../components/Chip';
import { FieldFrame, InputBox } from '../../components/forms/FieldFrame';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/layout/Stack';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../locales/LocaleProvider';
import { selectCustomers } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import type { MessageValues } from './messageForm';

const AUDIENCES = ['all', 'one'] as const;

function CustomerField({ control }: { control: Control<MessageValues> }): ReactElement {
  const { getText } = useLocale();
  const { field, fieldState } = useController({ control, name: 'customerId' });
  const [isPicking, setIsPicking] = useState(false);
  const customers = useAppSelector(selectCustomers);
  const options = useMemo(
    () => customers.map(({ id, company, name }) => ({ value: id, label: `${company} · ${name}` })),
    [customers],
  );
  const selectedLabel = options.find(({ value }) => value === field.value)?.label;
  const label = getText('pushMessages.customer');
  const valueText = selectedLabel ?? getText('pushMessages.chooseCustomer');
  const error = fieldState.error && getText('pushMessages.customerRequired');

  return (
    <FieldFrame label={label} error={error}>
      <Touchable aria-label={`${label}: ${valueText}`} onPress={() => setIsPicking(true)}>
        <InputBox icon="account-outline" error={error}>
          <Fill>
            <Text variant="input" color={selectedLabel ? 'text' : 'mutedText'} numberOfLines={1}>
              {valueText}
            </Text>
          </Fill>
          <Icon name="chevron-down" />
        </InputBox>
      </Touchable>
      {isPicking && (
        <OptionSheet
          title={getText('pushMessages.chooseCustomer')}
          options={options}
          value={field.value}
          onSelect={field.onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}

export function AudienceFields({ control }: { control: Control<MessageValues> }): ReactElement {
  const { getText } = useLocale();
  const { field } = useController({ control, name: 'audience' });

  return (
    <>
      <FieldFrame label={getText('pushMessages.audience.label')}>
        <Row role="radiogroup">
          {AUDIENCES.map((audience) => (
            <Chip
              key={audience}
              label={getText(`pushMessages.audience.${audience}`)}
              isSelected={audience === field.value}
              onPress={() => field.onChange(audience)}
            />
          ))}
        </Row>
      </FieldFrame>
      {field.value === 'one' && <CustomerField control={control} />}
    </>
  );
}
