import { useTranslation } from 'react-i18next';
import type { Language } from '@/i18n';

export const useLanguage = (): Language => (useTranslation().i18n.language === 'ja' ? 'ja' : 'en');
