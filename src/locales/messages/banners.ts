import { defineMessages } from '../defineMessages';

export const banners = defineMessages({ en: {}, es: {} });
