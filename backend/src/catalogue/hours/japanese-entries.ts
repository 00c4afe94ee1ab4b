import type { Days } from './days';
import { DAYS, readJapaneseDays, TIME } from './japanese-words';

/** One stated time range. `~23:00` has no start, and `12:00~` no end. */
export interface Entry {
  /** Null for every day. Ranges under one heading share the object. */
  days: Days | null;
  start?: number;
  end?: number;
  /** It is the time of a meal, which may lie within longer opening hours. */
  ofMeal: boolean;
}

const MEAL = '(?:モーニング|ランチ|ディナー?|カフェ|ティー|バー|喫茶|朝|昼|夜|午前|午後)(?:タイム|の部)?';
const RANGE = `(?:${TIME}~(?:${TIME})?|~${TIME})`;
const FILLER = '営業時間|営業|のみ|通し|[は/・,。: ※()[\\]【】]';
const TOKEN = new RegExp(`(${RANGE})|(${MEAL})|(${DAYS})|${FILLER}`, 'gy');
const LAST_ORDER = `(?:${MEAL}|コース)?(?:LO|最終入店) ?(?:[・ ]?(?:フード|ドリンク)?${TIME})+`;
const REMARK = new RegExp(`\\([^()]*\\)|※(?:(?!${MEAL} ?\\d)[^※/])*`, 'g');
const POSTFIX_DAYS = new RegExp(`(${RANGE}(?:[ ,/]*${RANGE})*) ?\\((${DAYS})(?:のみ)?\\)`, 'g');

const has = (text: string, pattern: string) => new RegExp(pattern).test(text);
const unreadPart = (text: string) => text.replace(TOKEN, '');

function minutes(time: string | undefined): number | undefined {
  const [hour, minute] = time ? time.split(':') : [];
  return hour ? Number(hour) * 60 + Number(minute) : undefined;
}

/** 9時〜5時 is more likely eight hours than twenty. */
const mayBeTwelveHour = (start = Infinity, end = 0) => start <= 10 * 60 && end >= 3 * 60 && end < start;

/** Takes out last orders and the remarks that give no times. Doubtful when that lost something. */
function withoutRemarks(text: string): { plain: string; doubtful: boolean } {
  // The last order stands in for a closing time that is not given.
  let doubtful = has(text, `~LO|~${TIME}(?:LO(?! ?\\d)|頃|ころ|ごろ)|祝前日`);
  let plain = text
    .replace(/~LO ?/g, '~')
    .replace(new RegExp(`(?<=${TIME})(?:LO(?! ?\\d)|頃|ころ|ごろ)`, 'g'), '')
    .replace(new RegExp(`※${DAYS}のみ${LAST_ORDER}|${LAST_ORDER}|\\(${TIME}\\)`, 'g'), ' ')
    .replace(new RegExp(`(~?)(${TIME})(?:まで|迄)`, 'g'), '~$2')
    .replace(REMARK, (remark) => {
      if (unreadPart(remark) === '') return remark;
      doubtful = true;
      return ' ';
    });
  if (has(plain, `\\(${DAYS}(?:のみ)?\\) *$`)) plain = plain.replace(POSTFIX_DAYS, '$2$1');
  return { plain, doubtful };
}

/** The ranges of folded text with their days. Null when some range's meaning is not clear. */
export function readEntries(text: string): { entries: Entry[]; mayDiffer: boolean } | null {
  if (has(text, `休業中|${DAYS}(?:のみの?営業|を?除く)`)) return null;
  const { plain, doubtful } = withoutRemarks(text);
  const rest = unreadPart(plain);
  if (has(rest, `\\d|曜|休`) || has(plain, `※${DAYS}のみ *${MEAL}`)) return null;

  const entries: Entry[] = [];
  let days: Days | null = null;
  let previous: 'range' | 'meal' | 'days' | null = null;
  // In ランチ平日…土日…ディナー… the days hold for one meal; in 平日ランチ…ディナー… for all that follow.
  let daysWithinMeal = false;
  let heading = '';
  let ofMeal = false;
  for (const [, range, meal, list] of plain.matchAll(TOKEN)) {
    if (list) {
      heading = previous === 'days' ? `${heading}・${list}` : list;
      days = readJapaneseDays(heading);
      if (previous === 'meal') daysWithinMeal = true;
      previous = 'days';
    } else if (meal) {
      if (previous === 'days') daysWithinMeal = false;
      else if (daysWithinMeal) days = null;
      ofMeal = true;
      previous = 'meal';
    } else if (range) {
      const [start, end] = range.split('~').map(minutes);
      if (mayBeTwelveHour(start, end)) return null;
      entries.push({ days, start, end, ofMeal });
      ofMeal = false;
      previous = 'range';
    }
  }
  return previous === 'days' ? null : { entries, mayDiffer: doubtful || rest !== '' };
}
