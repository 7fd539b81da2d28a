import { screen } from '@testing-library/react-native';
import { runExternalEvent } from '../../../test/app/actions';
import { backgroundAppFor } from '../../../test/app/appState';
import { launchToHome } from '../../../test/app/launch';
import { unlockApp } from '../../../test/app/login';
import { createLiveEnvironment, fireOrderNotification } from '../../../test/app/notifications';

it('a notification tapped while the app is locked opens its record only after the PIN', async () => {
  const environment = await createLiveEnvironment({
    delivery: { relayConfigured: true, mailConfigured: false, storeId: 'store-1' },
  });
  const { push } = environment.services;
  await launchToHome(environment);
  await backgroundAppFor(301_000);

  await runExternalEvent(() => push.system.tapMessage(push.buildPush(fireOrderNotification(environment)[0])));
  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Order #1' })).toBeNull();
  await unlockApp();

  expect(screen.getByRole('heading', { name: 'Order #1' })).toBeOnTheScreen();
});
