import { LAST_WEEK } from '@cafe-finder/domain/hours/business-day';
import { weekdayRange, type Days } from './days';

const WEEKDAY_KANJI = '日月火水木金土';
const ONE_DAY = `[${WEEKDAY_KANJI}](?:曜日?)?`;
const NTH = '(?:第[1-5](?:[・,]第?[1-5])*|最終)';
const DAY_WORD = `(?:平日|週末|毎日|全日|祝前日|祝祭日|祝日?|祭日|休日|${ONE_DAY}以外|${NTH}?${ONE_DAY}(?:~${ONE_DAY})?)`;

/** The source of a pattern for a list of days, such as 土日祝 or 月曜・第3日曜, and not for the 月 of 12月. */
export const DAYS = `(?<!(?<![:\\d])\\d{1,2})${DAY_WORD}(?:[・,]?${DAY_WORD})*`;
export const TIME = '\\d{1,2}:[0-5]\\d';

/** One spelling for widths, separators and clock times. Spaces are kept only where they part two things. */
export function foldHoursText(text: string): string {
  return (
    text
      .normalize('NFKC')
      .replace(/[\r\n]+/g, '/')
      .replace(/\s+/g, ' ')
      .replace(/、/g, ',')
      .replace(/第([一二三四五])/g, (_, nth: string) => `第${'一二三四五'.indexOf(nth) + 1}`)
      .replace(/毎週|毎月/g, '')
      .replace(/(?<=曜日?)(?:と|及び|および)/g, '・')
      .replace(/(?<=第\d|隔週|[季期]) /g, '')
      .replace(/24時間(?:営業)?/g, '0:00~24:00')
      .replace(/(\d) ?: ?(\d)/g, '$1:$2')
      .replace(
        /(\d)時(?!間)(?:(半)|(\d\d?)分)?/g,
        (_, hour: string, half?: string, minute: string = '0') =>
          `${hour}:${half ? '30' : minute.padStart(2, '0')}`,
      )
      // 午後12時 is noon to some and midnight to others, so it is left as it is.
      .replace(/(午前|午後|AM|PM) ?(1[01]|0?\d)(?=:)/gi, (_, half: string, hour: string) =>
        String(Number(hour) + (/午後|PM/i.test(half) ? 12 : 0)),
      )
      // A question mark is what a wave dash becomes in a wrong encoding.
      .replace(/ ?(?:[~〜?‐‑–—―−-]|(?<=\d)ー|から) ?/g, '~')
      .replace(/~翌(?:日|朝)?(?=\d)/g, '~')
      .replace(/L\.?O\.?:?|ラストオーダー:?/gi, 'LO')
      .trim()
  );
}

/** Reads a list that matches `DAYS`. 祝前日, a holiday's eve, names no day that a schedule can hold. */
export function readJapaneseDays(list: string): Days {
  const days: Days = { weekdays: [], holidays: false };
  for (const [word] of list.matchAll(new RegExp(DAY_WORD, 'g'))) {
    if (word === '祝前日') continue;
    if (/^[祝祭休]/.test(word)) days.holidays = true;
    if (word === '平日') days.weekdays.push(...weekdayRange(1, 5));
    else if (word === '週末' || word === '休日') days.weekdays.push(...weekdayRange(6, 0));
    else if (word === '毎日' || word === '全日') days.weekdays.push(...weekdayRange(0, 6));
    else if (!/^[祝祭]/.test(word)) days.weekdays.push(...readWeekdays(word));
  }
  return days;
}

function readWeekdays(word: string): Days['weekdays'] {
  const [from = 0, to = from] = (word.match(new RegExp(ONE_DAY, 'g')) ?? []).map((day) =>
    WEEKDAY_KANJI.indexOf(day[0]!),
  );
  if (word.endsWith('以外')) return weekdayRange(from + 1, from + 6);
  const weeks = word.startsWith('最終') ? [LAST_WEEK] : word.match(/\d/g)?.map(Number);
  return weekdayRange(from, to).map((day) => ({ ...day, weeks }));
}
