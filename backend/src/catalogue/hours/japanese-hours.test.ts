import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { scheduleSchema } from '@cafe-finder/domain/schemas/hours';
import { spell } from '../../../test/hours';
import { describeWithData, REAL_DATA_DIR } from '../../../test/real-data';
import { readJapaneseHours } from './japanese-hours';
import { readHours } from './read-hours';

it.each([
  ['平日 7:00〜21:00／土日祝 8:00〜19:00', '', 'SuSa 08:00-19:00; MoTuWeThFr 07:00-21:00; PH 08:00-19:00'],
  ['９：００～１８：００', '月曜・第3日曜', 'SuTuWeThFrSa 09:00-18:00; Mo off; Su[3] off'],
  ['月曜 22:00〜26:00', '', 'SuTuWeThFrSa off; Mo 22:00-02:00'],
  ['18時半〜翌2時', '年中無休', '18:30-02:00'],
  ['午前8時から午後5時まで', 'なし', '08:00-17:00'],
  ['24時間営業', '', '00:00-00:00'],
  ['8:00〜17:00（L.O.16:30）', '第二・第四火曜日、最終金曜', '08:00-17:00; Tu[2] off; Tu[4] off; Fr[-1] off'],
  ['8:00〜17:00', '12月29日〜1月3日', '08:00-17:00; 12-29..01-03 off'],
  ['8:00〜17:00', '年末年始（12/29〜1/3）', '08:00-17:00; 12-29..01-03 off'],
  ['8:00〜17:00', '毎週月曜と第3 火曜', 'SuTuWeThFrSa 08:00-17:00; Mo off; Tu[3] off'],
  ['8:00〜17:00', '土日祝', 'SuSa off; MoTuWeThFr 08:00-17:00; PH off'],
  ['8:00〜17:00', '月曜（祝日の場合は営業）', 'SuTuWeThFrSa 08:00-17:00; Mo off; PH 08:00-17:00'],
  ['8:00〜17:00 水曜定休', '', 'SuMoTuThFrSa 08:00-17:00; We off'],
  ['8:00〜17:00（定休日：水・木）', '', 'SuMoTuFrSa 08:00-17:00; WeTh off'],
  ['8:00〜17:00（水曜休み）', '', 'SuMoTuThFrSa 08:00-17:00; We off'],
  ['8:00〜17:00(月〜金) 9:00〜12:00(土)', '', 'Su off; MoTuWeThFr 08:00-17:00; Sa 09:00-12:00'],
  ['8:00〜17:00 ※金のみ〜21:00', '', 'SuMoTuWeThSa 08:00-17:00; Fr 08:00-21:00'],
  ['8:00〜17:00（日曜は15:00まで）', '', 'Su 08:00-15:00; MoTuWeThFrSa 08:00-17:00'],
  ['月・火8:00~17:00水~日9:00~18:00', '', 'SuWeThFrSa 09:00-18:00; MoTu 08:00-17:00'],
  ['8:00〜18:00 月〜金ランチ11:00〜14:00', '', '08:00-18:00'],
  ['8:00〜18:00（モーニング〜11:00）', '', '08:00-18:00'],
  ['ランチ11:00〜14:00 カフェ14:00〜17:00 ディナー18:00〜21:00', '', '11:00-17:00,18:00-21:00'],
  ['第1・3土曜 9:00〜13:00', '', 'SuMoTuWeThFr off; Sa 09:00-13:00[1,3]'],
])('reads %s, closed %s', (hours, closed, expected) => {
  const schedule = readJapaneseHours(hours, closed);
  expect(spell(schedule)).toBe(expected);
  expect(schedule.holidayNote).toBe('');
});

