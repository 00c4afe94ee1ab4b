import { join } from 'node:path';
import Encoding from 'encoding-japanese';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { SHIBUYA } from '../../../test/cafes';
import { scratchFolder } from '../../../test/scratch-files';
import type { Geography } from '../geography';
import { readOwnFile } from './own-file';

const geography: Geography = {
  place: ({ lng }) => (lng < 139.9 && lng > 139 ? { prefectureCode: 13 } : null),
};

const read = (content: string | Uint8Array, name = 'cafes.csv') =>
  readOwnFile(join(scratchFolder({ [name]: content }), name), geography);

function watchWarnings() {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
  onTestFinished(() => warn.mockRestore());
  return () => warn.mock.calls.join('\n');
}

const HEADER = 'id,name,lat,lng,wifi,outlets,smoking,hours,regularHolidays,updatedAt';
const ROWS = [
  'a1,喫茶 月夜,35.658,139.7016,true,false,separated,9:00-18:00,月曜,2026-07-01',
  ',珈琲 朝霧,35.659,139.702,,,,Mo-Fr 07:00-21:00,,',
];
const CLEAN = [HEADER, ...ROWS, ''].join('\n');

describe('CSV', () => {
  test('reads facts, hours in either syntax and the prefecture', async () => {
    const [first, second] = await read(CLEAN);
    expect(first).toMatchObject({
      id: 'a1',
      name: '喫茶 月夜',
      ...SHIBUYA,
      wifi: true,
      outlets: false,
      parking: null,
    });
    expect(first).toMatchObject({ regularHolidays: [1], prefectureCode: 13 });
    expect(first!.hours).toContainEqual({ weekday: 2, open: '09:00', close: '18:00' });
    const stated = { by: 'stated', date: '2026-07-01' };
    expect(first!.origins).toEqual({ wifi: stated, outlets: stated, smoking: stated, hours: stated });
    expect(second).toMatchObject({
      id: undefined,
      smoking: 'unknown',
      origins: { hours: { by: 'stated', date: null } },
    });
    expect(second!.hours.map(({ weekday }) => weekday)).toEqual([1, 2, 3, 4, 5]);
  });

  test.each<[string, string | Uint8Array]>([
    ['Shift_JIS', Uint8Array.from(Encoding.convert(Encoding.stringToCode(CLEAN), 'SJIS', 'UNICODE'))],
    ['a byte order mark and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['UTF-16 with tabs', Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
    ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
    [
      'other letter case',
      CLEAN.replace(HEADER, HEADER.toUpperCase()).replace('true', 'TRUE').replace('sep', 'Sep'),
    ],
    [
      'a title and blank rows',
      ['"渋谷の店, 7月', ',,,', HEADER, '', ROWS[0], ',,,,,,,,,', ROWS[1]].join('\n'),
    ],
    ['a time with an offset', CLEAN.replace('2026-07-01', '2026-07-01 09:00:00+0900')],
    ['○ and ×', CLEAN.replace('true,false,separated', '○,×,分煙')],
    ['あり, なし and 不明', CLEAN.replace('true,false', 'あり,なし').replace('702,,', '702,不明,-')],
    ['Japanese headings', CLEAN.replace('name,lat,lng,wifi', '店名,緯度,経度,Wi-Fi')],
    [
      'full-width digits and an Excel date',
      CLEAN.replace('35.658', '３５．６５８').replace('2026-07-01', '2026/7/1'),
    ],
  ])('%s gives the same cafes', async (_form, content) => {
    expect(await read(content)).toEqual(await read(CLEAN));
  });

  test.each([
    [CLEAN.replace('true', '△'), 'row 2: wifi is "△"; expected yes or no'],
    [`Title\n\n${CLEAN.replace('珈琲 朝霧', '')}`, 'row 5: name is missing'],
    [CLEAN.replace('35.658,139.7016', '139.7016,35.658'), 'Are lat and lng swapped?'],
    [CLEAN.replace('139.702', '129.07'), 'row 3: 35.659, 129.07 is not on land in Japan'],
    [
      CLEAN.replace('2026-07-01', '01/07/2026'),
      'row 2: updatedAt is "01/07/2026"; expected a date with the year first',
    ],
    [CLEAN.replace('2026-07-01', '2026-02-30'), 'row 2: updatedAt is "2026-02-30"'],
    [CLEAN.replace('喫茶 月夜', '喫茶,月夜'), 'row 2: it has more cells than the header'],
    [CLEAN.replace(',珈琲', 'a1,珈琲'), 'row 3: the id "a1" is also that of row 2'],
    [CLEAN.replace('outlets', 'Wi-Fi'), 'row 1 has two columns for wifi'],
    [CLEAN.replace('lng', 'x'), 'not found: lng'],
    [CLEAN.replace('珈琲', '"珈琲'), 'Quote Not Closed'],
    [CLEAN.replace('喫茶', '\u001b[32m喫茶'), 'row 2: name holds a control character'],
    ['', 'it needs a header row'],
  ])('refuses a faulty file: %#', async (content, message) => {
    await expect(read(content)).rejects.toThrow(message);
  });

  test('warns of unknown columns, and keeps unreadable hours as a note', async () => {
    const warnings = watchWarnings();
    const [cafe] = await read('name,lat,lng,wfi,hours\n月夜,35.658,139.7,○,気が向いたら');
    expect(cafe).toMatchObject({ wifi: null, hours: [], holidayNote: '気が向いたら' });
    expect(warnings()).toMatch(/ignored: wfi\n.*row 2: the hours/);
  });
});

describe('JSON Lines', () => {
  const lines = (...rows: object[]) =>
    rows.map((row) => JSON.stringify({ name: 'A', ...SHIBUYA, ...row })).join('\n');

  test('needs only a name and a position, and keeps what is given', async () => {
    const hours = [{ weekday: 5, open: '18:00', close: '02:00' }];
    const [bare, full] = await read(
      lines({}, { id: 7, address: '宇田川町1-1', hours, regularHolidays: [6], wifi: null }),
      'a.jsonl',
    );
    expect(bare).toMatchObject({ name: 'A', prefectureCode: 13, status: 'active', hours: [], origins: {} });
    expect(full).toMatchObject({ id: '7', address: '宇田川町1-1', hours, regularHolidays: [6], wifi: null });
  });

  test('keeps a row with an id that lies offshore, with a warning', async () => {
    const warnings = watchWarnings();
    expect(await read(lines({ id: 'ferry', lat: 34.6, lng: 140.1 }), 'a.jsonl')).toMatchObject([
      { id: 'ferry', prefectureCode: 12 },
    ]);
    expect(warnings()).toContain('line 1: 34.6, 140.1 is not on land in Japan');
  });

  test('lists every faulty line', async () => {
    const content = `${lines({}, { hours: [{ weekday: 1, open: '9', close: '18:00' }] })}\n\n{"name":\n[]`;
    await expect(read(content, 'a.jsonl')).rejects.toThrow(
      /line 2: hours\.0\.open: Expected a time.*\n.*line 4: not valid JSON.*\n.*line 5: expected one cafe/,
    );
  });
});
