import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import {
  advanceClock,
  flushPendingWork,
  pressButton,
  pressControl,
  runExternalEvent,
} from '../../../test/app/actions';
import { setAppState } from '../../../test/app/appState';
import { launchToHome } from '../../../test/app/launch';
import { createLiveEnvironment } from '../../../test/app/notifications';

async function openSettings({ relayConfigured = false, hasPushKeys = true, ...access } = {}) {
  const environment = await createLiveEnvironment({
    delivery: { relayConfigured, mailConfigured: true, storeId: 'store-1' },
  });
  const { system } = environment.services.push;
  Object.assign(system.access, access);
  if (!hasPushKeys) system.deviceToken = null;
  await launchToHome(environment);
  await pressControl('tab', 'More');
  await pressButton('Settings');
  return environment;
}

async function turnOffSwitch(label) {
  fireEvent(screen.getByLabelText(label), 'valueChange', false);
  await flushPendingWork();
}

describe('the toggles', () => {
  it('save two quick changes on a slow connection', async () => {
    const { store, faults } = await openSettings();
    faults.addFault({ method: 'PUT', path: '/notifications/preferences', type: 'delay', delayMs: 2_000 });

    await turnOffSwitch('New customers');
    await turnOffSwitch('Email me what I miss');
    await advanceClock(2_000);

    expect(store.data.accounts[0].notificationPreferences).toEqual({
      orders: true,
      customers: false,
      tickets: true,
      emailFallback: false,
    });
  });

  it('return to the saved value when the save fails', async () => {
    const { faults } = await openSettings();
    faults.addFault({ method: 'PUT', path: '/notifications/preferences', type: 'rawResponse', status: 500 });

    await turnOffSwitch('New customers');

    // toBeChecked does not recognize Android's switch.
    expect(screen.getByLabelText('New customers')).toHaveProp(Platform.OS === 'ios' ? 'value' : 'on', true);
  });
});

describe('the delivery status', () => {
  it.each([
    [{ relayConfigured: true }, 'Alerts arrive at once'],
    [{}, 'Checked every 15 minutes at best'],
    [{ relayConfigured: true, hasPushKeys: false }, 'Checked every 15 minutes at best'],
    [{ canRunInBackground: false }, 'This device gets no alerts'],
    [{ mutedChannels: ['orders', 'tickets'] }, 'Silenced on this device: Orders, Tickets'],
  ])('for %j says "%s"', async (options, expectedText) => {
    await openSettings(options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('follows the connection', async () => {
    const environment = await openSettings();
    expect(screen.getByText(/^Connected\./)).toBeOnTheScreen();

    await runExternalEvent(environment.disconnectNetwork);

    expect(screen.getByText(/^Offline\./)).toBeOnTheScreen();
  });
});

describe('a denied permission', () => {
  it('leads to system settings', async () => {
    await openSettings({ permission: 'denied' });

    await pressButton('Open settings');

    expect(screen.getByText('Notifications are off for Granel')).toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('is checked again on return', async () => {
    const { services } = await openSettings({ permission: 'denied', relayConfigured: true });
    await setAppState('background');
    services.push.system.access.permission = 'granted';

    await setAppState('active');

    expect(screen.queryByText('Notifications are off for Granel')).toBeNull();
    expect(screen.getByText('Alerts arrive at once')).toBeOnTheScreen();
  });
});

it('sends a test notification through the store', async () => {
  await openSettings();

  await pressButton('Send a test notification');

  expect(screen.getByText('Test notification')).toBeOnTheScreen();
});
