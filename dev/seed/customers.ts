import { activateCustomer, setDiscount, updateCustomer } from '../../src/services/api/customers';
import type { Customer } from '../../src/services/api/schema';
import { signInCustomer, signUpCustomer } from '../simulator/storefront';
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

function getEmail({ id, email }: Customer): string {
  if (email === null) throw new Error(`Sample customer ${id} has no email`);
  return email;
}

export async function seedSignUp({ serverUrl, ids }: SeedContext, customer: Customer): Promise<void> {
  const { name, company, zone, phone, taxId, address } = customer;
  const email = getEmail(customer);
  const { id } = await signUpCustomer(serverUrl, { name, company, email, zone, phone, taxId, address });
  ids.customers.set(customer.id, id);
}

async function seedActivation(context: SeedContext, customer: Customer): Promise<void> {
  const { serverUrl, client, customerClients, ids } = context;
  const customerId = getServerId(ids.customers, customer.id);
  await updateCustomer(client, customerId, {
    customerCode: customer.customerCode,
    allowedZones: customer.allowedZones,
    paymentMethod: customer.paymentMethod,
    rateId: getOptionalServerId(ids.rates, customer.rateId),
  });
  await seedDiscounts(context, customer);
  await activateCustomer(client, customerId);
  customerClients.set(customer.id, await signInCustomer(serverUrl, getEmail(customer)));
}

/** The customers sign up, which gives them a password. They do so in sequence, so that their ids are stable. */
export async function seedActiveCustomers(context: SeedContext): Promise<void> {
  const customers = context.sample.customers.filter(({ status }) => status === 'active');
  for (const customer of customers) await seedSignUp(context, customer);
  await Promise.all(customers.map((customer) => seedActivation(context, customer)));
}
