import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { boxAround, cameraFitting, ZOOM } from './camera';
import { showCafe } from './map-store';
import { MapSurface } from './map-surface';
import type { Pin, Unavailable } from './surface';

const PIN_MARGIN = 32;

function openOnMap(cafe: Cafe): void {
  showCafe(cafe);
  if (router.canDismiss()) router.dismissTo('/map');
  else router.navigate('/map');
}

/** A picture of one cafe's place, or of a walk between several. It opens the Map tab on the first. */
export function MiniMap({ cafes, height = 160 }: { cafes: Cafe[]; height?: number }) {
  const { t } = useTranslation('map');
  const { border } = usePalette();
  const [width, setWidth] = useState(320);
  const [unavailable, setUnavailable] = useState<Unavailable>();
  const [first] = cafes;
  if (!first || unavailable) return null;

  const size = { width, height };
  const isWalk = cafes.length > 1;
  const pins = cafes.map(({ id, name, lat, lng }, step): Pin => ({
    key: id,
    look: 'place',
    label: name,
    lat,
    lng,
    text: isWalk ? String(step + 1) : undefined,
  }));
  return (
    <View
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      style={[styles.frame, { height, borderColor: border }]}
    >
      <View aria-hidden style={styles.picture}>
        <MapSurface
          still
          target={cameraFitting(boxAround(cafes), size, PIN_MARGIN, isWalk ? ZOOM.street : ZOOM.walk + 0.5)}
          size={size}
          pins={pins}
          line={isWalk ? cafes : undefined}
          onUnavailable={setUnavailable}
        />
      </View>
      <Touchable aria-label={t('openMap')} onPress={() => openOnMap(first)} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  picture: { flex: 1, pointerEvents: 'none' },
});
