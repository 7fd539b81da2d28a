import type { Brand, Category, Customer, Product, Rate, StoreSettings } from '../services/api/schema';
import { buildCustomerSearchText, buildProductSearchText } from './search';

export type CatalogProduct = Product & { searchText: string };
export type CatalogCustomer = Customer & { searchText: string };

/** The short lists that are fetched whole on each sync. */
export interface ReferenceData {
  settings: StoreSettings;
  brands: Brand[];
  categories: Category[];
  rates: Rate[];
}

export function indexProduct(product: Product): CatalogProduct {
  return { ...product, searchText: buildProductSearchText(product) };
}

export function indexCustomer(customer: Customer): CatalogCustomer {
  return { ...customer, searchText: buildCustomerSearchText(customer) };
}
