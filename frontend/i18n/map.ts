import { messages } from './messages';

export const map = messages({ en: {}, ja: {} });
