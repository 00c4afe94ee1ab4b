import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FILTER_IDS, FILTER_RULES, type FilterId } from '@cafe-finder/domain/filters';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { FacilityIcon } from './facility-icon';

const FACILITIES = FILTER_IDS.filter((id) => id !== 'openNow' && id !== 'independent');
/** No facility depends on the time. */
const ANY_VISIT = { atMs: 0, stayMin: 0 };

function Facility({ id, label, unknown }: { id: FilterId; label: string; unknown?: boolean }) {
  const borderColor = usePalette().border;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.facility, unknown && [styles.unknown, { borderColor }]]}
    >
      <FacilityIcon id={id} size={15} color={unknown ? 'muted' : 'tint'} />
      <Txt size="caption" color={unknown ? 'muted' : 'text'}>
        {label}
      </Txt>
    </View>
  );
}

/** What a cafe is known to have, then those of `unknownOf` that nobody has confirmed. */
export function FacilityIcons({ cafe, unknownOf }: { cafe: Cafe; unknownOf?: readonly FilterId[] }) {
  const { t } = useTranslation('cafe');
  const verdict = (id: FilterId) => FILTER_RULES[id](cafe, ANY_VISIT);
  const present = FACILITIES.filter(verdict);
  const unknown = FACILITIES.filter((id) => unknownOf?.includes(id) && verdict(id) === null);
  if (present.length + unknown.length === 0) return null;
  const labelOf = (id: FilterId) =>
    (id === 'smokingOk' || id === 'nonSmoking') && cafe.smoking !== 'unknown'
      ? t(`smoking.${cafe.smoking}`)
      : t(`filter.${id}`);
  return (
    <View style={styles.facilities}>
      {present.map((id) => (
        <Facility key={id} id={id} label={labelOf(id)} />
      ))}
      {unknown.map((id) => (
        <Facility key={id} id={id} unknown label={t('unconfirmed', { facility: labelOf(id) })} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facilities: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    flexShrink: 1,
    columnGap: 10,
    rowGap: 2,
  },
  facility: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  unknown: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RADIUS.badge, paddingHorizontal: SPACE.xs },
});
