import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDistance, type Box, type Point } from '@cafe-finder/domain/geo';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import { setMatch } from '@/stores/search';
import { showCafe } from './map-store';
import { useCafesAround, useUnconfirmedCount } from './use-map-queries';

/** The ways on from an area with no matches. */
export function EmptyView({ box, middle }: { box: Box; middle: Point }) {
  const { t } = useTranslation('map');
  const nearest = useCafesAround(middle, 1).data?.[0];
  const unconfirmed = useUnconfirmedCount(box);
  return (
    <Card role="status" style={styles.card}>
      <Txt size="strong">{t('empty')}</Txt>
      {nearest && (
        <Button
          label={t('nearest', { name: nearest.name, distance: formatDistance(nearest.distanceM) })}
          onPress={() => showCafe(nearest)}
        />
      )}
      {unconfirmed > 0 && (
        <Button
          look="secondary"
          label={t('showUnconfirmed', { total: unconfirmed })}
          onPress={() => setMatch('unconfirmed')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { width: '100%', maxWidth: 460, alignSelf: 'center' } });
