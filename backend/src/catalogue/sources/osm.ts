import type { Readable } from 'node:stream';
import type { Point } from '@cafe-finder/domain/geo';
import { foldText } from '@cafe-finder/domain/japanese-text';
import { ruledOutByName } from '../clean/not-cafes';
import type { ReaderTools, Reading, SourceRecord } from '../source-record';
import { osmObjectsIn } from './osm-formats';
import { describeTags, nameOf, statusOf } from './osm-tags';

const CREDIT = {
  id: 'osm',
  credit: '© OpenStreetMap contributors',
  licence: 'ODbL 1.0',
  url: 'https://www.openstreetmap.org/copyright',
  publishers: [],
};

/** Without an id, an object is known by its name and place, and by its file, since extracts overlap. */
const keyOf = (name: string, { lat, lng }: Point, file: string) =>
  `osm:${file}:${foldText(name)}:${lat.toFixed(5)},${lng.toFixed(5)}`;

/** Reads OpenStreetMap objects from an Overpass reply or a GeoJSON export. */
export async function readOsm(
  input: Readable,
  { prefectureAt, leaveOut }: ReaderTools,
  file: string,
): Promise<Reading> {
  const records: SourceRecord[] = [];
  const closedKeys: string[] = [];
  for await (const { id, point, tags, editedAt } of osmObjectsIn(input)) {
    const status = statusOf(tags);
    const name = nameOf(tags);
    const prefectureCode = status && point && prefectureAt(point);
    const ruledOut = ruledOutByName(name);
    if (status === 'closed' && id) closedKeys.push(`osm:${id}`);

    if (!status) leaveOut('not a cafe');
    else if (foldText(name) === '') leaveOut('no name');
    else if (!point) leaveOut('no position');
    else if (!prefectureCode) leaveOut('outside Japan');
    else if (ruledOut) leaveOut(ruledOut);
    else {
      records.push({
        key: id ? `osm:${id}` : keyOf(name, point, file),
        sourceId: 'osm',
        cafe: { ...describeTags(tags, editedAt), ...point, prefectureCode, status },
        aliases: [tags['name:ja'], tags['name:ja_rm'], tags['name:ja-Latn'], tags.alt_name].filter(
          (alias) => alias !== undefined,
        ),
      });
    }
  }
  return { records, closedKeys, credit: CREDIT };
}
