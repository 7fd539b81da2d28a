import { screen } from '@testing-library/react-native';
import { advanceClock, fillField, pressButton, selectOption } from '../../../test/app/actions';
import { launchToCustomerDetail, launchToCustomers, listPatchBodies } from '../../../test/app/customers';
import { launchSignedIn } from '../../../test/app/launch';
import { buildCustomer, buildDraft, buildDraftLine } from '../../../test/builders';

async function fillRequiredFields() {
  await fillField('Shop or company', 'Casa Quintela');
  await fillField('Contact person', 'Brais Quintela');
}

async function fillNewCustomer(data = {}) {
  const environment = await launchToCustomers(data);
  await pressButton('Add customer');
  await fillRequiredFields();
  return environment;
}

async function saveWithLostReply({ faults }) {
  faults.addFault({ method: 'POST', path: '/customers', type: 'lostReply' });
  await pressButton('Save customer');
  await advanceClock(3_000);
}

describe('a new customer', () => {
  it('is saved and opened', async () => {
    const { store } = await fillNewCustomer();
    await selectOption('Zone', 'Canary Islands');

    await pressButton('Save customer');

    expect(store.data.customers[1]).toMatchObject({
      company: 'Casa Quintela',
      zone: 'canarias',
      email: null,
    });
    expect(screen.getByRole('heading', { name: 'Casa Quintela' })).toBeOnTheScreen();
  });

  it('gets an inline error for an email that is in use', async () => {
    await fillNewCustomer({ customers: [buildCustomer({ email: 'orders@shop.example' })] });
    await fillField('Email', 'orders@shop.example');

    await pressButton('Save customer');

    expect(screen.getByText('This is already in use. Choose another.')).toBeOnTheScreen();
  });

  it('asks before unsaved details are discarded', async () => {
    await fillNewCustomer();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Shop or company')).toHaveDisplayValue('Casa Quintela');
  });

  it('is not created twice by a retry after a lost reply', async () => {
    const environment = await fillNewCustomer({ customers: [] });
    await saveWithLostReply(environment);

    await pressButton('Save customer');
    await pressButton(/^Casa Quintela/);

    expect(environment.store.data.customers).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Casa Quintela' })).toBeOnTheScreen();
  });

  it('is found after a lost reply even if the company is edited before the retry', async () => {
    await saveWithLostReply(await fillNewCustomer());
    await fillField('Shop or company', 'Bar Quintela');

    await pressButton('Save customer');

    expect(screen.getByText('This customer is already saved')).toBeOnTheScreen();
  });

  it('may have the company of another once staff confirm it', async () => {
    const { store } = await fillNewCustomer({ customers: [buildCustomer({ company: 'Casa Quintela' })] });

    await pressButton('Save customer');
    await pressButton('Add another');

    expect(store.data.customers).toHaveLength(2);
  });

  it('goes on with the order when created from the customer picker', async () => {
    const { readStoredDrafts } = await launchSignedIn();
    await pressButton('New order');
    await pressButton('New customer');
    await fillRequiredFields();

    await pressButton('Save and continue');
    await pressButton(/^Valdeluna/);
    await pressButton('Add Product 1');

    expect(await readStoredDrafts()).toMatchObject([{ customerId: 2, customerName: 'Casa Quintela' }]);
  });

  it('takes over a draft whose customer is missing', async () => {
    const { readStoredDrafts } = await launchSignedIn({
      drafts: [buildDraft({ customerId: 99, lines: [buildDraftLine({ qty: 3 })] })],
    });
    await pressButton(/Ultramarinos Tajinaste/);
    await pressButton('Choose a customer');
    await pressButton('New customer');
    await fillRequiredFields();

    await pressButton('Save and continue');

    expect(await readStoredDrafts()).toMatchObject([{ customerId: 2, lines: [{ qty: 3 }] }]);
    expect(screen.getByRole('heading', { name: 'Review order' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Shop or company', { includeHiddenElements: true })).toBeNull();
  });
});

describe('an edited customer', () => {
  it('sends only the fields that changed, with null for a cleared one', async () => {
    const environment = await launchToCustomerDetail({ customers: [buildCustomer({ taxId: 'B00000101' })] });
    await pressButton('Edit customer');
    await fillField('Phone', ' 600 000 142 ');
    await fillField('Tax ID', '');

    await pressButton('Save changes');

    expect(listPatchBodies(environment)).toEqual([{ phone: '600 000 142', taxId: null }]);
    expect(screen.getByRole('link', { name: 'Call: 600 000 142' })).toBeOnTheScreen();
  });
});
