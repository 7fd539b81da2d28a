import { defineMessages } from '../defineMessages';

export const firstSteps = defineMessages({ en: {}, es: {} });
