import { messages } from './messages';

export const settings = messages({ en: {}, ja: {} });
