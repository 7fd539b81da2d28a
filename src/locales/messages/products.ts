import { defineMessages } from '../defineMessages';

export const products = defineMessages({ en: {}, es: {} });
