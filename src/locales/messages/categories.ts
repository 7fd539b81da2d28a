import { defineMessages } from '../defineMessages';

export const categories = defineMessages({
  en: {
    add: 'Add category',
    new: 'New category',
    edit: 'Edit category',
    search: 'Category name',
    parent: 'Inside',
    topLevel: 'None (top level)',
    childCount: { one: '1 subcategory', other: '%{count} subcategories' },
    unused: 'No products',
    emptyTitle: 'No categories yet',
    emptyMessage: 'Add some to group the products while you take an order.',
    delete: 'Delete category',
    deleteTitle: 'Delete the category “%{name}”?',
    inUse: 'Not deleted: a product, subcategory, discount or banner still uses this category.',
  },
  es: {
    add: 'Añadir categoría',
    new: 'Nueva categoría',
    edit: 'Editar categoría',
    search: 'Nombre de la categoría',
    parent: 'Dentro de',
    topLevel: 'Ninguna (nivel principal)',
    childCount: { one: '1 subcategoría', other: '%{count} subcategorías' },
    unused: 'Sin productos',
    emptyTitle: 'Aún no hay categorías',
    emptyMessage: 'Añade alguna para agrupar los productos al hacer un pedido.',
    delete: 'Eliminar categoría',
    deleteTitle: '¿Eliminar la categoría «%{name}»?',
    inUse: 'No se ha eliminado: aún la usa un producto, una subcategoría, un descuento o un banner.',
  },
});
