import type { Language } from '@/i18n';

const LOCALES = { en: 'en-GB', ja: 'ja-JP' };

const format = (utcMs: number, language: Language, parts: Intl.DateTimeFormatOptions) =>
  new Date(utcMs).toLocaleDateString(LOCALES[language], { ...parts, timeZone: 'UTC' });

/** "4 Jan" or "1月4日". A leap year stands in, so that 29 February exists. */
export const formatMonthDay = (month: number, date: number, language: Language): string =>
  format(Date.UTC(2000, month - 1, date), language, { month: 'short', day: 'numeric' });

/** YYYY, YYYY-MM or YYYY-MM-DD, shown no more exactly than it is known. */
export function formatDate(isoDate: string, language: Language): string {
  const [year, month, date] = isoDate.split('-').map(Number);
  if (!year) return isoDate;
  return format(Date.UTC(year, (month || 1) - 1, date || 1), language, {
    year: 'numeric',
    month: month ? 'short' : undefined,
    day: date ? 'numeric' : undefined,
  });
}
