import { defineMessages } from '../defineMessages';

export const lock = defineMessages({ en: {}, es: {} });
