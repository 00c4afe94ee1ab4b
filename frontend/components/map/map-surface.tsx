import Constants from 'expo-constants';
import { Fragment, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, type MapMarkerProps, type Region } from 'react-native-maps';
import type { Point } from '@cafe-finder/domain/geo';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { boxOf, cameraFitting, type Camera, type Size } from './camera';
import { NAME_BOX, nameDrop, PinName, PinShape } from './pin-shape';
import { MOVE_MS, stackOrder, type SurfaceProps } from './surface';
import { useStableHandler } from './use-stable-handler';

const MIDDLE = { x: 0.5, y: 0.5 };
const DRAWN_AFTER_MS = 400;

const toLatLng = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

function toRegion(camera: Camera, size: Size): Region {
  const [west, south, east, north] = boxOf(camera, size);
  const middle = { latitude: (south + north) / 2, longitude: camera.lng };
  return { ...middle, latitudeDelta: north - south, longitudeDelta: east - west };
}

function toCamera({ latitude, longitude, latitudeDelta, longitudeDelta }: Region, size: Size): Camera {
  const [up, across] = [latitudeDelta / 2, longitudeDelta / 2];
  return cameraFitting([longitude - across, latitude - up, longitude + across, latitude + up], size);
}

/** Android redraws a tracked marker 25 times a second, so tracking ends once it is drawn. A new look needs a new key. */
function SettledMarker({ children, ...props }: MapMarkerProps) {
  const [drawing, setDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), DRAWN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker anchor={MIDDLE} {...props} tracksViewChanges={drawing}>
      {children}
    </Marker>
  );
}

function PhoneMap({ target, size, pins, line, still, onMove, onBackgroundPress }: SurfaceProps) {
  const scheme = useScheme();
  const { tint } = usePalette();
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(target, size));
  const [ready, setReady] = useState(false);
  const goTo = useStableHandler(async (camera: Camera) => {
    const jumps = still || (await AccessibilityInfo.isReduceMotionEnabled());
    map.current?.animateToRegion(toRegion(camera, size), jumps ? 1 : MOVE_MS);
  });
  useEffect(() => {
    if (ready) void goTo(target);
  }, [ready, target, goTo]);

  return (
    <MapView
      ref={map}
      testID="map"
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={scheme}
      liteMode={still}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region) => onMove?.(toCamera(region, size))}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onBackgroundPress?.()}
    >
      {line && <Polyline coordinates={line.map(toLatLng)} strokeColor={tint} strokeWidth={3} />}
      {pins.map((pin) => (
        <Fragment key={[pin.key, pin.look, pin.text, pin.chosen, scheme].join()}>
          <SettledMarker
            coordinate={toLatLng(pin)}
            accessibilityLabel={pin.label}
            zIndex={stackOrder(pin)}
            stopPropagation
            onPress={pin.onPress}
          >
            <PinShape pin={pin} />
          </SettledMarker>
          {pin.name && (
            <SettledMarker
              coordinate={toLatLng(pin)}
              anchor={{ x: 0.5, y: 0.5 - nameDrop(pin) / NAME_BOX.height }}
              centerOffset={{ x: 0, y: nameDrop(pin) }}
              zIndex={stackOrder(pin)}
              stopPropagation
              onPress={pin.onPress}
            >
              <PinName name={pin.name} />
            </SettledMarker>
          )}
        </Fragment>
      ))}
    </MapView>
  );
}

/** Mounting Google's map without a key crashes the app, so it is never tried. */
export function MapSurface(props: SurfaceProps) {
  const { onUnavailable } = props;
  const lacksKey = Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey;
  useEffect(() => {
    if (lacksKey) onUnavailable('noKey');
  }, [lacksKey, onUnavailable]);
  return lacksKey ? null : <PhoneMap {...props} />;
}
