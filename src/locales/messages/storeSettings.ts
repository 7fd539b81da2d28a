import { defineMessages } from '../defineMessages';

export const storeSettings = defineMessages({ en: {}, es: {} });
