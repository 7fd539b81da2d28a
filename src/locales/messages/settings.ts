import { defineMessages } from '../defineMessages';

export const settings = defineMessages({
  en: {
    language: 'Language',
    connectedStore: 'Connected store',
    demoStore: 'A sample store that exists only on this device',
    signOut: 'Sign out',
    signOutTitle: 'Sign out of this store?',
    signOutMessage: 'Your drafts stay on this device and come back when you sign in again.',
  },
  es: {
    language: 'Idioma',
    connectedStore: 'Tienda conectada',
    demoStore: 'Una tienda de ejemplo que solo existe en este dispositivo',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar la sesión de esta tienda?',
    signOutMessage: 'Tus borradores se quedan en este dispositivo y volverán cuando entres de nuevo.',
  },
});
