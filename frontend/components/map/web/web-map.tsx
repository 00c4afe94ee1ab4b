import { useQuery } from '@tanstack/react-query';
import { addProtocol, Map as LibreMap, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { useEffect, useRef, useState, type CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@cafe-finder/domain/geo';
import type { Basemap } from '@cafe-finder/domain/schemas/map';
import { useLanguage } from '@/hooks/use-language';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { api } from '@/services/api';
import { cameraAt, ZOOM, type Camera } from '../camera';
import { MOVE_MS, type SurfaceProps } from '../surface';
import { useStableHandler } from '../use-stable-handler';
import { coastStyle, streetStyle } from './basemap-style';
import { WebPin } from './web-pin';

setWorkerUrl('/maplibre-gl-worker.mjs');
addProtocol('pmtiles', new Protocol().tile);

/** MapLibre's tiles are twice the usual size, so its zooms are one lower. */
const ZOOM_SHIFT = 1;
/** Beyond these bounds the street map has no sea. */
const AROUND_JAPAN: [number, number, number, number] = [105, 5, 170, 58];
const FILL: CSSProperties = { position: 'absolute', inset: 0, overflow: 'hidden', isolation: 'isolate' };
const CREDIT: CSSProperties = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  padding: '0 12px 0 4px',
  font: '10px/14px sans-serif',
  textDecoration: 'none',
};

const toView = ({ lat, lng, zoom }: Camera) => ({ center: { lat, lng }, zoom: zoom - ZOOM_SHIFT });

function withLine(style: StyleSpecification, line: Point[] | undefined, colour: string): StyleSpecification {
  if (!line) return style;
  const coordinates = line.map(({ lat, lng }) => [lng, lat]);
  return {
    ...style,
    sources: { ...style.sources, walk: { type: 'geojson', data: { type: 'LineString', coordinates } } },
    layers: [
      ...style.layers,
      {
        id: 'walk',
        type: 'line',
        source: 'walk',
        paint: { 'line-color': colour, 'line-width': 3, 'line-dasharray': [1, 1] },
      },
    ],
  };
}

/** Null without WebGL. */
function createMap(container: HTMLElement, target: Camera, still: boolean, title: string): LibreMap | null {
  try {
    const map = new LibreMap({
      container,
      ...toView(target),
      minZoom: ZOOM.least - ZOOM_SHIFT,
      maxZoom: ZOOM.most - ZOOM_SHIFT,
      maxBounds: AROUND_JAPAN,
      interactive: !still,
      dragRotate: false,
      touchPitch: false,
      attributionControl: false,
      locale: { 'Map.Title': title },
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.getCanvas().style.position = 'absolute';
    if (still) container.inert = true;
    else map.getCanvasContainer().style.cssText = 'touch-action:none;cursor:grab;user-select:none';
    return map;
  } catch {
    return null;
  }
}

export function WebMap(props: SurfaceProps) {
  const { target, pins, line, still = false, onHover } = props;
  const { t } = useTranslation('map');
  const scheme = useScheme();
  const language = useLanguage();
  const { tint, card, muted, neutralFill } = usePalette();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap | null>(null);
  const streets = useQuery({
    queryKey: ['basemap'],
    queryFn: async () => (await api.get<Basemap>('/basemap')).data.streets,
    staleTime: Infinity,
  }).data;

  const moved = useStableHandler((on: LibreMap) =>
    props.onMove?.(cameraAt(on.getCenter(), on.getZoom() + ZOOM_SHIFT)),
  );
  const pressedBackground = useStableHandler(() => props.onBackgroundPress?.());
  const open = useStableHandler(() => {
    const created = createMap(container.current!, target, still, t('region'));
    if (!created) props.onUnavailable('cannotDraw');
    setMap(created);
    return created;
  });

  useEffect(() => {
    const created = open();
    created?.on('moveend', () => moved(created));
    created?.on(
      'click',
      ({ originalEvent }) => originalEvent.target === created.getCanvas() && pressedBackground(),
    );
    return () => created?.remove();
  }, [open, moved, pressedBackground]);

  useEffect(() => {
    map?.easeTo({ ...toView(target), duration: still ? 0 : MOVE_MS });
  }, [map, target, still]);

  useEffect(() => {
    if (streets !== undefined)
      map?.setStyle(withLine((streets ? streetStyle : coastStyle)(scheme, language), line, tint));
  }, [map, streets, scheme, language, line, tint]);

  return (
    <>
      <div ref={container} style={{ ...FILL, background: neutralFill }} />
      {map && pins.map((pin) => <WebPin key={pin.key} map={map} pin={pin} onHover={onHover} />)}
      <a
        href="https://www.openstreetmap.org/copyright"
        target="_blank"
        rel="noreferrer"
        tabIndex={still ? -1 : undefined}
        style={{ ...CREDIT, color: muted, background: card }}
      >
        © OpenStreetMap contributors{' '}
        {streets ? '© OpenMapTiles, 国土数値情報, station_database' : '· Natural Earth'}
      </a>
    </>
  );
}
