import { array, number, object, type InferType, string } from 'yup';
import {
  buildAmountSchema,
  buildIntegerSchema,
  buildNameSchema,
  buildTextSchema,
} from '../../components/forms/fieldSchemas';
import { serializeAmountInput } from '../../components/forms/numberSerialization';
import { parseEanInput } from '../../domain/barcodes';
import type { ReferenceData } from '../../domain/catalog';
import { MAX_LINE_QTY } from '../../domain/limits';
import type { Locale } from '../../locales/createLocale';
import type { MessageKey } from '../../locales/messages';
import type { ProductFields } from '../../queries/products';
import type { Product, ProductStatus } from '../../services/api/schema';

const MAX_STOCK = 1_000_000_000;

export const PRODUCT_STATUSES: readonly ProductStatus[] = ['publish', 'draft'];

export const productSchema = object({
  name: buildNameSchema(),
  sku: buildNameSchema(),
  ean: buildTextSchema((text) => {
    const error = text.trim() === '' ? undefined : parseEanInput(text).error;
    return error && `products.eanError.${error}`;
  }),
  brandId: number().required('products.brandRequired' satisfies MessageKey),
  categoryIds: array(number().required()).required(),
  price: buildAmountSchema(),
  stock: buildIntegerSchema({
    min: -MAX_STOCK,
    max: MAX_STOCK,
    errorKey: 'products.stockError',
    isOptional: true,
  }),
  unitsPerCase: buildIntegerSchema({
    min: 1,
    max: MAX_LINE_QTY,
    errorKey: 'products.unitsPerCaseError',
    isOptional: true,
  }),
  status: string().oneOf(PRODUCT_STATUSES).required(),
  ratePrices: array(
    object({
      rateId: number().required(),
      rateName: string().defined(),
      price: buildAmountSchema({ isOptional: true }),
    }),
  ).required(),
});

export type ProductFormValues = InferType<typeof productSchema>;

/** A new product takes the store's brand if there is only one, and otherwise has no `brandId`. */
export function buildProductDefaults(
  product: Product | undefined,
  { brands, rates }: Pick<ReferenceData, 'brands' | 'rates'>,
  { formatDecimalInput }: Locale,
): Partial<ProductFormValues> {
  return {
    name: product?.name ?? '',
    sku: product?.sku ?? '',
    ean: product?.ean ?? '',
    brandId: product?.brandId ?? (brands.length === 1 ? brands[0]?.id : undefined),
    categoryIds: product?.categoryIds ?? [],
    price: formatDecimalInput(product?.price ?? ''),
    stock: String(product?.stock ?? ''),
    unitsPerCase: String(product?.unitsPerCase ?? ''),
    status: product?.status ?? 'publish',
    ratePrices: rates.map(({ id, name }) => ({
      rateId: id,
      rateName: name,
      price: formatDecimalInput(product?.ratePrices.find(({ rateId }) => rateId === id)?.price ?? ''),
    })),
  };
}

function parseOptionalInteger(text: string): number | null {
  return text.trim() === '' ? null : Number(text);
}

export function convertToProductFields(values: ProductFormValues): ProductFields {
  return {
    name: values.name.trim(),
    sku: values.sku.trim(),
    ean: parseEanInput(values.ean).value ?? null,
    brandId: values.brandId,
    categoryIds: values.categoryIds,
    price: serializeAmountInput(values.price),
    stock: parseOptionalInteger(values.stock),
    unitsPerCase: parseOptionalInteger(values.unitsPerCase),
    status: values.status,
    ratePrices: values.ratePrices
      .filter(({ price }) => price.trim() !== '')
      .map(({ rateId, price }) => ({ rateId, price: serializeAmountInput(price) })),
  };
}
