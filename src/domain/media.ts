const BYTES_PER_MEBIBYTE = 1024 * 1024;

const MAX_IMAGE_SIDE_PIXELS = 2_048;
export const MAX_PRODUCT_IMAGE_COUNT = 10;
export const MAX_DOCUMENT_BYTES = 50 * BYTES_PER_MEBIBYTE;
export const MAX_IMPORT_FILE_BYTES = 100 * BYTES_PER_MEBIBYTE;

export const PDF_MIME_TYPE = 'application/pdf';
export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** A file name has at most 255 bytes, and a code point takes up to 4. */
const MAX_FILE_STEM_LENGTH = 60;

export interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down to `MAX_IMAGE_SIDE_PIXELS`, keeping its aspect ratio. It never scales up. */
export function limitImageSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_IMAGE_SIDE_PIXELS / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Rounds up to one decimal, so that no file has a size of 0. */
export function convertToMebibytes(byteCount: number): number {
  return Math.ceil((byteCount / BYTES_PER_MEBIBYTE) * 10) / 10;
}

/** Keeps only the letters and digits of `title`, so that the name cannot hold a path. */
export function buildFileName(title: string, extension: string): string {
  const stem = title.match(/[\p{L}\p{N}]+/gu)?.join('-') ?? 'file';
  return `${[...stem].slice(0, MAX_FILE_STEM_LENGTH).join('')}.${extension}`;
}
