import { mixed, number, object, type ObjectSchema } from 'yup';
import { buildNameSchema, buildTextSchema } from '../../components/forms/fieldSchemas';
import { countCodePoints, MAX_NOTE_LENGTH } from '../../domain/limits';
import type { Customer, NewCustomer, PaymentMethod, Zone } from '../../services/api/schema';

type TextFieldName = 'company' | 'name' | 'phone' | 'email' | 'address' | 'taxId' | 'customerCode';
export type CustomerFormValues = Record<TextFieldName, string> &
  Pick<Customer, 'zone' | 'paymentMethod' | 'rateId'>;

/** Accepts a blank text. The store makes the full check. */
const OPTIONAL_EMAIL_PATTERN = /^([^\s@]+@[^\s@]+)?$/;

export const customerSchema: ObjectSchema<CustomerFormValues> = object({
  company: buildNameSchema(),
  name: buildNameSchema(),
  zone: mixed<Zone>().required(),
  paymentMethod: mixed<PaymentMethod>().required(),
  rateId: number().nullable().defined(),
  phone: buildNameSchema({ isOptional: true }),
  email: buildTextSchema((text) =>
    OPTIONAL_EMAIL_PATTERN.test(text.trim()) ? undefined : 'customers.invalidEmail',
  ),
  address: buildTextSchema((text) =>
    countCodePoints(text.trim()) > MAX_NOTE_LENGTH ? 'validation.noteTooLong' : undefined,
  ),
  taxId: buildNameSchema({ isOptional: true }),
  customerCode: buildNameSchema({ isOptional: true }),
});

export function buildFormValues(customer: Customer | undefined): CustomerFormValues {
  return {
    company: customer?.company ?? '',
    name: customer?.name ?? '',
    zone: customer?.zone ?? 'peninsula',
    paymentMethod: customer?.paymentMethod ?? 'transfer',
    rateId: customer?.rateId ?? null,
    phone: customer?.phone ?? '',
    email: customer?.email ?? '',
    address: customer?.address ?? '',
    taxId: customer?.taxId ?? '',
    customerCode: customer?.customerCode ?? '',
  };
}

export function buildCustomerRequest(values: CustomerFormValues): NewCustomer {
  return {
    ...values,
    company: values.company.trim(),
    name: values.name.trim(),
    phone: values.phone.trim() || null,
    email: values.email.trim() || null,
    address: values.address.trim() || null,
    taxId: values.taxId.trim() || null,
    customerCode: values.customerCode.trim() || null,
  };
}
