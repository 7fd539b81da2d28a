import { type ReactElement, useState } from 'react';
import { type Control, useController, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { PickerField } from '../../components/forms/PickerField';
import { Icon } from '../../components/Icon';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Fill, Row } from '../../components/layout/Stack';
import { NoMatchesMessage, StateMessage } from '../../components/layout/StateMessage';
import { VirtualList } from '../../components/lists/VirtualList';
import { Sheet } from '../../components/overlays/Sheet';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { WriteButton } from '../../components/WriteButton';
import { type CategoryNode, formatCategoryPath } from '../../domain/categoryTree';
import { useSearchResults } from '../../hooks/useSearchResults';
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
  const [query, setQuery] = useState('');
  const matches = useSearchResults(tree, formatCategoryPath, query);

  function renderRow({ item: node }: { item: CategoryNode }): ReactElement {
    const { id } = node.category;
    const isSelected = selectedIds.includes(id);
    const toggleCategory = (): void =>
      onChange(isSelected ? selectedIds.filter((selectedId) => selectedId !== id) : [...selectedIds, id]);
    return (
      <Touchable role="checkbox" aria-checked={isSelected} onPress={toggleCategory}>
        <Row gap={12} style={styles.row}>
          <Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} />
          <Fill>
            <Text variant="item" weight={isSelected ? 'bold' : 'medium'}>
              {formatCategoryPath(node)}
            </Text>
          </Fill>
        </Row>
      </Touchable>
    );
  }

  if (tree.length === 0)
    return (
      <StateMessage
        icon="shape-outline"
        title={getText('categories.emptyTitle')}
        message={getText('categories.emptyMessage')}
      />
    );
  return (
    <>
      <SearchField placeholder={getText('common.search')} value={query} onChange={setQuery} />
      <VirtualList
        data={matches}
        filterKey={query}
        keyExtractor={({ category }) => String(category.id)}
        renderItem={renderRow}
        ListEmptyComponent={NoMatchesMessage}
      />
    </>
  );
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

const styles = StyleSheet.create({ row: { paddingVertical: 13 } });
