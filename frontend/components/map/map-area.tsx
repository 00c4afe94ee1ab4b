import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Box } from '@cafe-finder/domain/geo';
import { isOpenFor } from '@cafe-finder/domain/hours/open-status';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Cluster, MapMarker } from '@cafe-finder/domain/schemas/map';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/notice';
import { SPACE } from '@/constants/theme';
import { useCentre } from '@/hooks/use-centre';
import { useVisitTime } from '@/hooks/use-clock';
import { usePalette } from '@/hooks/use-palette';
import { useWide } from '@/hooks/use-wide';
import { useCafePanel } from '@/stores/cafe-panel';
import { askAgain, setMatch, useSearch } from '@/stores/search';
import { AreaList } from './area-list';
import { CafeCard } from './cafe-card';
import {
  boxOf,
  cameraFitting,
  cameraRevealing,
  hasMoved,
  MARGIN,
  ZOOM,
  type Camera,
  type Size,
} from './camera';
import { EmptyView } from './empty-view';
import { CountPill, MapButtons } from './map-controls';
import {
  choose,
  closeCard,
  goTo,
  noteView,
  searchView,
  slideTo,
  useMapState,
  type CafePoint,
} from './map-store';
import { MapSurface } from './map-surface';
import { keepNamesWithRoom, toPin } from './pins';
import { SpotSheet } from './spot-sheet';
import type { Pin, Unavailable } from './surface';
import { useMarkers } from './use-map-queries';

const LIST_WIDTH = 380;
/** Room below the card for the map's own credits. */
const CREDITS_HEIGHT = 22;

function searchAgain(): void {
  askAgain();
  searchView();
}

interface MapAreaProps {
  cameras: Record<'target' | 'view' | 'searched', Camera>;
}

/** The map with all that lies on it, and the list beside it or in its place. */
export function MapArea({ cameras: { target, view, searched } }: MapAreaProps) {
  const { t } = useTranslation('map');
  const { border } = usePalette();
  const wide = useWide();
  const panelOpen = useCafePanel((panel) => panel.cafeId !== null);
  const atMs = useVisitTime();
  const { centre, position } = useCentre();
  const choice = useMapState((state) => state.choice);
  const unconfirmed = useSearch((search) => search.match === 'unconfirmed');
  const [size, setSize] = useState<Size>({ width: 390, height: 560 });
  const [unavailable, setUnavailable] = useState<Unavailable>();
  const [spot, setSpot] = useState<Cluster | null>(null);
  const [onCard, setOnCard] = useState<CafePoint | null>(null);
  const [hoveredRow, setHoveredRow] = useState<Cafe | null>(null);
  const [hoveredPin, setHoveredPin] = useState<Pin | null>(null);

  const box = boxOf(searched, size);
  const { data, loading, offline, error, refetch } = useMarkers(box, size.width);
  const origin = centre ?? searched;
  const chosen = choice && onCard;
  const moved = hasMoved(searched, view, size);
  const isEmpty = data?.total === 0 && !loading && !moved;

  const press = (marker: MapMarker) => {
    if (marker.type === 'cafe') return choose(marker);
    if (marker.oneSpot) return setSpot(marker);
    goTo(cameraFitting(marker.bbox as Box, size, MARGIN, ZOOM.street + 1));
  };
  const show = (cafe: CafePoint, cardHeight: number) => {
    setOnCard(cafe);
    const now = useMapState.getState().cameras?.view;
    const revealing = now && cameraRevealing(cafe, now, size, cardHeight + CREDITS_HEIGHT);
    if (revealing) slideTo(revealing);
  };

  const markers = data?.markers ?? [];
  // A raised cafe gets a pin even while it is inside a cluster.
  const raised = (hoveredRow && hoveredRow.id !== chosen?.id ? [chosen, hoveredRow] : [chosen]).flatMap(
    (cafe): MapMarker[] => {
      if (!cafe) return [];
      const listed = markers.find((marker) => marker.type === 'cafe' && marker.id === cafe.id);
      return [listed ?? ('type' in cafe ? cafe : { ...cafe, type: 'cafe', open: isOpenFor(cafe, atMs) })];
    },
  );
  const pins = keepNamesWithRoom(
    [
      ...[...new Set([...raised, ...markers])].map((marker) => ({
        ...toPin(marker, t),
        chosen: raised.includes(marker),
        onPress: () => press(marker),
      })),
      ...(position ? [{ ...position, key: 'me', look: 'me' as const, label: t('me') }] : []),
    ],
    view,
  ).sort((a, b) => (a.key < b.key ? -1 : 1));

  const notices = (
    <>
      {offline && <OfflineNotice />}
      {error && <ErrorNotice error={error} onRetry={refetch} />}
      {unconfirmed && (
        <Button
          look="secondary"
          label={t('showConfirmed')}
          onPress={() => setMatch('confirmed')}
          style={styles.centred}
        />
      )}
    </>
  );
  const list = { box, middle: searched, origin, total: data?.total ?? 0 };
  const emptyView = isEmpty && <EmptyView box={box} middle={searched} />;

  if (unavailable) {
    return (
      <View style={styles.fill}>
        <View style={styles.notes}>
          <Notice icon="map-outline" text={t(unavailable)} />
          {notices}
          {emptyView}
        </View>
        <AreaList {...list} />
      </View>
    );
  }

  return (
    <View style={[styles.area, { borderColor: border }]}>
      {wide && !panelOpen && (
        <View style={[styles.list, { borderColor: border }]}>
          <AreaList
            {...list}
            selectedId={hoveredPin?.key ?? chosen?.id}
            onPress={(cafe) => choose(cafe)}
            onHover={setHoveredRow}
          />
        </View>
      )}
      <View
        testID="map-area"
        style={styles.map}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setSize({ width: layout.width, height: layout.height })
        }
      >
        <MapSurface
          target={target}
          size={size}
          pins={pins}
          onMove={noteView}
          onBackgroundPress={closeCard}
          onHover={setHoveredPin}
          onUnavailable={setUnavailable}
        />
        <View style={[styles.overlay, styles.top]}>
          {moved ? (
            <Button icon="refresh" label={t('searchArea')} onPress={searchAgain} style={styles.centred} />
          ) : (
            (data || loading) && <CountPill total={data?.total} loading={loading} />
          )}
          {notices}
        </View>
        <View style={[styles.overlay, styles.bottom]}>
          {choice ? (
            <CafeCard {...choice} origin={origin} onShow={show} />
          ) : (
            <>
              {emptyView}
              <MapButtons view={view} canList={!isEmpty} />
            </>
          )}
        </View>
      </View>
      {spot && <SpotSheet spot={spot} origin={origin} onClose={() => setSpot(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  area: { flex: 1, flexDirection: 'row', borderTopWidth: 1 },
  list: { width: LIST_WIDTH, maxWidth: '45%', paddingTop: SPACE.md, borderRightWidth: 1 },
  map: { flex: 1, overflow: 'hidden' },
  notes: { gap: SPACE.sm, paddingHorizontal: SPACE.page, paddingBottom: SPACE.sm },
  overlay: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  top: { top: SPACE.sm },
  bottom: { bottom: CREDITS_HEIGHT },
  centred: { alignSelf: 'center' },
});
