import type { Customer } from '../services/api/schema';
import { normalizeSearchText } from './search';

function normalizeCompany(company: string): string {
  return normalizeSearchText(company).replace(/[\s.,]/g, '');
}

/** Returns the customers named as any of `companies`, ignoring case, accents, spaces, periods and commas. */
export function findDuplicateCustomers(
  customers: readonly Customer[],
  companies: readonly string[],
): Customer[] {
  const normalizedCompanies = new Set(companies.map(normalizeCompany));
  return customers.filter(({ company }) => normalizedCompanies.has(normalizeCompany(company)));
}
