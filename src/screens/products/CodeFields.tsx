import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/forms/FormFields';
import { IconButton } from '../../components/IconButton';
import { normalizeSku } from '../../domain/barcodes';
import { useLocale } from '../../locales/LocaleProvider';
import { useSession } from '../../session/SessionProvider';
import { selectProductLookup, selectProducts } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import type { ProductFormValues } from './productForm';

/** The SKU and the EAN. A duplicate's error names the product that has the code. */
export function CodeFields({ control }: { control: Control<ProductFormValues> }): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const { syncProducts } = useSession();
  const products = useAppSelector(selectProducts);
  const lookUpProduct = useAppSelector(selectProductLookup);
  const [sku, ean] = useWatch({ control, name: ['sku', 'ean'] });
  const { errors } = useFormState({ control });
  const isSkuDuplicate = errors.sku?.type === 'duplicate';
  const isEanDuplicate = errors.ean?.type === 'duplicate';
  const skuOwner = isSkuDuplicate
    ? products.find((product) => normalizeSku(product.sku) === normalizeSku(sku))
    : undefined;
  const eanOwner = isEanDuplicate ? lookUpProduct(ean) : undefined;

  // The other product may be newer than the local catalog. Until it arrives, the field shows a general message.
  useEffect(() => {
    if (isSkuDuplicate || isEanDuplicate) syncProducts().catch(() => undefined);
  }, [isEanDuplicate, isSkuDuplicate, syncProducts]);

  return (
    <>
      <FormTextField
        control={control}
        name="sku"
        label={getText('products.sku')}
        autoCapitalize="characters"
        autoCorrect={false}
        error={skuOwner && getText('products.duplicateSku', { name: skuOwner.name })}
      />
      <FormTextField
        control={control}
        name="ean"
        label={getText('products.ean')}
        placeholder={getText('products.optional')}
        keyboardType="number-pad"
        error={eanOwner && getText('products.duplicateEan', { name: eanOwner.name })}
        trailing={
          <IconButton
            icon="barcode-scan"
            color="primary"
            label={getText('products.scanEan')}
            onPress={() => navigation.navigate('ProductScanner', { purpose: 'fillEan' })}
            style={styles.scanButton}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ scanButton: { marginRight: -10 } });
