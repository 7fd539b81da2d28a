import { screen } from '@testing-library/react-native';
import { getButton, pressButton, pressControl } from '../../../test/app/actions';
import { launchSignedIn } from '../../../test/app/launch';
import { buildNotification, buildOrder } from '../../../test/builders';

let store;

beforeEach(async () => {
  ({ store } = await launchSignedIn({
    orders: [buildOrder()],
    notifications: [
      buildNotification(),
      buildNotification({ id: 2, type: 'ticket_opened', title: 'New ticket' }),
      buildNotification({ id: 3, type: 'customer_registered', title: 'New customer', read: true }),
    ],
  }));
  await pressButton('Notifications, 2 unread');
});

const getRowTitles = () => screen.getAllByText(/^New /).map(({ props }) => props.children);

it('lists the unread notifications first', () => {
  expect(getRowTitles()).toEqual(['New ticket', 'New order #1', 'New customer']);
});

it('filters by kind', async () => {
  await pressControl('radio', 'Tickets');

  expect(getRowTitles()).toEqual(['New ticket']);
});

it('opens a record, and takes its notification off the count', async () => {
  await pressButton(/^New order #1/);
  expect(screen.getByRole('heading', { name: 'Order #1' })).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Unread · 1' })).toBeOnTheScreen();
});

it('marks all read, except one that the app has not received', async () => {
  store.data.notifications.push(buildNotification({ id: 4 }));

  await pressButton('Mark all read');
  await pressButton('Back');

  expect(getButton('Notifications, 1 unread')).toBeOnTheScreen();
});
