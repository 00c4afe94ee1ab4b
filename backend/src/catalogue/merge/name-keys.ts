import { toRomaji } from 'wanakana';
import { foldText, toHiragana } from '@cafe-finder/domain/japanese-text';
import { findChain } from '../clean/chains';
import { branchOf } from '../clean/names';
import type { SourceRecord } from '../source-record';

/** The forms under which a record's name is compared. */
export interface NameKeys {
  whole: string;
  chainId?: string;
  branch?: string;
  /** Each spelling without the words that any cafe may use. */
  cores: string[];
  /** The consonants of each spelling, on which Latin and kana names agree. */
  sounds: { latin: string[]; kana: string[] };
}

const COMMON_WORDS = new RegExp(
  toHiragana(
    '自家焙煎|ジカバイセン|焙煎[所店]?|バイセン(?:ショ|ジョ)?|(?:珈琲|コーヒー?)(?:専門店|ショップ|ハウス|スタンド|店|テン|屋)?|純?喫茶[店室]?|キッサ(?:テン)?|茶房|サボウ|カフ[ェエ]ー?(?:テラス)?|レストラン|ロースタ(?:ーズ?|リー)|ギャラリー|ダイニング|キッチン|ベーカリー|アンド|古民家|コミンカ|軽食|ティールーム|' +
      'coffee(?:shop|house|stand)?|caff?e|roaster[sy]?|restaurant|gallery|dining|kitchen|bakery|tearoom|^the',
  ),
  'g',
);

function coreOf(spelling: string): string {
  const words = spelling.replace(/\b(?:and|bar)\b|(?<=[&・\s]|カフェ)バー(?![ァ-ヶー])/gi, ' ');
  return foldText(words)
    .replace(COMMON_WORDS, '')
    .replace(/[^\p{L}\p{N}]|ー/gu, '');
}

const SOUND_ALIKE: [RegExp, string][] = [
  [/tion/g, 'sn'],
  [/ph/g, 'f'],
  [/gh/g, ''],
  [/t?ch|ts/g, 't'],
  [/th|sh|c(?=[eiy])|[zj]/g, 's'],
  [/x/g, 'ks'],
  [/[cq]/g, 'k'],
  [/r(?![aeiouy])/g, ''],
  [/l/g, 'r'],
  [/v/g, 'b'],
  [/m(?=[bp])/g, 'n'],
  [/[aeiouywh']/g, ''],
  [/(.)\1+/g, '$1'],
];

const soundOf = (latin: string) => SOUND_ALIKE.reduce((text, [from, to]) => text.replace(from, to), latin);

export function nameKeys({ cafe, aliases = [] }: SourceRecord): NameKeys {
  const member = findChain(cafe.name, cafe.prefectureCode);
  const branch = member ? member.branch : (cafe.branch ?? branchOf(cafe.name));
  const name = branch ? cafe.name.replace(branch, '') : cafe.name;
  // "Soin Cafe (ソワンカフェ)" and "INE CAFE イネカフェ" each give one name twice.
  const halves =
    /^([ -~À-ÿ’]{3,}?)[\s(]+([ぁ-ヶー・\s]+)\)?$|^([^()]+)\((.+)\)$/.exec(name.trim())?.slice(1) ?? [];
  const spellings = [name, cafe.name, ...halves, cafe.nameKana, cafe.nameEn, ...aliases];
  const cores = member
    ? []
    : [...new Set(spellings.map((spelling) => coreOf(spelling ?? '')))].filter(Boolean);
  return {
    whole: foldText(cafe.name),
    chainId: member?.chain.id,
    branch: branch && foldText(branch).replace(/店$/, ''),
    cores,
    sounds: {
      latin: cores.filter((core) => /^[a-z]+$/.test(core)).map(soundOf),
      kana: cores.filter((core) => /^[ぁ-ゔ]+$/.test(core)).map((core) => soundOf(toRomaji(core))),
    },
  };
}
