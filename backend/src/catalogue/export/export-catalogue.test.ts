import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { everyDay, makeCafe } from '../../../test/cafes';
import { scratchFolder } from '../../../test/scratch-files';
import { readCafesSince, saveBaseCafes, saveCafeEdits } from '../../database/cafe-rows';
import { saveCredit } from '../../database/credit-rows';
import { openDatabase, type Database } from '../../database/open';
import { importCatalogue } from '../import';
import { generateSampleCafes } from '../sample/generate';
import { exportCatalogue } from './export-catalogue';
import { hoursText } from './hours-text';

const AWKWARD = [
  makeCafe({ name: '=HYPERLINK("x")', address: "'+1", tags: ['a, b', '[c]', '@d'], status: 'closed' }),
  makeCafe({
    name: 'A; "𠮷" ☕',
    holidayNote: '-a\nb',
    tags: ['なし'],
    nthHolidays: [{ weekday: 0, week: -1 }],
  }),
  makeCafe({ id: '007', name: '社員喫茶', station: { name: '渋谷', distanceM: 5 }, tags: ['unknown'] }),
];

function databaseOf(cafes: Cafe[]) {
  const db = openDatabase(':memory:');
  saveBaseCafes(db, cafes);
  return db;
}

async function exported(db: Database, name: string) {
  const path = join(scratchFolder(), name);
  await exportCatalogue(db, path);
  return path;
}

async function imported(path: string) {
  const db = databaseOf([]);
  await importCatalogue({ db, dataDir: scratchFolder(), paths: [path] });
  return db;
}

const byId = (db: Database) => Object.fromEntries(readCafesSince(db, 0).cafes.map((cafe) => [cafe.id, cafe]));

test.each(['jsonl', 'csv', 'geojson'])(
  'a .%s export imports again unchanged, edits included',
  async (type) => {
    const db = databaseOf([...generateSampleCafes(3, 300), ...AWKWARD]);
    saveCafeEdits(db, '007', { wifi: { value: true, by: 'members', at: '2026-08-01T00:00:00.000Z' } });
    const again = byId(await imported(await exported(db, `cafes.${type}`)));
    expect(again).toEqual(byId(db));
    expect(again['007']).toMatchObject({ wifi: true, origins: { wifi: { by: 'members' } } });
  },
);

test('a CSV opens in Excel as UTF-8, with no cell that is a formula', async () => {
  const text = readFileSync(await exported(databaseOf(AWKWARD), 'cafes.csv'), 'utf8');
  const cells = parse(text, { bom: true }).flat();
  expect(text[0]).toBe('\ufeff');
  expect(cells).toContain(`'=HYPERLINK("x")`);
  expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
});

test('hours corrected in an exported CSV replace the exported schedule', async () => {
  const path = await exported(
    databaseOf([makeCafe({ id: 'a', hours: everyDay('09:00', '18:00') })]),
    'cafes.csv',
  );
  writeFileSync(path, readFileSync(path, 'utf8').replace('09:00-18:00', '09:00-20:00'));
  expect(byId(await imported(path)).a!.hours).toEqual(everyDay('09:00', '20:00'));
});

test('hours are written in OpenStreetMap syntax', () => {
  const cafe = makeCafe({
    hours: [
      ...[1, 2].map((weekday) => ({ weekday, open: '18:00', close: '00:00' })),
      { weekday: 6, open: '09:00', close: '13:00', weeks: [1, -1] },
    ],
    publicHolidayHours: [],
    closedDates: [{ from: '12-29', to: '01-03' }],
  });
  expect(hoursText(cafe)).toBe(
    'Mo,Tu 18:00-24:00; Sa[1] 09:00-13:00; Sa[-1] 09:00-13:00; PH off; Dec 29-Jan 03 off',
  );
});

test('GeoJSON has longitude first, and carries the credits', async () => {
  const db = databaseOf([makeCafe()]);
  const credit = {
    id: 'osm',
    credit: '© OpenStreetMap contributors',
    licence: 'ODbL',
    url: null,
    publishers: [],
  };
  saveCredit(db, credit);
  expect(JSON.parse(readFileSync(await exported(db, 'cafes.geojson'), 'utf8'))).toMatchObject({
    type: 'FeatureCollection',
    credits: [credit],
    features: [{ type: 'Feature', geometry: { type: 'Point', coordinates: [139.7016, 35.658] } }],
  });
});

test('a refused export says why, and leaves the folder as it was', async () => {
  const folder = scratchFolder({ 'cafes.csv': 'earlier' });
  const db = databaseOf([makeCafe()]);
  await expect(exportCatalogue(db, join(folder, 'cafes.xlsx'))).rejects.toThrow('.jsonl, .csv, .geojson');
  await expect(exportCatalogue(db, join(folder, 'no/cafes.csv'))).rejects.toThrow('does not exist');
  await expect(exportCatalogue(databaseOf([]), join(folder, 'cafes.csv'))).rejects.toThrow(
    'no cafes to export',
  );
  expect(readdirSync(folder)).toEqual(['cafes.csv']);
  expect(readFileSync(join(folder, 'cafes.csv'), 'utf8')).toBe('earlier');
});
