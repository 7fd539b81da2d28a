import { useEffect, useState } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../services/ServicesContext';

type CameraPermission = 'asking' | 'granted' | 'denied';

/** Asks once. After a refusal it checks again whenever the user comes back, as from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { barcodeCamera } = useServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<CameraPermission>('asking');

  useEffect(() => {
    // On Android a request pauses the activity even if the permission is already granted.
    barcodeCamera
      .hasPermission()
      .then((isGranted) => isGranted || barcodeCamera.requestPermission())
      .then(
        (isGranted) => setPermission(isGranted ? 'granted' : 'denied'),
        () => setPermission('denied'),
      );
  }, [barcodeCamera]);

  useEffect(() => {
    if (!isForeground || permission !== 'denied') return;
    void barcodeCamera.hasPermission().then((isGranted) => setPermission(isGranted ? 'granted' : 'denied'));
  }, [barcodeCamera, isForeground, permission]);

  return permission;
}
