import { type InferType, object, string } from 'yup';
import { buildIntegerSchema, buildNameSchema, buildPercentSchema } from '../../components/forms/fieldSchemas';
import { serializeNumberInput } from '../../components/forms/numberSerialization';
import { parsePercentInput } from '../../domain/numberInput';
import type { Locale } from '../../locales/createLocale';
import type { PriceMode, StoreSettings, StoreSettingsPatch } from '../../services/api/schema';
import { pickChangedFields } from '../../utils/pickChangedFields';

const MAX_ABANDONED_CART_MINUTES = 365 * 24 * 60;

export const PRICE_MODES: readonly PriceMode[] = ['percent', 'rates'];

export const settingsSchema = object({
  storeName: buildNameSchema(),
  timeZone: string().required(),
  proformaDiscount: buildPercentSchema(),
  priceMode: string().oneOf(PRICE_MODES).required(),
  abandonedCartMinutes: buildIntegerSchema({
    min: 0,
    max: MAX_ABANDONED_CART_MINUTES,
    errorKey: 'storeSettings.abandonedCartError',
  }),
});

export type SettingsFormValues = InferType<typeof settingsSchema>;

export function buildSettingsValues(
  settings: StoreSettings,
  { formatDecimalInput }: Locale,
): SettingsFormValues {
  return {
    storeName: settings.storeName,
    timeZone: settings.timeZone,
    proformaDiscount: formatDecimalInput(String(Number(settings.proformaDiscount))),
    priceMode: settings.priceMode,
    abandonedCartMinutes: String(settings.abandonedCartMinutes),
  };
}

export function buildSettingsPatch(settings: StoreSettings, values: SettingsFormValues): StoreSettingsPatch {
  return pickChangedFields<StoreSettingsPatch>(settings, {
    ...values,
    storeName: values.storeName.trim(),
    proformaDiscount: serializeNumberInput(parsePercentInput(values.proformaDiscount)),
    abandonedCartMinutes: Number(values.abandonedCartMinutes),
  });
}
