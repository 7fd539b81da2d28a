import { type InferType, object } from 'yup';
import { buildAmountSchema, buildNameSchema } from '../../components/forms/fieldSchemas';
import { serializeAmountInput } from '../../components/forms/numberSerialization';
import type { Locale } from '../../locales/createLocale';
import type { Brand, BrandPatch, NewBrand } from '../../services/api/schema';
import { pickChangedFields } from '../../utils/pickChangedFields';

/** The zones that can have a minimum of their own. */
export const SPECIAL_ZONES = ['baleares', 'canarias', 'ceuta_melilla'] as const;

export const brandSchema = object({
  name: buildNameSchema(),
  minOrder: buildAmountSchema({ isOptional: true }),
  baleares: buildAmountSchema({ isOptional: true }),
  canarias: buildAmountSchema({ isOptional: true }),
  ceuta_melilla: buildAmountSchema({ isOptional: true }),
});

export type BrandFormValues = InferType<typeof brandSchema>;

export function buildBrandDefaults(
  brand: Brand | undefined,
  { formatDecimalInput }: Locale,
): BrandFormValues {
  return {
    name: brand?.name ?? '',
    minOrder: formatDecimalInput(brand?.minOrder ?? ''),
    baleares: formatDecimalInput(brand?.minByZone.baleares ?? ''),
    canarias: formatDecimalInput(brand?.minByZone.canarias ?? ''),
    ceuta_melilla: formatDecimalInput(brand?.minByZone.ceuta_melilla ?? ''),
  };
}

function serializeOptionalAmount(text: string): string | undefined {
  return text.trim() === '' ? undefined : serializeAmountInput(text);
}

/** A blank zone is undefined, which JSON omits, so that zone takes the general minimum. */
export function convertToNewBrand(values: BrandFormValues): Required<NewBrand> {
  return {
    name: values.name.trim(),
    minOrder: serializeOptionalAmount(values.minOrder) ?? '0.00',
    minByZone: Object.fromEntries(SPECIAL_ZONES.map((zone) => [zone, serializeOptionalAmount(values[zone])])),
  };
}

/** A PATCH replaces the whole of `minByZone`, so the zones that the user did not edit come from `brand`. */
export function buildBrandPatch(
  brand: Brand,
  initialValues: BrandFormValues,
  values: BrandFormValues,
): BrandPatch {
  const baseline = convertToNewBrand(initialValues);
  const patch = pickChangedFields(baseline, convertToNewBrand(values));
  if (!patch.minByZone) return patch;
  return {
    ...patch,
    minByZone: { ...brand.minByZone, ...pickChangedFields(baseline.minByZone, patch.minByZone) },
  };
}
