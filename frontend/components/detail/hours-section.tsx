import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calendarDate, japanDay, weekdayOf } from '@cafe-finder/domain/hours/japan-time';
import { spansOn } from '@cafe-finder/domain/hours/open-status';
import { isPublicHoliday } from '@cafe-finder/domain/hours/public-holidays';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Schedule, Span } from '@cafe-finder/domain/schemas/hours';
import { joinParts } from '@/components/cafe/place-text';
import { signTime, weekdayName } from '@/components/cafe/status-text';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE } from '@/constants/theme';
import { useVisitTime } from '@/hooks/use-clock';
import { useLanguage } from '@/hooks/use-language';
import { usePalette } from '@/hooks/use-palette';
import { useSearch } from '@/stores/search';
import { formatMonthDay } from '@/utils/format-date';
import { OriginLine } from './origin-line';
import { Section } from './section';

function spansText(spans: Span[], t: TFunction<'detail'>): string {
  if (spans.length === 0) return t('hours.shut');
  return [...spans]
    .sort((a, b) => a.open.localeCompare(b.open))
    .map(({ open, close }) =>
      open === close ? t('hours.allDay') : `${signTime(open)}–${signTime(close, true)}`,
    )
    .join('\n');
}

/** Seven real dates from today, so that public holidays and nth weekdays show the hours that apply. */
function Week({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation('detail');
  const { t: tCafe } = useTranslation('cafe');
  const language = useLanguage();
  const backgroundColor = usePalette().tintFill;
  const first = japanDay(useVisitTime());
  const firstLabel = useSearch((search) => search.atMs === null) ? t('hours.today') : t('hours.chosenDay');
  return (
    <View role="list">
      {Array.from({ length: 7 }, (_, ahead) => {
        const day = first + ahead;
        const { month, date } = calendarDate(day);
        const marked = ahead === 0;
        const look = marked
          ? ({ weight: 'semibold', color: 'onTintFill' } as const)
          : ({ weight: 'regular' } as const);
        return (
          <View
            key={day}
            accessible
            role="listitem"
            testID="hours-day"
            style={[styles.line, styles.day, marked && { backgroundColor }]}
          >
            <Txt size="label" {...look} style={styles.weekday}>
              {weekdayName(weekdayOf(day), tCafe)}
            </Txt>
            <Txt size="dense" color="muted" {...look} style={styles.fill}>
              {joinParts(
                marked ? firstLabel : formatMonthDay(month, date, language),
                isPublicHoliday(day) && t('hours.publicHoliday'),
              )}
            </Txt>
            <Txt size="label" {...look} style={styles.value}>
              {spansText(spansOn(schedule, day), t)}
            </Txt>
          </View>
        );
      })}
    </View>
  );
}

function Rule({ label, text }: { label: string; text?: string }) {
  if (!text) return null;
  return (
    <View accessible style={styles.line}>
      <Txt size="dense" color="muted" style={styles.ruleLabel}>
        {label}
      </Txt>
      <Txt size="dense" style={[styles.fill, styles.value]}>
        {text}
      </Txt>
    </View>
  );
}

export function HoursSection({ cafe }: { cafe: Cafe }) {
  const { t } = useTranslation('detail');
  const { t: tCafe } = useTranslation('cafe');
  const language = useLanguage();
  const known = cafe.hours.length > 0;
  const separator = t('hours.separator');
  const monthDay = (text: string) =>
    formatMonthDay(Number(text.slice(0, 2)), Number(text.slice(3)), language);
  const holidays = [
    ...cafe.regularHolidays.map((weekday) => weekdayName(weekday, tCafe)),
    ...(cafe.nthHolidays ?? []).map(({ week, weekday }) =>
      t('hours.nth', { week: t(`hours.week.${week}`), day: weekdayName(weekday, tCafe) }),
    ),
  ];
  const closedDates = cafe.closedDates?.map(({ from, to }) =>
    from === to ? monthDay(from) : `${monthDay(from)}–${monthDay(to)}`,
  );
  return (
    <Section title={t('hours.title')}>
      {known ? (
        <Week schedule={cafe} />
      ) : (
        !cafe.holidayNote && (
          <Txt size="dense" color="muted">
            {t('hours.none')}
          </Txt>
        )
      )}
      <Rule
        label={t('hours.regularHolidays')}
        text={holidays.join(separator) || (known ? t('hours.noHolidays') : '')}
      />
      <Rule
        label={t('hours.publicHolidays')}
        text={cafe.publicHolidayHours && spansText(cafe.publicHolidayHours, t)}
      />
      <Rule label={t('hours.closedDates')} text={closedDates?.join(separator)} />
      <Rule label={t('hours.note')} text={cafe.holidayNote} />
      {cafe.origins.hours && <OriginLine origin={cafe.origins.hours} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.md },
  day: {
    marginHorizontal: -SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 5,
    borderRadius: RADIUS.badge,
  },
  weekday: { minWidth: 36, flexShrink: 0 },
  ruleLabel: { maxWidth: '50%' },
  fill: { flex: 1 },
  value: { textAlign: 'right' },
});
