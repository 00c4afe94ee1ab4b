import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { YES_NO_FACTS } from '@cafe-finder/domain/facts';
import type { FilterId } from '@cafe-finder/domain/filters';
import type { Cafe, Origin } from '@cafe-finder/domain/schemas/cafe';
import { FacilityIcon } from '@/components/cafe/facility-icon';
import { Badge } from '@/components/ui/badge';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';
import { OriginLine } from './origin-line';
import { Section } from './section';

type Answer = Parameters<typeof Badge>[0];

interface FactRowProps {
  icon: FilterId;
  label: string;
  /** Null when unknown. */
  answer: Answer | null;
  origin?: Origin;
}

function FactRow({ icon, label, answer, origin }: FactRowProps) {
  const { t } = useTranslation('detail');
  return (
    <View accessible role="listitem" testID={`fact-${icon}`} style={styles.row}>
      <FacilityIcon id={icon} size={22} color={answer && answer.tone !== 'bad' ? 'tint' : 'muted'} />
      <View style={styles.fill}>
        <View style={styles.line}>
          <Txt size="label" weight={answer ? 'semibold' : 'regular'} color={answer ? 'text' : 'muted'}>
            {label}
          </Txt>
          {answer ? (
            <Badge {...answer} />
          ) : (
            <Txt size="dense" color="muted">
              {t('facts.unknown')}
            </Txt>
          )}
        </View>
        {answer && origin && <OriginLine origin={origin} />}
      </View>
    </View>
  );
}

export function FactsSection({ cafe }: { cafe: Cafe }) {
  const { t } = useTranslation(['detail', 'cafe']);
  const yes: Answer = { label: t('facts.yes'), tone: 'good', icon: 'checkmark' };
  const no: Answer = { label: t('facts.no'), tone: 'bad', icon: 'close' };
  const { smoking, origins } = cafe;
  return (
    <Section title={t('facts.title')}>
      <View role="list" style={styles.rows}>
        {YES_NO_FACTS.map((fact) => (
          <FactRow
            key={fact}
            icon={fact}
            label={t(`cafe:filter.${fact}`)}
            answer={cafe[fact] === null ? null : cafe[fact] ? yes : no}
            origin={origins[fact]}
          />
        ))}
        <FactRow
          icon={smoking === 'nonSmoking' ? 'nonSmoking' : 'smokingOk'}
          label={t('facts.smoking')}
          answer={smoking === 'unknown' ? null : { label: t(`cafe:smoking.${smoking}`), tone: 'tint' }}
          origin={origins.smoking}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.md },
  fill: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    minHeight: 22,
  },
});
