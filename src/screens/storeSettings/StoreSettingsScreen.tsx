import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormContent } from '../../components/forms/FormContent';
import { FormTextField } from '../../components/forms/FormFields';
import { FormNumberField } from '../../components/forms/FormNumberField';
import { SaveFooter } from '../../components/forms/SaveFooter';
import { useAdminFieldProps } from '../../components/forms/useAdminFieldProps';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useUnsavedChangesGuard } from '../../components/forms/useUnsavedChangesGuard';
import { Icon } from '../../components/Icon';
import { MenuBackButton } from '../../components/layout/BackButton';
import { Card, RowGroup } from '../../components/layout/Card';
import { CatalogScreenGate } from '../../components/layout/CatalogScreenGate';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListRow } from '../../components/lists/ListRow';
import { showToast } from '../../components/overlays/toast';
import { ReadOnlyNotice } from '../../components/ReadOnlyNotice';
import { useLocale } from '../../locales/LocaleProvider';
import { useReferenceMutation } from '../../queries/referenceData';
import type { StoreSettings } from '../../services/api/schema';
import { updateSettings } from '../../services/api/settings';
import { selectSettings } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { PriceModeField } from './PriceModeField';
import { RatesSection } from './RatesSection';
import { buildSettingsPatch, buildSettingsValues, settingsSchema } from './settingsForm';
import { TimeZoneField } from './TimeZoneField';

function StoreSettingsForm({ settings }: { settings: StoreSettings }): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const { getText } = locale;
  // The store's values when the form was last reset. Only the fields that differ from them are sent.
  const [baseline, setBaseline] = useState(settings);
  const form = useForm({
    resolver: yupResolver(settingsSchema),
    mode: 'onTouched',
    values: buildSettingsValues(baseline, locale),
  });
  const { isDirty, isSubmitting } = form.formState;
  const fieldProps = useAdminFieldProps(form);
  const mutation = useReferenceMutation(updateSettings);
  const { submitForm, submitError } = useFormSubmit(form, async (values) => {
    const savedSettings = await mutation.mutateAsync(buildSettingsPatch(baseline, values));
    setBaseline(savedSettings);
    form.reset(buildSettingsValues(savedSettings, locale));
    showToast({ title: getText('storeSettings.saved') });
  });
  useUnsavedChangesGuard(isDirty);

  if (!isDirty && settings.updatedAt > baseline.updatedAt) setBaseline(settings);

  return (
    <Screen
      title={getText('navigation.storeSettings')}
      leading={<MenuBackButton />}
      footer={
        isDirty && (
          <SaveFooter
            label={getText('common.saveChanges')}
            error={submitError}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        )
      }
    >
      <ReadOnlyNotice />
      <FormContent isSaving={isSubmitting}>
        <Card>
          <FormTextField
            {...fieldProps}
            name="storeName"
            label={getText('storeSettings.storeName')}
            autoCapitalize="words"
          />
          <TimeZoneField {...fieldProps} />
          <FormNumberField
            {...fieldProps}
            name="abandonedCartMinutes"
            label={getText('storeSettings.abandonedCart')}
            unit={getText('storeSettings.minutes')}
            keyboardType="number-pad"
          />
        </Card>
        <RowGroup>
          <ListRow
            title={getText('storeSettings.banners')}
            subtitle={getText('storeSettings.bannersHint')}
            leading={<Icon name="view-carousel-outline" />}
            onPress={() => navigation.navigate('Banners')}
          />
        </RowGroup>
        <SectionHeader title={getText('storeSettings.prices')} />
        <Card>
          <PriceModeField {...fieldProps} />
          <FormNumberField
            {...fieldProps}
            name="proformaDiscount"
            label={getText('storeSettings.proformaDiscount')}
            hint={getText('storeSettings.proformaDiscountHint')}
            unit="%"
          />
        </Card>
        <RatesSection />
      </FormContent>
    </Screen>
  );
}

export function StoreSettingsScreen(): ReactElement {
  const { getText } = useLocale();
  const settings = useAppSelector(selectSettings);
  return (
    <CatalogScreenGate title={getText('navigation.storeSettings')}>
      {settings && <StoreSettingsForm settings={settings} />}
    </CatalogScreenGate>
  );
}
