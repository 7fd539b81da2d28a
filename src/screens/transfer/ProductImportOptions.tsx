import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { SearchableSelectField } from '../../components/forms/PickerField';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { RowGroup } from '../../components/layout/Card';
import { useLocale } from '../../locales/LocaleProvider';
import type { ImportParams } from '../../services/api/transfer';
import { selectBrands } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';

interface ProductImportOptionsProps {
  params: ImportParams;
  onChange: (params: ImportParams) => void;
  isDisabled: boolean;
}

export function ProductImportOptions({
  params,
  onChange,
  isDisabled,
}: ProductImportOptionsProps): ReactElement {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const brands = useAppSelector(selectBrands);

  return (
    <RowGroup>
      <SwitchRow
        title={getText('transfer.updateStock')}
        subtitle={getText(params.update_stock ? 'transfer.updateStockOn' : 'transfer.updateStockOff')}
        value={params.update_stock ?? false}
        onChange={(isOn) => onChange({ ...params, update_stock: isOn })}
        isDisabled={isDisabled}
      />
      <SearchableSelectField
        label={getText('transfer.defaultBrand')}
        options={[
          { value: undefined, label: getText('transfer.noDefaultBrand') },
          ...brands.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={params.default_brand_id}
        onChange={(brandId) => onChange({ ...params, default_brand_id: brandId })}
        isDisabled={isDisabled}
        style={styles.field}
      />
      {brands.length === 0 && (
        <Button
          variant="text"
          icon="plus"
          label={getText('brands.new')}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('BrandEditor')}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ field: { padding: 14 } });
