import { defineMessages } from '../defineMessages';

export const brands = defineMessages({ en: {}, es: {} });
