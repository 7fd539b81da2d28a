import { type ReactElement, useMemo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { SearchableSelectField } from '../../components/forms/PickerField';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { TextField } from '../../components/forms/TextField';
import { formatCategoryPath } from '../../domain/categoryTree';
import { useLocale } from '../../locales/LocaleProvider';
import type { BannerTargetType } from '../../services/api/schema';
import { selectCategoryTree, selectProducts } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { BANNER_TARGET_TYPES, type BannerFormValues } from './bannerForm';

export function BannerTargetFields({
  control,
  isDisabled,
}: {
  control: Control<BannerFormValues>;
  isDisabled: boolean;
}): ReactElement {
  const { getText } = useLocale();
  const products = useAppSelector(selectProducts);
  const categoryTree = useAppSelector(selectCategoryTree);
  const { value: targetType, onChange: setTargetType } = useController({ control, name: 'targetType' }).field;
  const {
    field: { value: target, onChange: setTarget },
    fieldState: { error },
  } = useController({ control, name: 'target' });
  const options = useMemo(
    () =>
      targetType === 'product'
        ? products.map(({ id, name, sku }) => ({ value: String(id), label: `${name} · ${sku}` }))
        : categoryTree.map((node) => ({ value: String(node.category.id), label: formatCategoryPath(node) })),
    [categoryTree, products, targetType],
  );

  function changeTargetType(nextType: BannerTargetType): void {
    if (nextType === targetType) return;
    setTargetType(nextType);
    setTarget('');
  }

  return (
    <>
      <SegmentedField
        label={getText('banners.targetType')}
        options={BANNER_TARGET_TYPES.map((value) => ({
          value,
          label: getText(`banners.targetTypes.${value}`),
        }))}
        value={targetType}
        onChange={changeTargetType}
        isDisabled={isDisabled}
      />
      {targetType === 'url' ? (
        <TextField
          label={getText('banners.url')}
          placeholder="https://"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={target}
          onChangeText={setTarget}
          error={error && getText('banners.urlError')}
          isDisabled={isDisabled}
        />
      ) : (
        <SearchableSelectField
          label={getText(`banners.targetTypes.${targetType}`)}
          placeholder={getText('common.choose')}
          options={options}
          value={target}
          onChange={setTarget}
          error={error && getText('banners.targetRequired')}
          isDisabled={isDisabled}
        />
      )}
    </>
  );
}
