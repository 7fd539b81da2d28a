import { screen } from '@testing-library/react-native';
import { getButton, pressButton, pressControl, runExternalEvent } from '../../../test/app/actions';
import { setAppState } from '../../../test/app/appState';
import { restartApp } from '../../../test/app/launch';
import { fireOrderNotification, launchWithStream, raiseStoreEvent } from '../../../test/app/notifications';
import { buildNotification, buildOrder, buildTicket } from '../../../test/builders';

describe('an alert in the foreground', () => {
  it('gives a toast, a haptic and a count on the bell', async () => {
    const environment = await launchWithStream();

    await raiseStoreEvent(() => fireOrderNotification(environment));

    expect(screen.getByText('New order #1')).toBeOnTheScreen();
    expect(environment.services.haptics.playFeedback).toHaveBeenCalledTimes(1);
    expect(getButton('Notifications, 1 unread')).toBeOnTheScreen();
  });

  it('opens its record from the toast, and is then read', async () => {
    const environment = await launchWithStream();
    await raiseStoreEvent(() => fireOrderNotification(environment, 2));

    await pressButton('View');

    expect(screen.getByRole('heading', { name: 'Order #2' })).toBeOnTheScreen();
    expect(environment.store.data.notifications).toMatchObject([{ read: true }]);
  });

  it('gives no toast for the record that is open', async () => {
    const environment = await launchWithStream();
    await pressControl('tab', 'Orders');
    await pressButton(/#1 /);

    await raiseStoreEvent(() => fireOrderNotification(environment));

    expect(screen.queryByText('New order #1')).toBeNull();
    expect(environment.store.data.notifications).toMatchObject([{ read: true }]);
  });

  it('joins the toast of an alert that came just before', async () => {
    const environment = await launchWithStream();

    await raiseStoreEvent(() => fireOrderNotification(environment, 1));
    await raiseStoreEvent(() => fireOrderNotification(environment, 2));

    expect(screen.getByText('New order #2 · New order #1')).toBeOnTheScreen();
  });

  it('only counts on the bell when its kind is muted', async () => {
    const environment = await launchWithStream();
    environment.store.data.accounts[0].notificationPreferences = {
      orders: false,
      customers: true,
      tickets: true,
      emailFallback: true,
    };

    await raiseStoreEvent(() => fireOrderNotification(environment));

    expect(screen.queryByText('New order #1')).toBeNull();
    expect(getButton('Notifications, 1 unread')).toBeOnTheScreen();
  });

  it('is not shown again after a restart', async () => {
    const environment = await launchWithStream();
    await raiseStoreEvent(() => fireOrderNotification(environment));

    await restartApp(environment);

    expect(screen.queryByText('New order #1')).toBeNull();
  });
});

describe('a backlog', () => {
  it('is not replayed on a fresh sign-in', async () => {
    await launchWithStream({ notifications: [buildNotification()] });

    expect(screen.queryByText('New order #1')).toBeNull();
    expect(getButton('Notifications, 1 unread')).toBeOnTheScreen();
  });

  it('is not acknowledged in the background', async () => {
    const environment = await launchWithStream();
    await setAppState('background');

    await raiseStoreEvent(() => fireOrderNotification(environment));

    expect(environment.store.data.authSessions[0].acknowledgedId).toBeUndefined();
  });

  it('becomes one toast on reconnecting, which opens the inbox', async () => {
    const environment = await launchWithStream();
    await runExternalEvent(environment.disconnectNetwork);
    [1, 2, 3].forEach((orderId) => fireOrderNotification(environment, orderId));

    await runExternalEvent(environment.reconnectNetwork);
    expect(await screen.findByText('3 new notifications')).toBeOnTheScreen();

    await pressButton('View');
    expect(screen.getByRole('heading', { name: 'Unread · 3' })).toBeOnTheScreen();
  });
});

describe('live refresh', () => {
  it('updates a count on Home', async () => {
    const { store } = await launchWithStream();
    store.data.tickets.push(buildTicket());

    await raiseStoreEvent(() => store.emitEvent({ type: 'changed', resource: 'tickets' }));

    expect(getButton('Open tickets: 1')).toBeOnTheScreen();
  });

  it.each([
    ['products', ['/products']],
    ['customers', ['/customers', '/dashboard']],
    ['rates', ['/brands', '/categories', '/rates', '/settings']],
  ])('fetches only what a burst of %s changes affects, once', async (resource, expectedPaths) => {
    const { store, faults } = await launchWithStream();
    faults.requests.length = 0;

    await raiseStoreEvent(() => {
      for (let index = 0; index < 50; index += 1) store.emitEvent({ type: 'changed', resource });
    });

    expect(faults.requests.map(({ path }) => path).sort()).toEqual(expectedPaths);
  });
});

it('marks a notification read when its record is opened from a list', async () => {
  const { store } = await launchWithStream({
    orders: [buildOrder()],
    notifications: [buildNotification(), buildNotification({ id: 2, type: 'ticket_opened' })],
  });
  await pressControl('tab', 'Orders');

  await pressButton(/#1 /);

  expect(store.data.notifications).toMatchObject([{ read: true }, { read: false }]);
});
