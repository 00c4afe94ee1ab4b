import type { Database } from 'better-sqlite3';
import { foldText } from '@cafe-finder/domain/japanese-text';
import { PREFECTURES } from '@cafe-finder/domain/prefectures';
import { romanise, soundKey } from '@cafe-finder/domain/romanise';
import { csvRows } from './csv-rows';
import { municipalityId } from './municipalities';
import { townKey } from './place-keys';

/** `lat` and `lng` are sums over `points` rows of the file. A block (丁目) is found only by its address. */
export const TOWNS_SCHEMA = `
  CREATE TABLE towns (
    municipality TEXT, key TEXT, name TEXT, latin TEXT, sound TEXT, block INTEGER,
    lat REAL, lng REAL, points INTEGER,
    PRIMARY KEY (municipality, key)
  ) WITHOUT ROWID;
  CREATE INDEX towns_by_key ON towns (key) WHERE NOT block;
  CREATE INDEX towns_by_sound ON towns (sound) WHERE sound IS NOT NULL;`;

const COLUMNS = [
  /^都道府県名$/,
  /^市区町村名$/,
  /^大字町丁目名$/,
  /^大字町丁目名カナ$/,
  /^小字・通称名$/,
  /^緯度/,
  /^経度/,
];
const BLOCK = /(?<=.)[一二三四五六七八九十]+丁目?$/;

function remembering<Result>(work: (text: string) => Result): (text: string) => Result {
  let last: { text: string; result: Result } | undefined;
  return (text) => (last = last?.text === text ? last : { text, result: work(text) }).result;
}

/** Reads the town list, in either of its layouts, into an empty database. */
export async function buildTowns(db: Database, path: string): Promise<void> {
  const insert = db.prepare(`
    INSERT INTO towns VALUES (?, ?, ?, ?, ?, ?, ?, ?, 1)
    ON CONFLICT DO UPDATE SET lat = lat + excluded.lat, lng = lng + excluded.lng, points = points + 1`);
  // The rows of one municipality, and of one town, follow one another.
  const keyOf = remembering(townKey);
  const idOf = remembering((address) => {
    const prefecture = PREFECTURES.find(({ name }) => address.startsWith(name));
    return prefecture && municipalityId(prefecture.code, address.slice(prefecture.name.length));
  });

  db.exec('BEGIN');
  for await (const [prefecture, city, town, reading, hamlet, north, east] of csvRows(path, COLUMNS)) {
    const [lat, lng] = [Number(north), Number(east)];
    const municipality = idOf(`${prefecture}${city}`);
    const unnamed = !town || town === '（大字なし）';
    const written = (unnamed ? hamlet : town)?.replace(/^(大字|字)(?=.)/, '');
    if (!municipality || !written || !lat || !lng) continue;

    const name = written.replace(BLOCK, '');
    const kana = unnamed ? '' : reading?.normalize('NFKC').replace(/^オオアザ|\s*\d+(チョウメ)?$/g, '');
    const [latin, sound] = kana ? [romanise(kana), soundKey(foldText(kana))] : [null, null];
    const key = keyOf(name);
    insert.run(municipality, key, name, latin, sound, 0, lat, lng);
    if (name !== written)
      insert.run(municipality, key + written.slice(name.length), written, null, null, 1, lat, lng);
  }
  db.exec('COMMIT');
}
