import { defineMessages } from '../defineMessages';

/** Keyed by the code of a field error, whether the app or the store found it. */
export const validation = defineMessages({
  en: {
    required: 'Fill in this field.',
    invalid: 'Check this value.',
    too_long: 'This is too long.',
    out_of_range: 'This number is out of range.',
    duplicate: 'This is already in use. Choose another.',
    not_found: 'This is no longer in the store. Choose another.',
    nameTooLong: 'Use at most 200 characters.',
    noteTooLong: 'Use at most 5,000 characters.',
    amount: {
      required: 'Enter an amount.',
      invalid: 'Enter an amount such as 12.50.',
      ambiguous_number: 'Is this thousands or decimals? Write it as 1234 or 1.23.',
      out_of_range: 'The most is €999,999.99.',
    },
    percent: 'Enter a percentage from 0 to 100, with at most 2 decimals.',
  },
  es: {
    required: 'Rellena este campo.',
    invalid: 'Revisa este dato.',
    too_long: 'Es demasiado largo.',
    out_of_range: 'El número es demasiado grande o demasiado pequeño.',
    duplicate: 'Ya está en uso. Elige otro.',
    not_found: 'Ya no existe en la tienda. Elige otro.',
    nameTooLong: 'Usa 200 caracteres como máximo.',
    noteTooLong: 'Usa 5000 caracteres como máximo.',
    amount: {
      required: 'Escribe un importe.',
      invalid: 'Escribe un importe como 12,50.',
      ambiguous_number: '¿Son miles o decimales? Escríbelo como 1234 o 1,23.',
      out_of_range: 'El máximo es 999.999,99 €.',
    },
    percent: 'Escribe un porcentaje de 0 a 100, con 2 decimales como máximo.',
  },
});
