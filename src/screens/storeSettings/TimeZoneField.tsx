import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { type ReactElement, useMemo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { SearchableSelectField } from '../../components/forms/PickerField';
import { useLocale } from '../../locales/LocaleProvider';
import type { MessageKey } from '../../locales/messages';
import type { SettingsFormValues } from './settingsForm';

/** Listed first, under the names that staff would search for. */
const SPANISH_TIME_ZONES: Record<string, MessageKey> = {
  'Europe/Madrid': 'storeSettings.mainlandTime',
  'Atlantic/Canary': 'storeSettings.canaryTime',
};

/** Turns "America/Mexico_City" into "Mexico City, America". */
function formatTimeZone(name: string): string {
  return name.replace(/_/g, ' ').split('/').reverse().join(', ');
}

/** The names come from a package, since Hermes has no `Intl.supportedValuesOf`. */
export function TimeZoneField({
  control,
  isDisabled,
}: {
  control: Control<SettingsFormValues>;
  isDisabled: boolean;
}): ReactElement {
  const { getText } = useLocale();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'timeZone' });
  const options = useMemo(
    () =>
      [...new Set([...Object.keys(SPANISH_TIME_ZONES), value, ...timeZoneNames])].map((name) => {
        const labelKey = SPANISH_TIME_ZONES[name];
        return { value: name, label: labelKey ? getText(labelKey) : formatTimeZone(name) };
      }),
    [getText, value],
  );

  return (
    <SearchableSelectField
      label={getText('storeSettings.timeZone')}
      hint={getText('storeSettings.timeZoneHint')}
      error={fieldState.error && getText('validation.invalid')}
      options={options}
      value={value}
      onChange={onChange}
      isDisabled={isDisabled}
    />
  );
}
