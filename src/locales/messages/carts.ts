import { defineMessages } from '../defineMessages';

export const carts = defineMessages({ en: {}, es: {} });
