import { defineMessages } from '../defineMessages';

export const orderDocument = defineMessages({ en: {}, es: {} });
