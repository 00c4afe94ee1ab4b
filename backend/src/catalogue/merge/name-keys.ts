import { toRomaji } from 'wanakana';
import { foldText, toHiragana } from '@cafe-finder/domain/japanese-text';
import { findChain } from '../clean/chains';
import { branchOf } from '../clean/names';
import { namesACafe } from '../clean/not-cafes';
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
    '自家焙煎|ジカバイセン|焙煎[所店]?|バイセン(?:ショ|ジョ)?|(?:珈琲|コーヒー?)(?:専門店|ショップ|ハウス|スタンド|店|テン|屋|館|舎|サロン)?|純?喫茶[店室]?|キッサ(?:テン)?|茶房|サボウ|カッ?フ[ェエ]ー?(?:テラス|レスト(?!ラン))?|レストラン|ロースタ(?:ーズ?|リー)|ギャラリー|ダイニング|キッチン|ベーカリー|アンド|古民家|コミンカ|軽食|ティールーム|' +
      'coffee(?:shop|house|stand)?|caff?e|roaster[sy]?|restaurant|gallery|dining|kitchen|bakery|tearoom|^the',
  ),
  'g',
);

const MODERN_KANJI: Record<string, string> = { 髙: '高', 﨑: '崎', 邊: '辺', 邉: '辺', 澤: '沢', 櫻: '桜' };

function coreOf(spelling: string): string {
  const words = spelling.replace(/\b(?:and|bar)\b|(?<=[&・\s]|カフェ)バー(?![ァ-ヶー])/gi, ' ');
  return foldText(words)
    .replace(/[髙﨑邊邉澤櫻]/g, (old) => MODERN_KANJI[old]!)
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
  [/(.)\1+/g, '$1'],
  [/[aeiouywh']/g, ''],
];

const soundOf = (latin: string) => SOUND_ALIKE.reduce((text, [from, to]) => text.replace(from, to), latin);

/** "Soin (ソワン)" and "INE CAFE イネカフェ" give one name twice; "松坂屋 (喫茶トリコロール)" gives a host and a cafe. */
function namesWithin(name: string): string[] {
  const [, outer, inner] = /^([^()]+)\((.+)\)$/.exec(name) ?? [];
  if (outer && inner)
    return namesACafe(inner) && !namesACafe(outer) && coreOf(inner) ? [inner] : [outer, inner];
  return /^([ -~À-ÿ’]{3,}?)\s+([ぁ-ヶー・\s]+)$/.exec(name)?.slice(1) ?? [];
}

export function nameKeys({ cafe, aliases = [] }: SourceRecord): NameKeys {
  const member = findChain(cafe.name, cafe.prefectureCode);
  const branch = member ? member.branch : (cafe.branch ?? branchOf(cafe.name));
  const name = branch ? cafe.name.replace(branch, '') : cafe.name;
  const spellings = [name, cafe.name, ...namesWithin(name.trim()), cafe.nameKana, cafe.nameEn, ...aliases];
  const cores = member
    ? []
    : [...new Set(spellings.map((spelling) => (spelling ? coreOf(spelling) : '')))].filter(Boolean);
  const romanised = cores.filter((core) => /^[ぁ-ゔ]+$/.test(core)).map((core) => toRomaji(core));
  return {
    whole: foldText(cafe.name),
    chainId: member?.chain.id,
    branch: branch && foldText(branch).replace(/店$/, ''),
    cores: [...new Set([...cores, ...romanised])],
    sounds: {
      latin: cores.filter((core) => /^[a-z]+$/.test(core)).map(soundOf),
      kana: romanised.map(soundOf),
    },
  };
}
