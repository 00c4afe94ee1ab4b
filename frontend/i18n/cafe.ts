import { messages } from './messages';

export const cafe = messages({ en: {}, ja: {} });
