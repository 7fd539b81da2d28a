import type { PdfSharing } from '../../src/services/device/pdfSharing';

export function createFakePdfSharing(): PdfSharing {
  return {};
}
