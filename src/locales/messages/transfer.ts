import { defineMessages } from '../defineMessages';

export const transfer = defineMessages({ en: {}, es: {} });
