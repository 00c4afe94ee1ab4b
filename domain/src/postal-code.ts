/** The digits of text that is written like a postal code or the start of one, else null. */
export function postalDigits(text: string): string | null {
  const digits = text.normalize('NFKC').replace(/[\s〒ー−‐-―-]/g, '');
  return /^\d+$/.test(digits) ? digits : null;
}

export const POSTAL_CODE_LENGTH = 7;

export const formatPostalCode = (digits: string): string => `${digits.slice(0, 3)}-${digits.slice(3)}`;
