import type { CafeKind } from '@cafe-finder/domain/facts';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Dice } from './dice';

export type Wording = readonly [written: string, kana: string, english: string];

const FIRST_WORDS: Wording[] = [
  ['月夜', 'つきよ', 'Moonlit'],
  ['朝霧', 'あさぎり', 'Misty'],
  ['木陰', 'こかげ', 'Shady'],
  ['夕凪', 'ゆうなぎ', 'Calm'],
  ['琥珀', 'こはく', 'Amber'],
  ['雨音', 'あまおと', 'Rainy'],
  ['小春', 'こはる', 'Balmy'],
  ['銀河', 'ぎんが', 'Starry'],
  ['若葉', 'わかば', 'Leafy'],
  ['粉雪', 'こなゆき', 'Snowy'],
  ['茜', 'あかね', 'Crimson'],
  ['瑠璃', 'るり', 'Azure'],
  ['そよ風', 'そよかぜ', 'Breezy'],
  ['ひなた', 'ひなた', 'Sunny'],
  ['まどろみ', 'まどろみ', 'Drowsy'],
  ['路地裏', 'ろじうら', 'Backstreet'],
  ['坂道', 'さかみち', 'Hillside'],
  ['川辺', 'かわべ', 'Riverside'],
  ['真夜中', 'まよなか', 'Midnight'],
  ['日曜', 'にちよう', 'Sunday'],
];

const SECOND_WORDS: Wording[] = [
  ['ふくろう', 'ふくろう', 'Owl'],
  ['こねこ', 'こねこ', 'Kitten'],
  ['くじら', 'くじら', 'Whale'],
  ['つばめ', 'つばめ', 'Swallow'],
  ['きつね', 'きつね', 'Fox'],
  ['うさぎ', 'うさぎ', 'Rabbit'],
  ['灯台', 'とうだい', 'Lighthouse'],
  ['書斎', 'しょさい', 'Study'],
  ['時計', 'とけい', 'Clock'],
  ['小舟', 'こぶね', 'Boat'],
  ['庭', 'にわ', 'Garden'],
  ['窓', 'まど', 'Window'],
  ['手紙', 'てがみ', 'Letter'],
  ['ランプ', 'らんぷ', 'Lamp'],
  ['ピアノ', 'ぴあの', 'Piano'],
  ['ポスト', 'ぽすと', 'Postbox'],
  ['どんぐり', 'どんぐり', 'Acorn'],
  ['帽子', 'ぼうし', 'Hat'],
];

/** `*` stands for the cafe's own words. */
const SIGNS: Record<CafeKind, Wording[]> = {
  cafe: [
    ['カフェ *', 'かふぇ*', 'Cafe *'],
    ['*カフェ', '*かふぇ', '* Cafe'],
    ['*珈琲', '*こーひー', '* Coffee'],
  ],
  kissaten: [
    ['喫茶 *', 'きっさ*', 'Kissa *'],
    ['純喫茶 *', 'じゅんきっさ*', 'Junkissa *'],
  ],
  roaster: [
    ['*焙煎所', '*ばいせんじょ', '* Roastery'],
    ['自家焙煎 *', 'じかばいせん*', '* Roasters'],
  ],
  specialty: [
    ['*コーヒースタンド', '*こーひーすたんど', '* Coffee Stand'],
    ['*エスプレッソ', '*えすぷれっそ', '* Espresso'],
  ],
  beanShop: [['珈琲豆 *', 'こーひーまめ*', '* Coffee Beans']],
  tea: [
    ['茶房 *', 'さぼう*', '* Tea House'],
    ['*紅茶店', '*こうちゃてん', '* Tea Room'],
  ],
};

export function inventName(kind: CafeKind, dice: Dice): Pick<Cafe, 'name' | 'nameKana' | 'nameEn'> {
  const [sign, first, second] = [dice.pick(SIGNS[kind]), dice.pick(FIRST_WORDS), dice.pick(SECOND_WORDS)];
  const spell = (script: 0 | 1 | 2, joint: string) =>
    sign[script].replace('*', first[script] + joint + second[script]);
  return { name: spell(0, 'の'), nameKana: spell(1, 'の'), nameEn: spell(2, ' ') };
}
