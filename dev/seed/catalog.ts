import { createBrand } from '../../src/services/api/brands';
import { createCategory } from '../../src/services/api/categories';
import { createProduct } from '../../src/services/api/products';
import { createRate } from '../../src/services/api/rates';
import { updateSettings } from '../../src/services/api/settings';
import { getOptionalServerId, getServerId, type SeedContext } from './context';
import { calculateInitialStock } from './orders';

export async function seedReferenceData({ client, sample, ids }: SeedContext): Promise<void> {
  const { storeName, proformaDiscount } = sample.settings;
  // The API cannot backdate a cart, so every cart counts as abandoned at once.
  await updateSettings(client, { storeName, proformaDiscount, abandonedCartMinutes: 0 });
  for (const { id, name, minOrder, minByZone } of sample.brands) {
    const brand = await createBrand(client, { name, minOrder, minByZone });
    ids.brands.set(id, brand.id);
  }
  for (const { id, name, parentId } of sample.categories) {
    const category = await createCategory(client, {
      name,
      parentId: getOptionalServerId(ids.categories, parentId),
    });
    ids.categories.set(id, category.id);
  }
  for (const { id, name } of sample.rates) {
    const rate = await createRate(client, { name });
    ids.rates.set(id, rate.id);
  }
}

export async function seedProducts({ client, sample, ids }: SeedContext): Promise<void> {
  for (const product of sample.products) {
    const { id } = await createProduct(client, {
      name: product.name,
      sku: product.sku,
      ean: product.ean,
      price: product.price,
      stock: calculateInitialStock(sample, product),
      unitsPerCase: product.unitsPerCase,
      status: product.status,
      brandId: getServerId(ids.brands, product.brandId),
      categoryIds: product.categoryIds.map((categoryId) => getServerId(ids.categories, categoryId)),
      ratePrices: product.ratePrices.map(({ rateId, price }) => ({
        rateId: getServerId(ids.rates, rateId),
        price,
      })),
    });
    ids.products.set(product.id, id);
  }
}
