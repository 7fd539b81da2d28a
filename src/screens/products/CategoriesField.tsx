import { type ReactElement, useMemo, useState } from 'react';
import { type Control, useController, useFormState } from 'react-hook-form';
import { Button } from '../../components/Button';
import { PickerField } from '../../components/forms/PickerField';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { StateMessage } from '../../components/layout/StateMessage';
import { OptionRow } from '../../components/lists/OptionRow';
import { SearchableOptions } from '../../components/lists/SearchableOptions';
import type { Option } from '../../components/Option';
import { Sheet } from '../../components/overlays/Sheet';
import { WriteButton } from '../../components/WriteButton';
import { formatCategoryPath } from '../../domain/categoryTree';
import { useLocale } from '../../locales/LocaleProvider';
import { selectCategories, selectCategoryTree } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { CategorySheet } from '../categories/CategorySheet';
import type { ProductFormValues } from './productForm';

interface CategoryChecklistProps {
  selectedIds: number[];
  onChange: (selectedIds: number[]) => void;
}

function CategoryChecklist({ selectedIds, onChange }: CategoryChecklistProps): ReactElement {
  const { getText } = useLocale();
  const tree = useAppSelector(selectCategoryTree);
  const options = useMemo(
    () => tree.map((node) => ({ value: node.category.id, label: formatCategoryPath(node) })),
    [tree],
  );

  function renderOption({ value: id, label }: Option<number>): ReactElement {
    const isSelected = selectedIds.includes(id);
    const toggleCategory = (): void =>
      onChange(isSelected ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id]);
    return <OptionRow role="checkbox" label={label} isSelected={isSelected} onPress={toggleCategory} />;
  }

  if (tree.length === 0)
    return (
      <StateMessage
        icon="shape-outline"
        title={getText('categories.emptyTitle')}
        message={getText('categories.emptyMessage')}
      />
    );
  return <SearchableOptions options={options} renderOption={renderOption} />;
}

export function CategoriesField({ control }: { control: Control<ProductFormValues> }): ReactElement {
  const { getText } = useLocale();
  const categories = useAppSelector(selectCategories);
  const { value: selectedIds, onChange } = useController({ control, name: 'categoryIds' }).field;
  const { errors } = useFormState({ control, name: 'categoryIds' });
  const [openSheet, setOpenSheet] = useState<'checklist' | 'newCategory' | null>(null);
  const selectedCategories = categories.filter(({ id }) => selectedIds.includes(id));
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <PickerField
        label={getText('navigation.categories')}
        valueLabel={selectedCategories.map(({ name }) => name).join(', ')}
        placeholder={getText('products.noCategories')}
        error={errors.categoryIds && getText('validation.not_found')}
        onPress={() => setOpenSheet('checklist')}
      />
      {openSheet === 'checklist' && (
        <Sheet
          hasList
          title={getText('navigation.categories')}
          onClose={closeSheet}
          footer={
            <ButtonRow>
              <WriteButton
                variant="outline"
                label={getText('categories.new')}
                onPress={() => setOpenSheet('newCategory')}
              />
              <Button label={getText('common.done')} onPress={closeSheet} />
            </ButtonRow>
          }
        >
          <CategoryChecklist selectedIds={selectedCategories.map(({ id }) => id)} onChange={onChange} />
        </Sheet>
      )}
      {openSheet === 'newCategory' && (
        <CategorySheet
          onSave={({ id }) => onChange([...selectedIds, id])}
          onClose={() => setOpenSheet('checklist')}
        />
      )}
    </>
  );
}
