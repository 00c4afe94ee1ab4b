import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { distanceM } from '@cafe-finder/domain/geo';
import { calendarDate, clockTime, japanDay, minuteOfDay } from '@cafe-finder/domain/hours/japan-time';
import { romanise } from '@cafe-finder/domain/romanise';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { CafeTile } from '@/components/cafe/cafe-tile';
import { distanceText, englishName, isJapanese, joinParts, walkTo } from '@/components/cafe/place-text';
import { StatusBadge } from '@/components/cafe/status-badge';
import { Badge } from '@/components/ui/badge';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';
import { useCentre } from '@/hooks/use-centre';
import { useLanguage } from '@/hooks/use-language';
import type { Language } from '@/i18n';
import { useSearch } from '@/stores/search';
import { formatMonthDay } from '@/utils/format-date';

/** The name as its reader can say it, from a known reading only. */
function readingOf(cafe: Cafe, language: Language): string {
  const { name, nameKana } = cafe;
  const reading = isJapanese(name) && nameKana;
  if (language === 'ja') return joinParts(reading !== name && reading, englishName(cafe));
  return joinParts(englishName(cafe), reading && !cafe.nameEn && romanise(reading));
}

function ChosenTime() {
  const { t } = useTranslation('detail');
  const language = useLanguage();
  const atMs = useSearch((search) => search.atMs);
  if (atMs === null) return null;
  const { month, date } = calendarDate(japanDay(atMs));
  const when = `${formatMonthDay(month, date, language)} ${clockTime(minuteOfDay(atMs))}`;
  return (
    <Txt size="caption" color="muted">
      {t('chosenTime', { when })}
    </Txt>
  );
}

export function CafeHeading({ cafe }: { cafe: Cafe }) {
  const { t } = useTranslation('cafe');
  const { t: tDetail } = useTranslation('detail');
  const reading = readingOf(cafe, useLanguage());
  const { centre } = useCentre();
  const metres = centre && distanceM(centre, cafe);
  const walkMin = metres === null ? undefined : walkTo(cafe, metres);
  return (
    <View style={styles.heading}>
      <View style={styles.identity}>
        <CafeTile cafe={cafe} size={64} />
        <View style={styles.fill}>
          <Txt size="title" selectable style={styles.name}>
            {cafe.name}
          </Txt>
          {reading !== '' && (
            <Txt size="dense" selectable>
              {reading}
            </Txt>
          )}
          <Txt size="dense" color="muted">
            {joinParts(t(`kind.${cafe.kind}`), cafe.municipality, cafe.mayHaveNoSeats && t('mayHaveNoSeats'))}
          </Txt>
        </View>
      </View>
      <View style={styles.line}>
        {metres !== null && (
          <Txt size="strong" weight="bold" color="tint">
            {distanceText(cafe, metres, t)}
          </Txt>
        )}
        {walkMin !== undefined && (
          <Txt size="dense" color="muted">
            {t('walk', { minutes: walkMin })}
          </Txt>
        )}
        {cafe.status === 'closed' ? (
          <View>
            <Badge tone="bad" label={tDetail('closed')} />
          </View>
        ) : (
          <StatusBadge schedule={cafe} walkMin={walkMin} />
        )}
      </View>
      {cafe.status !== 'closed' && cafe.hours.length > 0 && <ChosenTime />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
  name: { fontSize: 22, lineHeight: 30 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});
