import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import type { Point } from '@cafe-finder/domain/geo';
import { prefectureCodeOf } from './municipal-points';
import type { Municipality } from './outlines';

export interface Town extends Point, Municipality {
  name: string;
}

export interface Station extends Point {
  name: string;
  kana: string;
}

/** The rows of a CSV file, cut down to the columns whose headings match, in the order asked for. */
async function readColumns(path: string, headings: RegExp[]): Promise<string[][]> {
  const [header = [], ...rows] = parse(await readFile(path), { bom: true, skip_empty_lines: true });
  const columns = headings.map((heading) => {
    const column = header.findIndex((text) => heading.test(text));
    if (column < 0) throw new Error(`it has no column ${heading.source.replace(/[$^]/g, '')}`);
    return column;
  });
  return rows.map((row) => columns.map((column) => row[column]!));
}

export async function readTowns(path: string): Promise<Town[]> {
  const rows = await readColumns(path, [/^都道府県名$/, /^市区町村名$/, /^大字町丁目名$/, /^緯度/, /^経度/]);
  return rows.flatMap(([prefecture = '', municipality = '', town = '', lat, lng]) => {
    const prefectureCode = prefectureCodeOf(prefecture);
    if (!prefectureCode || !Number(lat) || !Number(lng)) return [];
    const name = town === '（大字なし）' ? '' : town;
    return [{ prefectureCode, municipality, name, lat: Number(lat), lng: Number(lng) }];
  });
}

export async function readOpenStations(path: string): Promise<Station[]> {
  const rows = await readColumns(path, [/^original_name$/, /^name_kana$/, /^lat$/, /^lng$/, /^closed$/]);
  return rows.flatMap(([name = '', kana = '', lat, lng, closed]) =>
    closed === '0' ? [{ name, kana, lat: Number(lat), lng: Number(lng) }] : [],
  );
}
