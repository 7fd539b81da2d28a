import { type ReactElement, useState } from 'react';
import { NameSheet } from '../../components/forms/NameSheet';
import { SearchableSelectField } from '../../components/forms/PickerField';
import { formatCategoryPath } from '../../domain/categoryTree';
import { useLocale } from '../../locales/LocaleProvider';
import { useReferenceMutation } from '../../queries/referenceData';
import { createCategory, deleteCategory, updateCategory } from '../../services/api/categories';
import type { Category, NewCategory } from '../../services/api/schema';
import { selectCategoryTree } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { pickChangedFields } from '../../utils/pickChangedFields';

interface CategorySheetProps {
  /** Undefined to create one. */
  category?: Category;
  onSave?: (category: Category) => void;
  onClose: () => void;
}

export function CategorySheet({ category, onSave, onClose }: CategorySheetProps): ReactElement {
  const { getText } = useLocale();
  const tree = useAppSelector(selectCategoryTree);
  const initialParentId = category?.parentId ?? null;
  const [parentId, setParentId] = useState(initialParentId);
  const saveMutation = useReferenceMutation((client, fields: NewCategory) =>
    category
      ? updateCategory(client, category.id, pickChangedFields<NewCategory>(category, fields))
      : createCategory(client, fields),
  );
  const deleteMutation = useReferenceMutation(deleteCategory);
  // A parent within the category's own subtree would make a cycle.
  const parentOptions = tree
    .filter((node) => ![...node.ancestors, node.category].some(({ id }) => id === category?.id))
    .map((node) => ({ value: node.category.id, label: formatCategoryPath(node) }));

  return (
    <NameSheet
      title={getText(category ? 'categories.edit' : 'categories.new')}
      initialName={category?.name}
      hasOtherChanges={parentId !== initialParentId}
      onSave={(name) => saveMutation.mutateAsync({ name, parentId }).then(onSave)}
      onClose={onClose}
      deletion={
        category && {
          label: getText('categories.delete'),
          confirmation: {
            title: getText('categories.deleteTitle', { name: category.name }),
            message: getText('common.deleteIfUnused'),
          },
          inUseMessage: getText('categories.inUse'),
          onDelete: () => deleteMutation.mutateAsync(category.id).then(onClose),
        }
      }
    >
      <SearchableSelectField
        label={getText('categories.parent')}
        options={[{ value: null, label: getText('categories.topLevel') }, ...parentOptions]}
        value={parentId}
        onChange={setParentId}
      />
    </NameSheet>
  );
}
