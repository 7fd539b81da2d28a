import type { PdfDocument, PdfSharing } from '../../src/services/device/pdfSharing';

export interface FakePdfSharing extends PdfSharing {
  /** Oldest first. */
  sharedDocuments: PdfDocument[];
}

export function createFakePdfSharing(): FakePdfSharing {
  const sharedDocuments: PdfDocument[] = [];
  return {
    sharedDocuments,
    async sharePdf(document) {
      sharedDocuments.push(document);
    },
    async deleteSharedPdfs() {
      sharedDocuments.length = 0;
    },
  };
}
