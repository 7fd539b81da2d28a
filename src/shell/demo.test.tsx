import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../test/app/actions';
import { createTestEnvironment } from '../../test/app/environment';
import { renderApp } from '../../test/app/launch';
import { startOrder, waitForDoubleTapGuard } from '../../test/app/ordering';

describe('acceptance check 12: demo isolation', () => {
  let environment, orderNumber;

  beforeEach(async () => {
    environment = createTestEnvironment();
    await renderApp(environment);
    await pressButton('View demo');
    await startOrder(/Taberna El Candil/, /Repeat at today’s prices/);
    await waitForDoubleTapGuard();
    await pressButton('Submit order');
    orderNumber = screen.getByText(/^Order #/).props.children.replace('Order ', '');
    await pressButton('Exit demo');
  });

  it('sends no request to any store', () => {
    expect(environment.faults.requests).toEqual([]);
  });

  it('writes nothing to the storage or the keychain', async () => {
    expect(await environment.services.storage.getAllKeys()).toEqual([]);
    expect(await environment.services.keychain.getAllKeys()).toEqual([]);
  });

  it('forgets the order on exit', async () => {
    await pressButton('View demo');

    await pressControl('tab', 'Orders');

    expect(screen.getAllByText(/^#\d+ /)).not.toHaveLength(0);
    expect(screen.queryByText(new RegExp(`^${orderNumber} `))).toBeNull();
  });
});
