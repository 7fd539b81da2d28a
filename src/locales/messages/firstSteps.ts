import { defineMessages } from '../defineMessages';

export const firstSteps = defineMessages({
  en: {
    title: 'First steps',
    progress: '%{doneCount} of %{total} done',
    brand: { title: 'Add a brand', hint: 'With its minimum order, if it has one', done: 'First brand added' },
    product: {
      title: 'Add a product',
      hint: 'A name, a SKU and a price are enough',
      done: 'First product added',
    },
    customer: { title: 'Add a customer', hint: 'A shop that buys from you', done: 'First customer added' },
    order: {
      title: 'Take the first order',
      hint: 'Pick who it is for, then what they need',
      done: 'First order taken',
    },
  },
  es: {
    title: 'Primeros pasos',
    progress: '%{doneCount} de %{total}',
    brand: {
      title: 'Añade una marca',
      hint: 'Con su pedido mínimo, si lo tiene',
      done: 'Primera marca añadida',
    },
    product: {
      title: 'Añade un producto',
      hint: 'Basta con nombre, referencia y precio',
      done: 'Primer producto añadido',
    },
    customer: { title: 'Añade un cliente', hint: 'Un negocio que te compra', done: 'Primer cliente añadido' },
    order: {
      title: 'Haz el primer pedido',
      hint: 'Elige para quién es y qué necesita',
      done: 'Primer pedido hecho',
    },
  },
});
