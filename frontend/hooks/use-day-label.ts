import { useTranslation } from 'react-i18next';
import { calendarDate, japanDay, weekdayOf } from '@cafe-finder/domain/hours/japan-time';
import { useSearch } from '@/stores/search';

/** Names a day as counted by `japanDay`: "Today", "Tomorrow", "Sat 1/9". */
export function useDayLabel(): (day: number) => string {
  const { t } = useTranslation(['nearby', 'cafe']);
  const today = useSearch((search) => japanDay(search.askedAtMs));
  return (day) => {
    if (day === today) return t('time.today');
    if (day === today + 1) return t('time.tomorrow');
    return t('time.date', {
      ...calendarDate(day),
      weekday: t(`cafe:weekday.${weekdayOf(day) as 0 | 1 | 2 | 3 | 4 | 5 | 6}`),
    });
  };
}
