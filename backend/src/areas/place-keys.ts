import { foldText } from '@cafe-finder/domain/japanese-text';

const NUMERALS = '〇一二三四五六七八九';

function kanjiNumber(digits: string): string {
  const [tens, ones] = [Math.floor(Number(digits) / 10), Number(digits) % 10];
  if (tens === 0) return NUMERALS[ones]!;
  return `${tens > 1 ? NUMERALS[tens] : ''}十${ones > 0 ? NUMERALS[ones] : ''}`;
}

/** Spellings that Japan Post, the town list and people use for one another. */
const VARIANTS: Record<string, string> = {
  惠: '恵',
  龍: '竜',
  澤: '沢',
  嶋: '島',
  嶌: '島',
  﨑: '崎',
  嵜: '崎',
  髙: '高',
  舘: '館',
  檜: '桧',
  籠: '篭',
  藪: '薮',
  曾: '曽',
  邊: '辺',
  邉: '辺',
  國: '国',
  濱: '浜',
  瀧: '滝',
  條: '条',
  淵: '渕',
  鶯: '鴬',
  諫: '諌',
  竈: '釜',
  檮: '梼',
  冨: '富',
  槇: '槙',
  之: 'の',
  乃: 'の',
  箇: 'け',
};
const VARIANT = new RegExp(`[${Object.keys(VARIANTS).join('')}]`, 'g');

/** `foldText` for place names, in which 霞が関 is 霞ヶ関 and 北10条 is 北十条. A block number at the end is dropped. */
export function placeKey(name: string): string {
  return foldText(
    name.normalize('NFKC').replace(/(?<=\p{sc=Han}|\p{sc=Hiragana})\s*(\d{1,2})[-ー−‐]\d.*/u, '$1丁目'),
  )
    .replace(VARIANT, (kanji) => VARIANTS[kanji]!)
    .replace(/(?<=\p{sc=Han})が/gu, 'け')
    .replace(/(?<!\d)\d{1,2}(?!\d)/g, kanjiNumber);
}

/** Addresses write or leave out 大字 and 字 at will. */
export const townKey = (name: string): string => placeKey(name).replace(/大字|字/g, '');
