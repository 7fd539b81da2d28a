import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl, runExternalEvent } from '../../../test/app/actions';
import { backgroundAppFor, setAppState } from '../../../test/app/appState';
import { launchToHome, restartApp } from '../../../test/app/launch';
import { signIn, TEST_PASSWORD, unlockApp } from '../../../test/app/login';
import {
  createLiveEnvironment,
  fireOrderNotification,
  raiseStoreEvent,
} from '../../../test/app/notifications';
import { openSettings } from '../../../test/app/settings';
import { buildAccount, buildNotification, buildTicket } from '../../../test/builders';
import { navigationRef } from '../../navigation/actions';
import { runBackgroundCatchUp } from './runBackgroundCatchUp';

let environment, push, data;

beforeEach(async () => {
  environment = await createLiveEnvironment({
    accounts: [
      buildAccount({ applicationPassword: TEST_PASSWORD }),
      buildAccount({
        id: 2,
        applicationPassword: TEST_PASSWORD,
        username: 'pau.ferrer',
        email: 'pau@example.com',
      }),
    ],
    tickets: [buildTicket()],
    delivery: { relayConfigured: true, mailConfigured: false, storeId: 'store-1' },
  });
  push = environment.services.push;
  data = environment.store.data;
});

describe('the device token', () => {
  it('is registered with the language of the app', async () => {
    await launchToHome(environment);
    await openSettings();

    await pressControl('radio', 'Español');

    expect(data.authSessions).toMatchObject([{ device: { token: 'device-token', locale: 'es' } }]);
  });

  it('is replaced when the system has issued another', async () => {
    await launchToHome(environment);
    await setAppState('background');
    push.system.deviceToken = { token: 'new-token', platform: 'android' };

    await setAppState('active');

    expect(data.authSessions).toMatchObject([{ device: { token: 'new-token' } }]);
  });

  it('is unregistered when the permission is revoked', async () => {
    await launchToHome(environment);
    await setAppState('background');
    push.system.access.permission = 'denied';

    await setAppState('active');

    expect(data.authSessions[0].device).toBeUndefined();
  });

  it('is not registered without the permission', async () => {
    push.system.access.permission = 'denied';

    await launchToHome(environment);

    expect(data.authSessions[0].device).toBeUndefined();
  });
});

it('shows an event once when it arrives by stream and by relay', async () => {
  await launchToHome(environment);

  await raiseStoreEvent(() => push.system.receivePush(push.buildPush(fireOrderNotification(environment)[0])));

  expect(screen.getByText('New order #1')).toBeOnTheScreen();
  expect(environment.services.haptics.playFeedback).toHaveBeenCalledTimes(1);
  expect(push.system.deliveredMessages).toEqual([]);
});

it('gives no toast for what the background task has posted', async () => {
  data.delivery.relayConfigured = false;
  await launchToHome(environment);
  await setAppState('background');
  fireOrderNotification(environment);

  await runBackgroundCatchUp(environment.services);
  await setAppState('active');

  expect(push.system.deliveredMessages).toMatchObject([{ title: 'New order #1' }]);
  expect(screen.queryByText('New order #1')).toBeNull();
});

describe('behind the lock', () => {
  beforeEach(async () => {
    await launchToHome(environment);
    await setAppState('background');
    fireOrderNotification(environment);
    await backgroundAppFor(301_000);
  });

  it('neither raises nor acknowledges an alert', () => {
    expect(screen.queryByText('New order #1', { includeHiddenElements: true })).toBeNull();
    expect(data.authSessions[0].acknowledgedId).toBeUndefined();
  });

  it('raises the alert after the unlock', async () => {
    await unlockApp();

    expect(screen.getByText('New order #1')).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  it.each([
    ['order_status_changed', { name: 'OrderDetail', params: { orderId: 1 } }],
    ['customer_registered', { name: 'CustomerDetail', params: { customerId: 1 } }],
    ['ticket_message', { name: 'TicketThread', params: { ticketId: 1 } }],
    ['test', { name: 'Inbox' }],
  ])('on %s opens its screen from the background', async (type, expectedRoute) => {
    await launchToHome(environment);
    await setAppState('background');

    push.system.tapMessage(push.buildPush(buildNotification({ type })));
    await setAppState('active');

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it('that launches the killed app opens the record once, and marks it read', async () => {
    await launchToHome(environment);
    screen.unmount();
    push.system.tapMessage(push.buildPush(fireOrderNotification(environment, 2)[0]));

    await launchToHome(environment);
    expect(screen.getByRole('heading', { name: 'Order #2' })).toBeOnTheScreen();
    expect(data.notifications[0].read).toBe(true);

    await restartApp(environment);
    expect(screen.getByRole('heading', { name: 'Hello, Marta' })).toBeOnTheScreen();
  });
});

describe('after the store ends the session', () => {
  beforeEach(async () => {
    await launchToHome(environment);
    await setAppState('background');
    push.system.deliveredMessages.push(push.buildPush(buildNotification()));
    data.authSessions.length = 0;
    await setAppState('active');
  });

  it('dismisses the delivered notifications', () => {
    expect(push.system.deliveredMessages).toEqual([]);
  });

  it('presents no push', async () => {
    await runExternalEvent(() => push.system.receivePush(push.buildPush(buildNotification())));

    expect(push.system.deliveredMessages).toEqual([]);
    expect(screen.queryByText('New order #1')).toBeNull();
  });

  it('resumes pushes on the next sign-in, and replays nothing', async () => {
    fireOrderNotification(environment);

    await signIn();

    expect(data.authSessions).toMatchObject([{ accountId: 1, device: { token: 'device-token' } }]);
    expect(screen.queryByText('New order #1')).toBeNull();
  });

  it('shows the next user only their own pushes', async () => {
    await signIn({ username: 'pau.ferrer' });

    await runExternalEvent(async () => {
      await push.system.receivePush(
        push.buildPush(buildNotification({ id: 7, accountId: 1, title: 'For Marta' })),
      );
      await push.system.receivePush(
        push.buildPush(buildNotification({ id: 8, accountId: 2, title: 'For Pau' })),
      );
    });

    expect(screen.getByText('For Pau')).toBeOnTheScreen();
    expect(screen.queryByText(/For Marta/)).toBeNull();
  });
});

it('completes an offline sign-out from the background task', async () => {
  await launchToHome(environment);
  await openSettings();
  environment.faults.addFault({ type: 'networkError', count: Infinity });
  await pressButton('Sign out');
  const confirmButton = screen.getAllByRole('button', { name: 'Sign out' }).at(-1);
  await runExternalEvent(() => fireEvent.press(confirmButton));
  screen.unmount();
  environment.faults.clearFaults();
  expect(data.authSessions).toHaveLength(1);

  await runExternalEvent(() => void runBackgroundCatchUp(environment.services));

  expect(data.authSessions).toEqual([]);
});
