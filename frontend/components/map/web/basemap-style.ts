import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { PREFECTURES } from '@cafe-finder/domain/prefectures';
import { PALETTES } from '@/constants/theme';
import type { Language } from '@/i18n';
import { serverUrl } from '@/services/api';

const GROUNDS = {
  light: {
    land: '#F4EDE3',
    water: '#BFD9E2',
    green: '#DCE6CB',
    street: '#FFFFFF',
    avenue: '#F6D9B0',
    rail: '#B3A190',
  },
  dark: {
    land: '#211A15',
    water: '#14262E',
    green: '#212B1D',
    street: '#3A3028',
    avenue: '#56432F',
    rail: '#75614F',
  },
};
type Scheme = keyof typeof GROUNDS;

/** Classes of road, the zoom at which each appears, and its width at zoom 16. */
const ROADS = [
  { classes: ['path', 'service'], minzoom: 13, width: 2.5, colour: 'street' },
  { classes: ['minor'], minzoom: 12, width: 7, colour: 'street' },
  { classes: ['tertiary', 'secondary'], minzoom: 10, width: 12, colour: 'street' },
  { classes: ['primary', 'trunk', 'motorway'], minzoom: 6, width: 14, colour: 'avenue' },
  { classes: ['rail', 'transit'], minzoom: 9, width: 2, colour: 'rail' },
] as const;

/** The file has the whole country up to zoom 12, and may have closer tiles for only some cities. */
const LAST_FULL_ZOOM = 12;

function groundLayers(source: string, scheme: Scheme): LayerSpecification[] {
  const ground = GROUNDS[scheme];
  const from = (layer: string) => ({ id: `${source}-${layer}`, source, 'source-layer': layer });
  return [
    { ...from('landcover'), type: 'fill', paint: { 'fill-color': ground.green } },
    { ...from('waterway'), type: 'line', paint: { 'line-color': ground.water, 'line-width': 1.5 } },
    { ...from('water'), type: 'fill', paint: { 'fill-color': ground.water } },
    ...ROADS.map(({ classes, minzoom, width, colour }): LayerSpecification => ({
      ...from('transportation'),
      id: `${source}-${classes[0]}`,
      type: 'line',
      minzoom,
      filter: ['all', ['in', ['get', 'class'], ['literal', classes]], ['!=', ['get', 'brunnel'], 'tunnel']],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': ground[colour],
        'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], 7, 0.5, 16, width, 19, width * 3],
      },
    })),
  ];
}

/** With no `glyphs` address, MapLibre letters labels in the browser's own fonts. */
function lettering(scheme: Scheme, language: Language, size: number, ink: 'muted' | 'text' = 'muted') {
  const own: ExpressionSpecification = ['get', 'name'];
  // The file's Latin names are machine-romanised, so they stand with the Japanese and only on the main labels.
  const both: ExpressionSpecification = [
    'case',
    ['has', 'name:latin'],
    ['concat', ['get', 'name:latin'], '\n', own],
    own,
  ];
  const name: ExpressionSpecification = language === 'en' && ink === 'text' ? both : own;
  return {
    type: 'symbol' as const,
    layout: { 'text-field': name, 'text-size': size, 'text-font': ['sans-serif'], 'text-padding': 14 },
    paint: {
      'text-color': PALETTES[scheme][ink],
      'text-halo-color': GROUNDS[scheme].land,
      'text-halo-width': 1.5,
    },
  };
}

const backdrop = (colour: string): LayerSpecification => ({
  id: 'backdrop',
  type: 'background',
  paint: { 'background-color': colour },
});

export function streetStyle(scheme: Scheme, language: Language): StyleSpecification {
  const tiles = [`pmtiles://${serverUrl('/api/basemap/japan.pmtiles')}/{z}/{x}/{y}`];
  const { land, rail } = GROUNDS[scheme];
  const small = lettering(scheme, language, 11);
  const places = { source: 'base', 'source-layer': 'place' };
  const stations = {
    source: 'base',
    'source-layer': 'poi',
    minzoom: 12,
    filter: ['in', ['get', 'class'], ['literal', ['railway', 'rail']]] as ExpressionSpecification,
  };
  const station = lettering(scheme, language, 12, 'text');
  return {
    version: 8,
    sources: {
      base: { type: 'vector', tiles, minzoom: 2, maxzoom: LAST_FULL_ZOOM },
      detail: { type: 'vector', tiles, minzoom: LAST_FULL_ZOOM + 1, maxzoom: 14 },
    },
    layers: [
      backdrop(land),
      ...groundLayers('base', scheme),
      {
        id: 'mask',
        type: 'fill',
        source: 'detail',
        'source-layer': 'mask',
        paint: { 'fill-color': land, 'fill-antialias': false },
      },
      ...groundLayers('detail', scheme),
      {
        id: 'borders',
        type: 'line',
        source: 'base',
        'source-layer': 'boundary',
        maxzoom: 11,
        filter: ['==', ['get', 'admin_level'], 4],
        paint: { 'line-color': rail, 'line-width': 0.7, 'line-dasharray': [3, 2] },
      },
      {
        id: 'streets',
        source: 'detail',
        'source-layer': 'transportation_name',
        minzoom: 14,
        ...small,
        layout: { ...small.layout, 'symbol-placement': 'line' },
      },
      { id: 'quarters', source: 'detail', 'source-layer': 'place', ...small },
      {
        id: 'towns',
        ...places,
        minzoom: 8,
        filter: ['>', ['coalesce', ['get', 'rank'], 9], 2],
        ...lettering(scheme, language, 12),
      },
      {
        id: 'station-dots',
        ...stations,
        type: 'circle',
        paint: { 'circle-radius': 4, 'circle-color': rail },
      },
      {
        id: 'stations',
        ...stations,
        ...station,
        layout: { ...station.layout, 'text-anchor': 'bottom', 'text-offset': [0, -0.5] },
      },
      {
        id: 'cities',
        ...places,
        maxzoom: 12,
        filter: ['<=', ['coalesce', ['get', 'rank'], 9], 2],
        ...lettering(scheme, language, 13, 'text'),
      },
    ],
  };
}

/** For a server with no street map: the coast and the prefectures' names. */
export function coastStyle(scheme: Scheme, language: Language): StyleSpecification {
  const features = PREFECTURES.map(({ name, latin, lat, lng }) => ({
    type: 'Feature' as const,
    properties: { name, 'name:latin': latin },
    geometry: { type: 'Point' as const, coordinates: [lng, lat] },
  }));
  return {
    version: 8,
    sources: {
      coast: { type: 'geojson', data: serverUrl('/api/basemap/coast') },
      prefectures: { type: 'geojson', data: { type: 'FeatureCollection', features } },
    },
    layers: [
      backdrop(GROUNDS[scheme].water),
      { id: 'land', type: 'fill', source: 'coast', paint: { 'fill-color': GROUNDS[scheme].land } },
      { id: 'prefectures', source: 'prefectures', ...lettering(scheme, language, 13, 'text') },
    ],
  };
}
