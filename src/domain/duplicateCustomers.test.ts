import { buildCustomer } from '../../test/builders';
import { findDuplicateCustomers } from './duplicateCustomers';

const customers = [buildCustomer({ company: 'Confitería Ordóñez, S.L.' })];

describe('findDuplicateCustomers', () => {
  it('ignores case, accents, spaces and punctuation', () => {
    expect(findDuplicateCustomers(customers, [' confiteria  ORDOÑEZ sl'])).toHaveLength(1);
  });

  it('does not match a part of the company', () => {
    expect(findDuplicateCustomers(customers, ['Confitería'])).toEqual([]);
  });
});
