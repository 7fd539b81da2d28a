import { defineMessages } from '../defineMessages';

export const scanner = defineMessages({
  en: {
    scan: 'Scan',
    title: 'Scan a barcode',
    hint: 'Point the camera at a barcode.',
    torchOn: 'Torch',
    torchOff: 'Torch off',
    typeCode: 'Type the code',
    codeLabel: 'Barcode or SKU',
    useCode: 'Use this code',
    cameraDenied: 'Allow the camera in your phone’s settings to scan barcodes.',
    unknownCode: 'No product with this code',
  },
  es: {
    scan: 'Escanear',
    title: 'Escanea un código',
    hint: 'Apunta con la cámara a un código de barras.',
    torchOn: 'Linterna',
    torchOff: 'Apagar',
    typeCode: 'Escribir el código',
    codeLabel: 'Código de barras o referencia',
    useCode: 'Usar este código',
    cameraDenied: 'Para escanear códigos, permite el acceso a la cámara en los ajustes del teléfono.',
    unknownCode: 'Ningún producto tiene este código',
  },
});
