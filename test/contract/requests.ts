import { readSampleFile } from '../../dev/seed/sampleFiles';
import type { SignUpRequest } from '../../dev/simulator/storefront';
import type { NewBrand, NewCustomer, NewOrder, NewProduct, NewTicket } from '../../src/services/api/schema';

// Each test has a new store, in which the first record of every kind gets id 1.

export const NEW_BRAND: NewBrand = { name: 'Valdeluna', minOrder: '0' };
export const NEW_PRODUCT: NewProduct = { name: 'Picual 2 L', sku: 'VL-1020', brandId: 1, price: '20' };
export const NEW_CUSTOMER: NewCustomer = {
  name: 'Yaiza Bethencourt',
  company: 'Ultramarinos Tajinaste',
  zone: 'canarias',
};
export const NEW_ORDER: NewOrder = {
  customerId: 1,
  lines: [{ productId: 1, qty: 3 }],
  expectedTotal: '60.00',
};
export const SIGN_UP: SignUpRequest = {
  name: 'Brais Quintela',
  company: 'Casa Quintela',
  email: 'pedidos@quintela.example',
  zone: 'peninsula',
};
export const OTHER_SIGN_UP: SignUpRequest = {
  name: 'Pelayo',
  company: 'Confitería Ordóñez',
  email: 'pedidos@dulce.example',
  zone: 'peninsula',
};
export const NEW_TICKET: NewTicket = { subject: 'Broken jars', body: 'Three jars arrived broken.' };
export const IMAGE_FILE = readSampleFile('can-green.png');
export const PDF_FILE = readSampleFile('cierzal-terms.pdf');
