import { normalizeBarcode, normalizeSku, padEan } from './barcodes';
import type { CatalogProduct } from './catalog';
import type { Chunk, Replica } from './replica';

type CodeIndex = Record<'byBarcode' | 'bySku', Map<string, CatalogProduct>>;

/** Chunks are immutable, so an index is valid for as long as its chunk exists. */
const codeIndexByChunk = new WeakMap<Chunk<CatalogProduct>, CodeIndex>();

function getCodeIndex(chunk: Chunk<CatalogProduct>): CodeIndex {
  const existingIndex = codeIndexByChunk.get(chunk);
  if (existingIndex) return existingIndex;

  const index: CodeIndex = { byBarcode: new Map(), bySku: new Map() };
  for (const product of chunk) {
    if (!product) continue;
    if (product.ean) index.byBarcode.set(padEan(product.ean), product);
    index.bySku.set(normalizeSku(product.sku), product);
  }
  codeIndexByChunk.set(chunk, index);
  return index;
}

/** Returns a function that tries a scanned code as an EAN, then as an exact SKU. */
export function createProductLookup(
  products: Replica<CatalogProduct>,
): (code: string) => CatalogProduct | undefined {
  const indexes = Object.values(products.chunks).map(getCodeIndex);

  function findProduct(field: keyof CodeIndex, key: string | null): CatalogProduct | undefined {
    return key ? indexes.find((index) => index[field].has(key))?.[field].get(key) : undefined;
  }

  return (code) =>
    findProduct('byBarcode', normalizeBarcode(code)) ?? findProduct('bySku', normalizeSku(code));
}
