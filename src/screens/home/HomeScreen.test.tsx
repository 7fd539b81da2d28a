import { fireEvent, screen } from '@testing-library/react-native';
import { advanceClock, getButton, pressButton, runExternalEvent } from '../../../test/app/actions';
import { launchSignedIn, launchToHome, restartApp } from '../../../test/app/launch';
import { createLiveEnvironment } from '../../../test/app/notifications';
import { buildCart, buildCustomer, buildOrder, buildTicket } from '../../../test/builders';
import { navigationRef } from '../../navigation/actions';

beforeEach(() => jest.setSystemTime(new Date('2027-05-20T10:00:00Z')));

function launchBusyStore() {
  return launchSignedIn({
    customers: [buildCustomer(), buildCustomer({ id: 2, status: 'pending' })],
    orders: [
      buildOrder({ id: 1, total: '50.00', createdAt: '2027-05-19T09:00:00.000000Z' }),
      buildOrder({ id: 2, total: '100.10', createdAt: '2027-05-20T08:00:00.000000Z' }),
      buildOrder({ id: 3, total: '200.20', createdAt: '2027-05-20T09:00:00.000000Z' }),
    ],
    tickets: [1, 2, 3].map((id) => buildTicket({ id })),
  });
}

describe('the counts', () => {
  it.each([
    ['Pending customers: 1', { name: 'Customers', params: { status: 'pending' } }],
    ['Orders today: 2', { name: 'Orders', params: { segment: 'orders', date: '2027-05-20' } }],
    ['Open tickets: 3', { name: 'Tickets', params: { status: 'open' } }],
    ['Abandoned carts: 0', { name: 'Orders', params: { segment: 'carts' } }],
  ])('"%s" opens its filtered list', async (name, expectedRoute) => {
    await launchBusyStore();

    await pressButton(name);

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it('are shown offline after a restart, with the date of an earlier day', async () => {
    const environment = await launchBusyStore();
    await advanceClock(2_000);
    await runExternalEvent(environment.disconnectNetwork);
    jest.setSystemTime(new Date('2027-05-21T10:00:00Z'));

    await restartApp(environment);

    expect(getButton('Open tickets: 3')).toBeOnTheScreen();
    expect(getButton('Orders on 20 May: 2')).toBeOnTheScreen();
  });

  it('include a cart that becomes abandoned while Home is open', async () => {
    await launchSignedIn({ carts: [buildCart({ lastActivity: '2027-05-20T09:00:30.000000Z' })] });
    expect(getButton('Abandoned carts: 0')).toBeOnTheScreen();

    await advanceClock(61_000);

    expect(getButton('Abandoned carts: 1')).toBeOnTheScreen();
  });

  it('load on Retry after a failure', async () => {
    const environment = await createLiveEnvironment();
    environment.faults.addFault({ path: '/dashboard', type: 'rawResponse', status: 500, count: Infinity });
    await launchToHome(environment);
    environment.faults.clearFaults();

    await pressButton('Retry');

    expect(getButton('Open tickets: 0')).toBeOnTheScreen();
  });
});

describe('the latest orders', () => {
  it('open their order', async () => {
    await launchBusyStore();

    await pressButton(/#3 · Today/);

    expect(screen.getByRole('heading', { name: 'Order #3' })).toBeOnTheScreen();
  });
});

describe('the sales chart', () => {
  it('shows the total of 14 days and of today', async () => {
    await launchBusyStore();

    expect(screen.getByText('€350.30')).toBeOnTheScreen();
    expect(screen.getByText('€300.30')).toBeOnTheScreen();
  });

  it('lets a screen reader step through the days', async () => {
    await launchBusyStore();
    const chart = screen.getByRole('slider', { name: 'Sales by day' });

    await runExternalEvent(() =>
      fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }),
    );

    expect(chart).toHaveAccessibilityValue({ text: '19 May · 1 order · €50.00' });
  });

  it('says what it is for while there are no sales', async () => {
    await launchSignedIn();

    expect(screen.getByText('Your sales will appear here')).toBeOnTheScreen();
  });
});

describe('the notification permission', () => {
  let environment, access;

  beforeEach(async () => {
    environment = await createLiveEnvironment();
    access = environment.services.push.system.access;
    access.permission = 'requestable';
    await launchToHome(environment);
  });

  it('is requested only after staff accept the reason', async () => {
    expect(access.permission).toBe('requestable');

    await pressButton('Turn on');

    expect(access.permission).toBe('granted');
    expect(screen.queryByText('Never miss an order')).toBeNull();
  });

  it('is not offered on Home again after "Not now"', async () => {
    await pressButton('Not now');

    await restartApp(environment);

    expect(screen.queryByText('Never miss an order')).toBeNull();
  });
});
