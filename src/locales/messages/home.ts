import { defineMessages } from '../defineMessages';

export const home = defineMessages({
  en: { greeting: 'Hello, %{name}', dateFormat: 'dddd D MMMM' },
  es: { greeting: 'Hola, %{name}', dateFormat: 'dddd, D [de] MMMM' },
});
