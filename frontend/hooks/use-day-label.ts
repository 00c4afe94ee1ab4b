import { useTranslation } from 'react-i18next';
import { calendarDate, japanDay, weekdayOf } from '@cafe-finder/domain/hours/japan-time';
import { weekdayName } from '@/components/cafe/status-text';
import { useSearch } from '@/stores/search';

/** Names a day as counted by `japanDay`: "Today", "Tomorrow", "Sat 1/9". */
export function useDayLabel(): (day: number) => string {
  const { t } = useTranslation('nearby');
  const { t: cafeText } = useTranslation('cafe');
  const today = useSearch((search) => japanDay(search.askedAtMs));
  return (day) => {
    if (day === today) return t('time.today');
    if (day === today + 1) return t('time.tomorrow');
    return t('time.date', {
      ...calendarDate(day),
      weekday: weekdayName(weekdayOf(day), cafeText),
    });
  };
}
