import { messages } from './messages';

export const detail = messages({ en: {}, ja: {} });
