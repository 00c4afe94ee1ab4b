import type { Readable } from 'node:stream';
import { JSONParser } from '@streamparser/json';
import type { Point } from '@cafe-finder/domain/geo';
import type { Tags } from './osm-tags';

interface OsmObject {
  /** Such as `n123` or `w45`. */
  id?: string;
  point?: Point;
  tags: Tags;
  editedAt?: string;
}

interface OverpassElement {
  type?: string;
  id?: number;
  lat?: unknown;
  lon?: unknown;
  center?: { lat?: unknown; lon?: unknown };
  timestamp?: unknown;
  tags?: object | null;
}

interface GeoJsonFeature {
  id?: unknown;
  geometry?: { coordinates?: unknown } | null;
  properties?: Record<string, unknown> | null;
}

const toTags = (values: object | null | undefined): Tags =>
  Object.fromEntries(
    Object.entries(values ?? {})
      .filter(([, value]) => value !== null && value !== '')
      .map(([key, value]) => [key, String(value)]),
  );

const toPoint = (lat: unknown, lng: unknown) =>
  typeof lat === 'number' && typeof lng === 'number' && Number.isFinite(lat + lng) ? { lat, lng } : undefined;

/** osmium writes a time as epoch seconds, and Overpass as ISO text. */
function toTime(value: unknown): string | undefined {
  const time = new Date(typeof value === 'number' ? value * 1000 : String(value));
  return Number.isNaN(time.getTime()) ? undefined : time.toISOString();
}

function fromOverpass(element: OverpassElement): OsmObject {
  const { lat, lon } = element.center ?? element;
  return {
    id: element.type && element.id ? `${element.type[0]}${element.id}` : undefined,
    point: toPoint(lat, lon),
    tags: toTags(element.tags),
    editedAt: toTime(element.timestamp),
  };
}

/** The middle of the box around a geometry of any type. */
function middleOf(coordinates: unknown): Point | undefined {
  const numbers = [coordinates].flat(Infinity) as number[];
  if (Array.isArray(coordinates) && !Array.isArray(coordinates[0])) return toPoint(numbers[1], numbers[0]);
  const middle = (axis: number) => {
    const along = numbers.filter((_, index) => index % 2 === axis);
    return (Math.min(...along) + Math.max(...along)) / 2;
  };
  return toPoint(middle(1), middle(0));
}

function fromGeoJson({ id, geometry, properties }: GeoJsonFeature): OsmObject {
  const written = `${properties?.['@type'] ?? ''}${properties?.['@id'] ?? id ?? ''}`;
  return {
    id: /^([nwr])[a-z]*\/?(\d+)$/.exec(written)?.slice(1).join(''),
    point: middleOf(geometry?.coordinates),
    tags: toTags(properties),
    editedAt: toTime(properties?.['@timestamp']),
  };
}

/** The objects of an Overpass reply or a GeoJSON collection, as they arrive. Throws a SyntaxError on a bad file. */
export async function* osmObjectsIn(input: Readable): AsyncGenerator<OsmObject> {
  const parser = new JSONParser({
    paths: ['$.elements.*', '$.features.*', '$.elements', '$.features', '$.remark'],
    keepStack: false,
  });
  const ready: OsmObject[] = [];
  let hasList = false;
  parser.onValue = ({ key, value, stack }) => {
    if (stack.length > 1)
      ready.push((stack[1]!.key === 'elements' ? fromOverpass : fromGeoJson)((value ?? {}) as object));
    else if (key !== 'remark') hasList = true;
    // Overpass reports a timeout in a reply that otherwise looks whole.
    else if (String(value).includes('runtime error')) throw new Error(`Overpass did not finish (${value})`);
  };
  for await (const chunk of input) {
    try {
      parser.write(chunk);
    } catch (cause) {
      throw new SyntaxError((cause as Error).message, { cause });
    }
    yield* ready.splice(0);
  }
  if (!parser.isEnded) throw new SyntaxError('the file ends too early');
  if (!hasList) throw new SyntaxError('it is neither an Overpass reply nor a GeoJSON FeatureCollection');
}
