import { messages } from './messages';

export const search = messages({ en: {}, ja: {} });
