import { yearlyDate, type ClosedDates, type Days } from './days';
import { DAYS, readJapaneseDays } from './japanese-words';

export interface Closures {
  days: Days;
  dates: ClosedDates;
  /** A closing day that is a public holiday is open. */
  opensOnHolidays: boolean;
  mayDiffer: boolean;
}

const REMARK = /\([^)]*\)|※.*/g;
const OPEN_ON_HOLIDAYS = /[祝祭]日?(?:の場合|の際|の時)?は(?:営業|翌)/;
const PLAIN_REMARK = /^[(※](?:但し|ただし)?[祝祭]日?(?:(?:の場合)?は営業|も含む|関係なく)\)?$/;
const NONE = /^(?:(?:年中)?無休|な[しい]|無し?)$/;
const DATES = '(\\d\\d?)[/月](\\d\\d?)日?(?:~(?:(\\d\\d?)[/月])?(\\d\\d?)日?)?';
const ENDING = '(?:は?(?:定休日?|休業日?|休み?)|のみ)?(?=[・,。/ ]|$)';
const ITEM = new RegExp(`(?:(${DAYS})|${DATES})${ENDING}|[^・,。/ ]+`, 'g');

/** Reads folded text on closing days. Null when they differ by the time of day. */
export function readClosures(folded: string): Closures | null {
  if (/(?:昼|夜|ランチ|ディナー):/.test(folded)) return null;
  const text = folded
    .replace(new RegExp(`(?:年末年始|お?盆|夏季)\\((${DATES})\\)`, 'g'), '$1')
    .replace(/ (?=午[前後]|夜|昼)/g, '');
  const remarks = text.match(REMARK) ?? [];
  const closures: Closures = {
    days: { weekdays: [], holidays: false },
    dates: [],
    opensOnHolidays: remarks.some((remark) => OPEN_ON_HOLIDAYS.test(remark)),
    mayDiffer: !remarks.every((remark) => PLAIN_REMARK.test(remark)),
  };
  const items = text
    .replace(/[^・, ]+\((?:隔週|月\d回|午[前後]|夜|昼)(?:のみ)?\)/g, ' ')
    .replace(REMARK, ' ')
    .replace(/(^|[ /])(?:定休日|休業日)[:は]?/g, ' ')
    .replace(/元[日旦]/g, '1/1');
  for (const [item, list, month, date, lastMonth = month, lastDate = date] of items.matchAll(ITEM)) {
    const from = month && yearlyDate(Number(month), Number(date));
    const to = month && yearlyDate(Number(lastMonth), Number(lastDate));
    if (list) {
      const { weekdays, holidays } = readJapaneseDays(list);
      closures.days.weekdays.push(...weekdays);
      closures.days.holidays ||= holidays;
      // In 第2水・木曜 the 第2 may hold for both days.
      closures.mayDiffer ||=
        list.includes('祝前日') || weekdays.some(({ weeks }, index) => !weeks && weekdays[index - 1]?.weeks);
    } else if (from && to && (lastMonth !== month || from <= to)) closures.dates.push({ from, to });
    else if (!NONE.test(item)) closures.mayDiffer = true;
  }
  return closures;
}
