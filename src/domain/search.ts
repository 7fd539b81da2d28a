import type { Customer, Product } from '../services/api/schema';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and accents. The server applies the same steps, so both find the same records. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

export function buildSearchText(fields: readonly (string | null)[]): string {
  return normalizeSearchText(fields.filter(Boolean).join(' '));
}

export function buildProductSearchText({ name, sku, ean }: Product): string {
  return buildSearchText([name, sku, ean]);
}

export function buildCustomerSearchText({
  company,
  name,
  email,
  customerCode,
  taxId,
  phone,
}: Customer): string {
  return buildSearchText([company, name, email, customerCode, taxId, phone]);
}

/** Keeps the records whose `searchText` contains every word of `query`, in any order. */
export function searchRecords<T extends { searchText: string }>(
  records: readonly T[],
  query: string,
): readonly T[] {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  let matches = records;
  for (const term of terms) {
    matches = matches.filter((record) => record.searchText.includes(term));
  }
  return matches;
}
