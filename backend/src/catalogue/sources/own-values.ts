// Each reader turns what a person may type into a field's value. What it cannot read it returns
// as it came, for the schema to refuse.
import { foldText } from '@cafe-finder/domain/japanese-text';
import { prefectureCodeOf } from '../places/municipal-points';

const plain = (text: string) => text.normalize('NFKC').trim().toLowerCase();

const YES = /^(true|t|yes|y|1(\.0+)?|[○◯〇◎✓✔]\ufe0f?|あり|有り?|可|はい)$/;
const NO = /^(false|f|no|n|0(\.0+)?|[x×✕✖✗☓]\ufe0f?|なし|無し?|不可|いいえ)$/;
const UNKNOWN = /^([-‐–—―ー?]|#?n\/?a|null|nan|unknown|不明|未確認)$/;

export const meansUnknown = (text: string): boolean => UNKNOWN.test(plain(text));

export const readYesNo = (text: string) =>
  YES.test(plain(text)) ? true : NO.test(plain(text)) ? false : text;

/** No coordinate reaches a thousand, so a comma in one is a decimal comma. */
export function readNumber(text: string) {
  const digits = plain(text).replace(',', '.').replace('−', '-');
  return /^[-+]?\d+(\.\d+)?(e[-+]?\d+)?$/.test(digits) ? Number(digits) : text;
}

export const readPrefecture = (text: string) => prefectureCodeOf(text) ?? readNumber(text);

export const choiceReader = (choices: readonly string[]) => (text: string) =>
  choices.find((choice) => foldText(choice) === foldText(text)) ?? text;

const SMOKING_WORDS: [RegExp, string][] = [
  [/^(allowed|(全席)?喫煙可?)$/, 'allowed'],
  [/^(separated|(完全)?分煙|喫煙(専用)?室あり)$/, 'separated'],
  [/^(nonsmoking|nosmoking|(全席|全面|完全|店内)?禁煙)$/, 'nonSmoking'],
];

export function readSmoking(text: string) {
  const answer = readYesNo(text);
  if (typeof answer === 'boolean') return answer ? 'allowed' : 'nonSmoking';
  return SMOKING_WORDS.find(([words]) => words.test(foldText(text)))?.[1] ?? text;
}

export function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export const LIST_SEPARATOR = /\s*[,;|、，；\n]\s*/;

export const readList = (text: string) =>
  text.startsWith('[') ? readJson(text) : text.split(LIST_SEPARATOR).filter(Boolean);

/** Weekday numbers become a list. Words, such as 月曜・第3日曜, stay for the hours reader. */
export function readWeekdays(text: string) {
  const list = plain(text);
  return /^[\d\s,;|、[\]]+$/.test(list) ? (list.match(/\d+/g) ?? []).map(Number) : text;
}

const YEAR_FIRST =
  /^(\d{4})[-/.年](\d\d?)[-/.月](\d\d?)日?(?:[ t](\d\d?):(\d\d)(:\d\d(?:\.\d+)?)? ?(z|[-+]\d\d:?\d\d)?)?$/;

/** Only year-first dates, since 01/02/2026 has two readings. A time with no zone is Japan's. */
export function readInstant(text: string) {
  const [, year, month, day, hour = '9', minute = '00', second = '', zone = '+09:00'] =
    YEAR_FIRST.exec(plain(text)) ?? [];
  if (!year || /^\S+Z$/.test(text)) return text;
  const two = (digits = '') => digits.padStart(2, '0');
  const date = `${year}-${two(month)}-${two(day)}`;
  const instant = new Date(`${date}T${two(hour)}:${minute}${second}${zone.toUpperCase()}`);
  return instant.toJSON() && new Date(date).toJSON().startsWith(date) ? instant.toISOString() : text;
}
