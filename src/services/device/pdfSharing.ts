export type PdfSharing = object;

export const devicePdfSharing: PdfSharing = {};
