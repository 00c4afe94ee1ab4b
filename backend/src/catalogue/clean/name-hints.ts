import type { CafeKind, YesNoFact } from '@cafe-finder/domain/facts';

const ROASTER = /焙煎|ばいせん|roast(?:er|ing|ary)|ロースタ[ーリ]/i;
const BEAN_SHOP =
  /(?:珈琲|コーヒー)豆|豆(?:専門|販売|売)|coffee ?beans|beans? ?(?:shop|store)|コーヒービーンズ|珈琲問屋/i;

/** Tried in order. */
const KINDS: [CafeKind, RegExp][] = [
  ['roaster', ROASTER],
  ['beanShop', BEAN_SHOP],
  [
    'specialty',
    /speciali?ty|スペシャ[ルリ]ティ|espresso|エスプレッソ|coffee ?(?:stand|brewers|lab)|(?:コーヒー|珈琲) ?スタンド|(?:珈琲|コーヒー)専門/i,
  ],
  ['kissaten', /喫茶|きっさ|kissa|珈琲[館舎亭]/i],
  ['tea', /茶房|茶寮|茶屋|紅茶|日本茶|抹茶|\btea\b|tearoom|ティー(?:ルーム|ハウス|サロン)/i],
];

export const kindInName = (name: string): CafeKind | undefined =>
  KINDS.find(([, words]) => words.test(name))?.[0];

/** The facts that a name announces. */
export function factsInName(name: string): YesNoFact[] {
  if (ROASTER.test(name)) return ['ownRoast', 'sellsBeans'];
  return BEAN_SHOP.test(name) ? ['sellsBeans'] : [];
}
