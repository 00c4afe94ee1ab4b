import { messages } from './messages';

export const recommended = messages({ en: {}, ja: {} });
