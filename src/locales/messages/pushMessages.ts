import { defineMessages } from '../defineMessages';

export const pushMessages = defineMessages({ en: {}, es: {} });
