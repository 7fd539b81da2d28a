import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { hasErrorCode } from '../services/api/errors';
import { createProduct, fetchProduct, updateProduct } from '../services/api/products';
import type { NewProduct, Product, ProductStatus, RatePrice } from '../services/api/schema';
import { useSession } from '../session/SessionProvider';
import { selectProductLookup, selectProducts } from '../store/catalog/selectors';
import { mergeProducts } from '../store/catalog/slice';
import { pickChangedFields } from '../utils/pickChangedFields';

export type ProductFields = Required<NewProduct>;

interface ProductWriter {
  /** Undefined until the product exists in the store. */
  productId: number | undefined;
  /** Creates the product once. After that it sends only the fields that differ from `baseline`. Resolves to the id. */
  saveFields: (baseline: ProductFields | undefined, fields: ProductFields) => Promise<number>;
}

/** A PATCH replaces the whole list, so the rates that the user did not edit take their `storedPrices`. */
function mergeRatePrices(
  baselinePrices: RatePrice[],
  editedPrices: RatePrice[],
  storedPrices: RatePrice[],
): RatePrice[] {
  const findPrice = (prices: RatePrice[], rateId: number): string | undefined =>
    prices.find((ratePrice) => ratePrice.rateId === rateId)?.price;
  const isEdited = ({ rateId }: RatePrice): boolean =>
    findPrice(baselinePrices, rateId) !== findPrice(editedPrices, rateId);
  return [...storedPrices.filter((ratePrice) => !isEdited(ratePrice)), ...editedPrices.filter(isEdited)];
}

export function useProductWriter(initialProductId: number | undefined): ProductWriter {
  const { client, store, syncProducts } = useSession();
  const [productId, setProductId] = useState(initialProductId);
  /** The fields of a create that got no reply, and that the store may have stored. */
  const unconfirmedFields = useRef<ProductFields | null>(null);

  async function patchProduct(id: number, baseline: ProductFields, fields: ProductFields): Promise<void> {
    const patch = pickChangedFields(baseline, fields);
    if (patch.ratePrices) {
      const storedProduct = await fetchProduct(client, id);
      patch.ratePrices = mergeRatePrices(baseline.ratePrices, patch.ratePrices, storedProduct.ratePrices);
    }
    if (Object.keys(patch).length > 0)
      store.dispatch(mergeProducts([await updateProduct(client, id, patch)]));
  }

  async function createProductOnce(fields: ProductFields): Promise<number> {
    const sentFields = unconfirmedFields.current;
    if (sentFields) {
      await syncProducts();
      const storedProduct = selectProducts(store.getState()).find(
        ({ sku, name }) => sku === sentFields.sku && name === sentFields.name,
      );
      if (storedProduct) {
        await patchProduct(storedProduct.id, sentFields, fields);
        return storedProduct.id;
      }
    }
    const isSkuUnused = selectProductLookup(store.getState())(fields.sku) === undefined;
    try {
      const product = await createProduct(client, fields);
      store.dispatch(mergeProducts([product]));
      return product.id;
    } catch (error) {
      if (isSkuUnused && hasErrorCode(error, 'no_connection')) unconfirmedFields.current = fields;
      throw error;
    }
  }

  return {
    productId,
    async saveFields(baseline, fields) {
      if (productId !== undefined && baseline) {
        await patchProduct(productId, baseline, fields);
        return productId;
      }
      const createdId = await createProductOnce(fields);
      setProductId(createdId);
      return createdId;
    },
  };
}

export function useProductStatusMutation(
  productId: number,
): UseMutationResult<Product, Error, ProductStatus> {
  const { client, store } = useSession();
  return useMutation({
    mutationFn: (status) => updateProduct(client, productId, { status }),
    onSuccess: (product) => store.dispatch(mergeProducts([product])),
  });
}
