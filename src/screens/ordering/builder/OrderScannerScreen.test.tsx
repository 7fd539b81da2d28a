import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fillField, pressButton, runExternalEvent } from '../../../../test/app/actions';
import { launchSignedIn } from '../../../../test/app/launch';
import { getQuantityField, startOrder } from '../../../../test/app/ordering';
import { buildProduct } from '../../../../test/builders';

const EAN = '8412345000010';

async function openScanner({ product = {}, isPermissionGranted = true } = {}) {
  const environment = await launchSignedIn({ products: [buildProduct({ ean: EAN, ...product })] });
  const camera = environment.services.barcodeCamera;
  camera.isPermissionGranted = isPermissionGranted;
  await startOrder();
  await pressButton('Scan');
  return { ...environment, camera };
}

describe('the order scanner', () => {
  it('acceptance check 6: a scanned EAN-13 adds one unit to the open draft', async () => {
    const { camera, readStoredDrafts } = await openScanner();

    await runExternalEvent(() => camera.emitCode(EAN));

    expect(await readStoredDrafts()).toMatchObject([{ lines: [{ productId: 1, qty: 1 }] }]);
  });

  it('counts a code in 30 consecutive frames once', async () => {
    const { camera } = await openScanner();

    await runExternalEvent(() => Array(30).fill(EAN).forEach(camera.emitCode));

    expect(getQuantityField()).toHaveDisplayValue('1');
  });

  it('confirms a match with a haptic', async () => {
    const { camera, services } = await openScanner();

    await runExternalEvent(() => camera.emitCode(EAN));

    expect(services.haptics.playFeedback).toHaveBeenLastCalledWith('success');
  });

  it('says that an unknown code has no product', async () => {
    const { camera } = await openScanner();

    await runExternalEvent(() => camera.emitCode('4006381333931'));

    expect(screen.getByText('No product with this code')).toBeOnTheScreen();
  });

  it('names a deactivated product and does not add it', async () => {
    const { camera, readStoredDrafts } = await openScanner({ product: { status: 'draft' } });

    await runExternalEvent(() => camera.emitCode(EAN));

    expect(screen.getByRole('alert')).toHaveTextContent(/No longer sold.*Product 1/);
    expect(await readStoredDrafts()).toMatchObject([{ lines: [] }]);
  });

  it('switches the torch on', async () => {
    const { camera } = await openScanner();

    await pressButton('Torch');

    expect(camera.isTorchOn).toBe(true);
  });

  it('offers the system settings if the camera is denied', async () => {
    await openScanner({ isPermissionGranted: false });

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('does not request a permission that is already granted', async () => {
    const { services } = await launchSignedIn();
    const requestSpy = jest.spyOn(services.barcodeCamera, 'requestPermission');
    await startOrder();

    await pressButton('Scan');

    expect(requestSpy).not.toHaveBeenCalled();
  });

  it('takes a typed code if the camera is denied', async () => {
    await openScanner({ isPermissionGranted: false });

    await pressButton('Type the code');
    await fillField('Barcode or SKU', 'sku-1');
    await pressButton('Use this code');

    expect(getQuantityField()).toHaveDisplayValue('1');
  });
});
