import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/app/actions';
import { backgroundAppFor } from '../../../test/app/appState';
import { TEST_PIN } from '../../../test/app/credentials';
import { launchFreshInstall, launchSignedIn, relaunchApp } from '../../../test/app/launch';
import { choosePin, enterPin } from '../../../test/app/login';
import { openSettings } from '../../../test/app/settings';

describe('Change PIN', () => {
  let environment;

  beforeEach(async () => {
    environment = await launchSignedIn();
    await openSettings();
    await pressButton('Change PIN');
  });

  it.each([
    ['accepts the new PIN', '1357', 'Hello, Marta'],
    ['refuses the old PIN', TEST_PIN, 'Wrong PIN. 4 tries left.'],
  ])('%s at the next launch', async (_, pin, expectedText) => {
    await enterPin(TEST_PIN);
    await choosePin('1357');
    await relaunchApp(environment);

    await enterPin(pin);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('signs out after five wrong current PINs', async () => {
    for (let attempt = 0; attempt < 5; attempt += 1) await enterPin('1111');

    expect(screen.getByText('Too many wrong PINs, so you were signed out')).toBeOnTheScreen();
  });
});

describe('the demo', () => {
  it('never locks, and says so', async () => {
    await launchFreshInstall();
    await pressButton('View demo');
    await openSettings();

    await backgroundAppFor(360_000);

    expect(screen.getByText('The demo has no lock')).toBeOnTheScreen();
  });
});
