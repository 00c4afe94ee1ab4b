import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { useCardStyle } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE } from '@/constants/theme';
import { useCentre } from '@/hooks/use-centre';
import { usePalette } from '@/hooks/use-palette';
import { setPlace, useSearch } from '@/stores/search';
import { cameraAt, ZOOM, type Camera } from './camera';
import { goTo } from './map-store';

export function CountPill({ total, loading }: { total?: number; loading: boolean }) {
  const { t } = useTranslation(['map', 'common']);
  const { tint } = usePalette();
  const unconfirmed = useSearch((search) => search.match === 'unconfirmed');
  return (
    <View role="status" style={[useCardStyle(), styles.pill]}>
      {loading && <ActivityIndicator aria-hidden size={16} color={tint} />}
      <Txt size="dense" weight="semibold">
        {total === undefined
          ? t('common:loading')
          : t(unconfirmed ? 'unconfirmedCount' : 'count', { count: total })}
      </Txt>
    </View>
  );
}

export function MapButtons({ view, canList }: { view: Camera; canList: boolean }) {
  const { t } = useTranslation('map');
  const { position, locate } = useCentre();
  const zoomBy = (levels: number) => goTo(cameraAt(view, view.zoom + levels));
  const toMe = () => {
    setPlace(null);
    if (position) goTo(cameraAt(position, ZOOM.walk));
    else locate();
  };
  const listThese = () => {
    setPlace({ lat: view.lat, lng: view.lng, label: t('mapCentre') });
    router.navigate('/');
  };
  return (
    <View style={styles.buttons}>
      {canList ? (
        <Button look="secondary" icon="list" label={t('listThese')} onPress={listThese} style={styles.list} />
      ) : (
        <View />
      )}
      <View style={styles.tools}>
        <IconButton look="secondary" icon="remove" label={t('zoomOut')} onPress={() => zoomBy(-1)} />
        <IconButton look="secondary" icon="add" label={t('zoomIn')} onPress={() => zoomBy(1)} />
        <IconButton look="secondary" icon="locate" color="tint" label={t('toMe')} onPress={toMe} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
  },
  buttons: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  list: { flexShrink: 1 },
  tools: { flexDirection: 'row', gap: SPACE.xs },
});
