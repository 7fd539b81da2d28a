type EanError = 'invalid' | 'invalid_length' | 'invalid_check_digit';
type EanInput = { value: string; error?: undefined } | { value?: undefined; error: EanError };

const GTIN_LENGTH = 14;
const UPC_A_LENGTH = 12;
const GTIN_PATTERN = /^(?:\d{8}|\d{12,14})$/;
/** GS1-128: an optional symbology identifier or FNC1, then application identifier 01 and a GTIN-14. */
const GS1_PATTERN = /^(?:\][A-Za-z]\d|\u001d)?(?:01|\(01\))(\d{14})/;

function removeSeparators(code: string): string {
  return code.replace(/[\s-]/g, '');
}

/** Returns the GS1 check digit for `payload`, the digits of a code without its last one. */
export function calculateCheckDigit(payload: string): number {
  const weightedSum = [...payload]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (weightedSum % 10)) % 10;
}

/** Validates a typed EAN and returns its stored form, in which a UPC-A has 13 digits. */
export function parseEanInput(text: string): EanInput {
  const digits = removeSeparators(text);
  if (!/^\d+$/.test(digits)) return { error: 'invalid' };
  const ean = digits.length === UPC_A_LENGTH ? `0${digits}` : digits;
  if (ean.length !== 8 && ean.length !== 13) return { error: 'invalid_length' };
  if (calculateCheckDigit(ean.slice(0, -1)) !== Number(ean.slice(-1)))
    return { error: 'invalid_check_digit' };
  return { value: ean };
}

/** Pads a stored EAN to the 14 digits in which codes are compared. */
export function padEan(ean: string): string {
  return ean.padStart(GTIN_LENGTH, '0');
}

/** Returns the 14-digit form of a scanned code, or null if `code` is not a product barcode. */
export function normalizeBarcode(code: string): string | null {
  const compactCode = removeSeparators(code);
  if (GTIN_PATTERN.test(compactCode)) return padEan(compactCode);
  return GS1_PATTERN.exec(compactCode)?.[1] ?? null;
}

/** Returns the form in which SKUs are compared. */
export function normalizeSku(sku: string): string {
  return sku.trim().toLowerCase();
}
