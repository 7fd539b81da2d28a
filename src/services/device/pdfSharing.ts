import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface PdfDocument {
  /** A whole page. Android takes the margins from its `@page` rule. */
  html: string;
  /** The name that the recipient sees, with its extension. */
  fileName: string;
}

export interface PdfSharing {
  /** Prints the document to an A4 PDF and opens the share sheet. It needs no connection. */
  sharePdf: (document: PdfDocument) => Promise<void>;
  /** A PDF outlives the share sheet, because the receiving app may read it later. */
  deleteSharedPdfs: () => Promise<void>;
}

const A4_SIZE_POINTS = { width: 595, height: 842 };
const IOS_MARGINS_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };
/** By default Android's WebView scales text by the system font size. */
const ANDROID_TEXT_ZOOM_PERCENT = 100;

/** expo-print writes its own copy of each PDF to this directory, under a random name. */
function getPdfDirectory(): Directory {
  return new Directory(Paths.cache, 'Print');
}

export const devicePdfSharing: PdfSharing = {
  async sharePdf({ html, fileName }) {
    // Expo Go on Android denies access to the printed file, so the content is returned instead.
    const { base64 = '' } = await printToFileAsync({
      html,
      base64: true,
      ...A4_SIZE_POINTS,
      margins: IOS_MARGINS_POINTS,
      textZoom: ANDROID_TEXT_ZOOM_PERCENT,
    });
    const directory = getPdfDirectory();
    directory.create({ idempotent: true });
    const namedFile = new File(directory, fileName);
    namedFile.write(base64, { encoding: 'base64' });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async deleteSharedPdfs() {
    const directory = getPdfDirectory();
    if (directory.exists) directory.delete();
  },
};
