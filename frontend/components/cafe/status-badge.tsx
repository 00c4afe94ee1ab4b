import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schedule } from '@cafe-finder/domain/schemas/hours';
import { Badge } from '@/components/ui/badge';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';
import { useVisitTime } from '@/hooks/use-clock';
import { useLanguage } from '@/hooks/use-language';
import { useSearch } from '@/stores/search';
import { statusText } from './status-text';

interface StatusBadgeProps {
  schedule: Schedule;
  /** Warns of a closing within the walk, for someone who sets off now from where they stand. */
  walkMin?: number;
}

function Aside({ text }: { text: string }) {
  return (
    <Txt size="caption" color="muted">
      {text}
    </Txt>
  );
}

function LiveStatus({ schedule, walkMin }: StatusBadgeProps) {
  const { t } = useTranslation('cafe');
  const language = useLanguage();
  const atMs = useVisitTime();
  const settingOff = useSearch((search) => search.atMs === null && search.place === null);
  const status = statusText(schedule, atMs, { t, language }, settingOff ? walkMin : 0);
  if (!status) return null;
  return (
    <View style={styles.status}>
      <Badge label={status.label} tone={status.tone} />
      {status.next && <Aside text={status.next} />}
      {schedule.hoursMayDiffer && <Aside text={t('status.mayDiffer')} />}
    </View>
  );
}

/** Unknown hours are the usual case, so they get quiet text and no share in the clock. */
export function StatusBadge(props: StatusBadgeProps) {
  const { t } = useTranslation('cafe');
  return props.schedule.hours.length > 0 ? <LiveStatus {...props} /> : <Aside text={t('status.unknown')} />;
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    flexShrink: 1,
    columnGap: SPACE.xs,
  },
});
