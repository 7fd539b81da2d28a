import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { Notice } from '../../components/Notice';
import { useConfirmation } from '../../components/overlays/ConfirmationProvider';
import { useLocale } from '../../locales/LocaleProvider';
import type { PriceMode } from '../../services/api/schema';
import { selectCustomers } from '../../store/catalog/selectors';
import { useAppStore } from '../../store/hooks';
import { PRICE_MODES, type SettingsFormValues } from './settingsForm';

export function PriceModeField({
  control,
  isDisabled,
}: {
  control: Control<SettingsFormValues>;
  isDisabled: boolean;
}): ReactElement {
  const { getText } = useLocale();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();
  const { value, onChange } = useController({ control, name: 'priceMode' }).field;

  function confirmRatesMode(): Promise<boolean> {
    const count = selectCustomers(store.getState()).filter(({ rateId }) => rateId === null).length;
    return requestConfirmation({
      title: getText('storeSettings.switchTitle'),
      message: getText('storeSettings.switchMessage'),
      details:
        count > 0 ? (
          <Notice
            tone="warning"
            title={getText('storeSettings.customersWithoutRate', { count })}
            message={getText('storeSettings.customersWithoutRateHint')}
          />
        ) : (
          <Notice
            tone="success"
            icon="check-circle-outline"
            title={getText('storeSettings.allCustomersHaveRate')}
          />
        ),
      confirmLabel: getText('storeSettings.switchToRates'),
    });
  }

  async function changeMode(mode: PriceMode): Promise<void> {
    if (mode !== value && (mode === 'percent' || (await confirmRatesMode()))) onChange(mode);
  }

  return (
    <SegmentedField
      label={getText('storeSettings.priceMode')}
      hint={getText(`storeSettings.priceModeHint.${value}`)}
      options={PRICE_MODES.map((mode) => ({
        value: mode,
        label: getText(`storeSettings.priceModes.${mode}`),
      }))}
      value={value}
      onChange={changeMode}
      isDisabled={isDisabled}
    />
  );
}
