import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { RecommendedCafe } from '@cafe-finder/domain/schemas/recommendations';
import { CafeTile } from '@/components/cafe/cafe-tile';
import { joinParts, stationText } from '@/components/cafe/place-text';
import { StatusBadge } from '@/components/cafe/status-badge';
import { Badge } from '@/components/ui/badge';
import { useCardStyle } from '@/components/ui/card';
import { Touchable } from '@/components/ui/touchable';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/theme';
import { useVisitTime } from '@/hooks/use-clock';
import { useLanguage } from '@/hooks/use-language';
import { useOpenCafe } from '@/hooks/use-open-cafe';
import { reasonText } from './reason-text';

function Reasons({ cafe }: { cafe: RecommendedCafe }) {
  const { t } = useTranslation('recommended');
  const { t: tCafe } = useTranslation('cafe');
  const text = reasonText(cafe, { t, tCafe, atMs: useVisitTime() });
  if (!text) return null;
  return (
    <Txt testID="reasons" size="dense" weight="semibold" color="tint">
      {text}
    </Txt>
  );
}

interface ReasonCardProps {
  cafe: RecommendedCafe;
  tileSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** A cafe and why it is recommended. An unconfirmed one has a dashed edge and says what is not known. */
export function ReasonCard({ cafe, tileSize, style }: ReasonCardProps) {
  const { t } = useTranslation('recommended');
  const { t: tCafe } = useTranslation('cafe');
  const language = useLanguage();
  const openCafe = useOpenCafe();
  const card = useCardStyle();
  const { unknown, stop } = cafe;
  const about = joinParts(
    language === 'en' && cafe.nameEn !== cafe.name && cafe.nameEn,
    stationText(cafe, tCafe, language) ?? cafe.municipality,
    cafe.mayHaveNoSeats && tCafe('mayHaveNoSeats'),
  );
  const facts = unknown?.map((fact) => t(`fact.${fact}`)).join(t('listJoin'));
  return (
    <Touchable
      testID="reason-card"
      onPress={() => openCafe(cafe)}
      style={[card, unknown && styles.unconfirmed, style]}
    >
      <View style={styles.top}>
        <CafeTile cafe={cafe} size={tileSize} />
        <View style={styles.names}>
          <Txt testID="recommended-name" size="strong" numberOfLines={2} style={styles.name}>
            {cafe.name}
          </Txt>
          {about !== '' && (
            <Txt size="caption" color="muted" numberOfLines={2}>
              {about}
            </Txt>
          )}
        </View>
      </View>
      <Reasons cafe={cafe} />
      {(unknown || !stop) && (
        <View style={styles.badges}>
          {unknown && (
            <Badge icon="help-circle-outline" label={facts ? t('unknown', { facts }) : t('unconfirmed')} />
          )}
          {!stop && !unknown?.includes('hours') && <StatusBadge schedule={cafe} />}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  unconfirmed: { borderStyle: 'dashed' },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  names: { flex: 1 },
  name: { lineHeight: 22 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs, marginTop: 'auto' },
});
