import { parseDecimal } from '../../domain/money';
import type { Locale } from '../../locales/createLocale';
import { importReport } from '../../locales/messages/importReport';
import type { FieldChange, FieldError, PaymentMethod, ProductStatus, Zone } from '../../services/api/schema';

function hasKey<T extends object>(messages: T, key: string): key is keyof T & string {
  return key in messages;
}

/** Splits a field such as "rate:Shops" into its column and the name of its record. */
function splitField(field: string): { column: string; recordName: string } {
  const [column = '', ...nameParts] = field.split(':');
  return { column, recordName: nameParts.join(':').trim() };
}

/** Returns the column of `field`, except that every price and every discount has one type. */
function getValueType(field: string): string {
  const { column, recordName } = splitField(field);
  if (column === 'rate' && recordName) return 'price';
  return column === 'brandDiscount' || column === 'categoryDiscount' ? 'discount' : column;
}

export function describeColumn(field: string, { getText }: Locale): string {
  const { column, recordName } = splitField(field);
  if (!hasKey(importReport.en.columns, column)) return field;
  const label = getText(`importReport.columns.${column}`);
  return recordName ? `${label}: ${recordName}` : label;
}

export function describeValue(
  field: string,
  value: FieldChange['oldValue'],
  { getText, formatMoney, formatPercent }: Locale,
): string {
  const valueType = getValueType(field);
  if (!value) return getText('transfer.blank');
  if (valueType === 'price') return formatMoney(parseDecimal(value));
  if (valueType === 'discount') return formatPercent(parseDecimal(value));
  if (valueType === 'status') return getText(`products.status.${value as ProductStatus}`);
  if (valueType === 'zone') return getText(`enums.zone.${value as Zone}`);
  if (valueType === 'paymentMethod') return getText(`enums.paymentMethod.${value as PaymentMethod}`);
  return value;
}

/** Names the cause and the fix, with the most specific message that exists. */
export function describeImportError({ field, code, rowNumber }: FieldError, { getText }: Locale): string {
  const candidateKeys = [`${getValueType(field)}_${code}`, rowNumber ? `row_${code}` : code, code];
  const key = candidateKeys.find((candidateKey) => hasKey(importReport.en.errors, candidateKey));
  return getText(`importReport.errors.${key ?? 'invalid'}`);
}
