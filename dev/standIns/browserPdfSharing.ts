import { createFakePdfSharing, type FakePdfSharing } from './pdfSharing';

/** Opens each shared document in a new tab, from which the browser can print it. */
export function createBrowserPdfSharing(): FakePdfSharing {
  const fake = createFakePdfSharing();
  return {
    ...fake,
    async sharePdf(document) {
      await fake.sharePdf(document);
      open(URL.createObjectURL(new Blob([document.html], { type: 'text/html' })));
    },
  };
}
