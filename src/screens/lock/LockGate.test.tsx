import { backgroundAppFor, setAppState } from '../../../test/app/appState';
import { launchSignedIn, relaunchApp } from '../../../test/app/launch';
import { useIsInteractive as mockUseIsInteractive } from '../../hooks/useIsInteractive';

const mockRecordRender = jest.fn();

jest.mock('../../shell/SignedInApp', () => ({
  SignedInApp: () => mockRecordRender({ isInteractive: mockUseIsInteractive() }),
}));

describe('useIsInteractive under the lock', () => {
  it('is true after the PIN', async () => {
    await launchSignedIn();

    expect(mockRecordRender).toHaveBeenLastCalledWith({ isInteractive: true });
  });

  it('is false in every render of a launch', async () => {
    const environment = await launchSignedIn();
    mockRecordRender.mockClear();

    await relaunchApp(environment);

    expect(mockRecordRender).toHaveBeenCalledWith({ isInteractive: false });
    expect(mockRecordRender).not.toHaveBeenCalledWith({ isInteractive: true });
  });

  it('is false in every render of a return from a long background', async () => {
    await launchSignedIn();
    mockRecordRender.mockClear();

    await backgroundAppFor(360_000);

    expect(mockRecordRender).toHaveBeenCalledWith({ isInteractive: false });
    expect(mockRecordRender).not.toHaveBeenCalledWith({ isInteractive: true });
  });

  it('stays true under a system dialog', async () => {
    await launchSignedIn();

    await setAppState('inactive');

    expect(mockRecordRender).toHaveBeenLastCalledWith({ isInteractive: true });
  });
});
