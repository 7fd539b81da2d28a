import { createCustomer, setDiscount } from '../../src/services/api/customers';
import type { Customer } from '../../src/services/api/schema';
import { getOptionalServerId, getServerId, type SeedContext } from './context';

async function seedDiscounts({ client, ids }: SeedContext, customer: Customer): Promise<void> {
  const customerId = getServerId(ids.customers, customer.id);
  for (const { brandId, percent } of customer.brandDiscounts) {
    const targetId = getServerId(ids.brands, brandId);
    await setDiscount(client, { customerId, kind: 'brand', targetId }, percent);
  }
  for (const { categoryId, percent } of customer.categoryDiscounts) {
    const targetId = getServerId(ids.categories, categoryId);
    await setDiscount(client, { customerId, kind: 'category', targetId }, percent);
  }
}

export async function seedActiveCustomers(context: SeedContext): Promise<void> {
  const { client, sample, ids } = context;
  for (const customer of sample.customers.filter(({ status }) => status === 'active')) {
    const { id } = await createCustomer(client, {
      name: customer.name,
      company: customer.company,
      email: customer.email,
      customerCode: customer.customerCode,
      phone: customer.phone,
      taxId: customer.taxId,
      address: customer.address,
      zone: customer.zone,
      allowedZones: customer.allowedZones,
      paymentMethod: customer.paymentMethod,
      rateId: getOptionalServerId(ids.rates, customer.rateId),
    });
    ids.customers.set(customer.id, id);
    await seedDiscounts(context, customer);
  }
}
