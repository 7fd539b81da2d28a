import { useEffect } from 'react';
import type { BarcodeCamera, CameraPreviewProps } from '../../src/services/device/barcodeCamera';

export interface FakeBarcodeCamera extends BarcodeCamera {
  isPermissionGranted: boolean;
  isTorchOn: boolean;
  /** Reports `code` to the open preview, as one camera frame would. */
  emitCode: (code: string) => void;
}

export function createFakeBarcodeCamera(): FakeBarcodeCamera {
  const listeners = new Set<(code: string) => void>();

  function Preview({ isTorchOn, onCodeDetected }: CameraPreviewProps): null {
    useEffect(() => {
      camera.isTorchOn = isTorchOn;
      listeners.add(onCodeDetected);
      return () => void listeners.delete(onCodeDetected);
    }, [isTorchOn, onCodeDetected]);
    return null;
  }

  const camera: FakeBarcodeCamera = {
    isPermissionGranted: true,
    isTorchOn: false,
    hasPermission: async () => camera.isPermissionGranted,
    requestPermission: async () => camera.isPermissionGranted,
    emitCode: (code) => listeners.forEach((listener) => listener(code)),
    Preview,
  };
  return camera;
}
