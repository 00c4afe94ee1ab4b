import type { LeftOutReason } from '../source-record';

const CAFE_WORD =
  /caf+[eéè?]|[ck]offee|カッ?フェ|かふぇ|カフエ|珈琲|咖啡|コーヒ|こーひー|喫茶|きっさ|茶房|茶寮|焙煎|roaster|ロースタ[ーリ]|espresso|エスプレッソ|tea ?room|ティールーム/i;

/** Tried in order on the cleaned name. */
const NAMES: [LeftOutReason, RegExp][] = [
  [
    'staff canteen',
    /社員|職員(?!室)|従業員|社食|本社(?!前|ビル|店)|総本社|学生食堂|キャンパス食堂|給食|事業所内|工場内|工場内?売店|駐屯地|テクニカルセンター|研究所内/i,
  ],
  [
    'vending machine or shop counter',
    /自販機|自動販売|マシ[ンー]|サーバー\)|セブンカフェ|^マチカフェ|ファミマカフェ|ファミリーマート|ローソン|セブン-?イレブン|ドルチカフェ|カフェランテ|\(コーヒー(?:販売|コーナー)?\)|給茶|(?:コーヒー|カフェ)サービス|デリカ[(・]|^(?:マックスバリュ|イオンスタイル|イトーヨーカ)/,
  ],
  [
    'van, stall or event',
    /キッチンカー|ケータリング|移動(?:販売|カフェ|喫茶|式|店)|号車|カフェカー(?![ァ-ヶー])|フードトラック|food ?truck|催事|出店(?!$)|臨時|仮設|(?<![一-龠])露店|\bbus\b(?! ?stop)|pop ?-?up|ポップアップ|[一-龠ぁ-ん]{1,4} ?\d{2,3} ?[ぁ-ん] ?[\d-]{1,5}\)?$/i,
  ],
  [
    'net cafe or nightlife',
    /ネット ?・?カフェ|(?:inter|\b)net ?caf|(?:まんが|マンガ|漫画|コミック) ?・?(?:喫茶|カフェ)|快活|自遊空間|アプレシオ|メディアカフェ|コミックバスター|ゲラゲラ|マンボー|グラン・?サイバー|カラオケ|karaoke|スナック|ガールズ|キャバ|コンカフェ|コンセプトカフェ|ナイトカフェ|night ?caf|メイド(?:カフェ|喫茶)|めいどりーみん|まんが(?!堂)|シーシャ|shisha|ポーカー|麻雀|ダーツ|darts/i,
  ],
  [
    'factory, office or mail order',
    /(?<!町)工場(?!跡|前|.*(?:カフェ|cafe|喫茶))|(?:発送|流通|物流|配送|加工|製造)センター$|セントラルキッチン|本部$|営業所|事務所$|支社|倉庫$|オンライン|通販|online/i,
  ],
  [
    'not a cafe',
    /老人ホーム|デイサービス|グループホーム|(?:カン[トツ]リー|ゴルフ) ?(?:クラブ|倶楽部|場)|(?:そば|蕎麦)茶寮|^サラダカフェ/,
  ],
];
/** These rule a place out unless its name also says that it is a cafe. */
const OTHER_TRADES =
  /料理|カレー|オフィス$|居酒屋|ラーメン|らーめん|焼肉|寿司|うどん|お好み焼|たこ焼|食堂|弁当/;

export const namesACafe = (name: string): boolean => CAFE_WORD.test(name);

/** Why a place of this name is not one that the public can visit for a coffee, if it is not. */
export const ruledOutByName = (name: string): LeftOutReason | undefined =>
  NAMES.find(([, pattern]) => pattern.test(name))?.[0] ??
  (OTHER_TRADES.test(name) && !namesACafe(name) ? 'not a cafe' : undefined);
