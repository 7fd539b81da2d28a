import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as the code is in view. */
  onCodeDetected: (code: string) => void;
}

export interface BarcodeCamera {
  /** Checks the permission without showing the system dialog. */
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  Preview: ComponentType<CameraPreviewProps>;
}

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'itf14', 'code128', 'code39'],
};

function CameraPreview({ isTorchOn, onCodeDetected }: CameraPreviewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onCodeDetected(data)}
    />
  );
}

export const deviceBarcodeCamera: BarcodeCamera = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview: CameraPreview,
};
