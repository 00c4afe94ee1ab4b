import { messages } from './messages';

export const nearby = messages({ en: {}, ja: {} });