it.each([
  ['8:00〜17:00', '不定休', '08:00-17:00'],
  ['8:00〜17:00', '年末年始', '08:00-17:00'],
  ['8:00〜17:00', '隔週水曜', '08:00-17:00'],
  ['8:00〜17:00', '水曜（隔週）', '08:00-17:00'],
  ['8:00〜17:00', '月曜 午後', '08:00-17:00'],
  ['8:00〜17:00', '冬季 月曜', '08:00-17:00'],
  ['8:00〜17:00', '2/30', '08:00-17:00'],
  ['8:00〜L.O.16:00', '', '08:00-16:00'],
  ['8:00〜17:00 ※豆がなくなり次第終了', '', '08:00-17:00'],
  ['8:00〜17:00', '月曜（祝日の場合は翌日）', 'SuTuWeThFrSa 08:00-17:00; Mo off; PH 08:00-17:00'],
])('says that %s, closed %s, may differ, and keeps the words', (hours, closed, expected) => {
  const schedule = readJapaneseHours(hours, closed);
  expect(spell(schedule)).toBe(`${expected}; may differ`);
  expect(schedule.holidayNote).toContain(hours);
  expect(schedule.holidayNote).toContain(closed);
});

it.each([
  '日の出から日没まで',
  '4月〜10月 9:00〜18:00 11月〜3月 10:00〜16:00',
  '売店 9:00〜18:00 喫茶室 11:00〜16:00',
  '平日 7:00〜17:00 日祝 8:00〜17:00',
  '10:00〜',
  '9時〜5時',
  'AM10:00〜PM12:00',
  '9:00〜18:00 隔週水曜休み',
  '9:00〜18:00（土日祝を除く）',
  '9:00〜18:00 ※現在休業中',
  '9:00〜99:00',
  '9:75〜18:00',
])('gives no hours for %s', (hours) => {
  expect(readJapaneseHours(hours)).toEqual({ hours: [], regularHolidays: [], holidayNote: hours });
});

it.each([
  ['Mo-Sa 08:00-17:00', '', 'Su off; MoTuWeThFrSa 08:00-17:00'],
  ['8:00〜17:00', '', '08:00-17:00'],
  ['08:00-17:00', '日曜', 'Su off; MoTuWeThFrSa 08:00-17:00'],
  ['Mo-Sa 08:00-17:00', '不定休', 'Su off; MoTuWeThFrSa 08:00-17:00; may differ'],
  ['', '', 'unknown'],
])('tells the syntax of %s, closed %s', (hours, closed, expected) => {
  expect(spell(readHours(hours, closed))).toBe(expected);
});

it('gives a valid schedule for any jumble of words', () => {
  const words =
    '9:00 26:00 0:00 〜 - ( ) ※ ・ , ; 月 土日祝 平日 第5 以外 ランチ LO 休 定休日 のみ 12/31 Mo PH off [1] Dec 24/7 "'.split(
      ' ',
    );
  const jumble = fc.array(fc.constantFrom(...words, ' ', '9:00-17:00')).map((parts) => parts.join(''));
  fc.assert(
    fc.property(jumble, fc.oneof(fc.constant(''), jumble), (hours, closed) => {
      expect(scheduleSchema.safeParse(readHours(hours, closed)).error).toBeUndefined();
    }),
    { numRuns: 1000 },
  );
});

const SAMPLE = 'samples/hours-japanese.jsonl';
describeWithData(SAMPLE, 'hours as eateries write them', () => {
  it('gives weekly hours for at least 85%', () => {
    const schedules = readFileSync(join(REAL_DATA_DIR, SAMPLE), 'utf8')
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line) as { hours: string; closed: string })
      .map(({ hours, closed }) => readJapaneseHours(hours, closed));
    const read = schedules.filter(({ hours }) => hours.length > 0);
    const mayDiffer = read.filter(({ hoursMayDiffer }) => hoursMayDiffer).length;
    console.log(
      `Of ${schedules.length} texts, ${read.length - mayDiffer} are exact and ${mayDiffer} may differ.`,
    );
    expect(read.length / schedules.length).toBeGreaterThanOrEqual(0.85);
  });
});
