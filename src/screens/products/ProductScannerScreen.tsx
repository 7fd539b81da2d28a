export function ProductScannerScreen(): null {
  return null;
}
