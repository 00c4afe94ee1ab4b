import type { CafeKind, Fact } from '@cafe-finder/domain/facts';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';

export interface Chain {
  id: string;
  /** Tried on the folded name (see `foldText`); kana may be written in either script. */
  spelling: string;
  unless?: string;
  prefectureCodes?: number[];
  kind?: CafeKind;
  /** What is typical of the chain, with the page that says so and that page's year. No branch was checked. */
  typical?: { [F in Exclude<Fact, 'hours'>]?: { value: Cafe[F]; year: string | null; url: string } };
}

export const CHAINS: Chain[] = [
  {
    id: 'starbucks',
    spelling: 'スターバックス(コーヒー)?|starbucks(coffee)?',
    typical: {
      wifi: { value: true, year: null, url: 'https://otokuget.net/37178' },
      smoking: { value: 'nonSmoking', year: null, url: 'https://www.ergojapan.co.jp/column/page03.html' },
      sellsBeans: {
        value: true,
        year: '2023',
        url: 'https://kyoro-skavifika.hatenablog.com/entry/2023/02/14/070000',
      },
    },
  },
  {
    id: 'doutor',
    spelling: 'ドトー?ル(コーヒー(ショッ[プフ])?)?|doutor(coffee(shop)?)?',
    unless: 'ドトール(珈琲|キッチン|パークカフェ)|本部|ハイウェイショップ',
    typical: { breakfast: { value: true, year: null, url: 'https://foopine.com/archives/860' } },
  },
  {
    id: 'komeda',
    spelling: '(珈琲所)?コメダ(珈琲店?|コーヒー店?|喫茶店)?|komedas(coffee|caffe)',
    unless: '肉のコメダ|おかげ庵',
    kind: 'kissaten',
    typical: { breakfast: { value: true, year: '2024', url: 'https://moneytimes.jp/archives/404884' } },
  },
  {
    id: 'tullys',
    spelling: 'タリーズ(コーヒー)?|^tullys(coffee|cafe)?',
    typical: { wifi: { value: true, year: null, url: 'https://toyokeizai.net/articles/-/700151?page=6' } },
  },
  { id: 'st-marc', spelling: 'サンマルクカフェ|(st|saint)marccafe' },
  { id: 'hoshino', spelling: '星乃(珈琲店?|コーヒー)', kind: 'kissaten' },
  { id: 'kohikan', spelling: '^珈琲館(?=$|.+店$)|^kohikan$', unless: 'カルディ', kind: 'kissaten' },
  { id: 'veloce', spelling: '(カフェ)?ベローチェ|^(caff?e)?veloce' },
  { id: 'cafe-de-crie', spelling: 'カフェドクリエ|cafedecrie' },
  { id: 'pronto', spelling: '(エ|^e)?(プロント|pronto)', unless: 'ピアノバー|hasta|ビアードパパ|fanzone' },
  { id: 'banca-rella', spelling: 'カフェバンカレラ' },
  { id: 'gong-cha', spelling: 'ゴンチャ|貢茶|gongcha', kind: 'tea' },
  { id: 'excelsior', spelling: 'エクセルシオール(カフェ)?|excelsior(caffe)?' },
  { id: 'becks', spelling: 'ベックスコーヒー(ショップ)?|^becks(coffee(shop)?)?' },
  {
    id: 'musashino-mori',
    spelling: 'むさしの森珈琲',
    typical: {
      smoking: {
        value: 'nonSmoking',
        year: '2019',
        url: 'https://www.foodrink.co.jp/news/2019/03/20112015.html',
      },
    },
  },
  { id: 'ueshima', spelling: '上島珈琲店?' },
  {
    id: 'renoir',
    spelling: '(喫茶[室堂]|カフェ)?ルノアール',
    unless: 'ヴェールノアール',
    prefectureCodes: [11, 12, 13, 14],
    kind: 'kissaten',
    typical: {
      wifi: {
        value: true,
        year: '2019',
        url: 'https://www.takeboffice.com/entry/2019/10/14/%E3%80%8C%E5%96%AB%E8%8C%B6%E5%AE%A4%E3%83%AB%E3%83%8E%E3%82%A2%E3%83%BC%E3%83%AB%E3%80%8D%E3%81%A7%E3%80%81%E9%9D%99%E3%81%8B%E3%81%AB%E3%82%86%E3%81%A3%E3%81%9F%E3%82%8A%E3%81%A8%E6%89%93%E5%90%88',
      },
      outlets: {
        value: true,
        year: '2019',
        url: 'https://www.takeboffice.com/entry/2019/10/14/%E3%80%8C%E5%96%AB%E8%8C%B6%E5%AE%A4%E3%83%AB%E3%83%8E%E3%82%A2%E3%83%BC%E3%83%AB%E3%80%8D%E3%81%A7%E3%80%81%E9%9D%99%E3%81%8B%E3%81%AB%E3%82%86%E3%81%A3%E3%81%9F%E3%82%8A%E3%81%A8%E6%89%93%E5%90%88',
      },
    },
  },
  {
    id: 'kaldi',
    spelling: '^カルディー?コーヒー(ファーム)?|^kaldicoffeefarm',
    kind: 'beanShop',
    typical: {
      sellsBeans: {
        value: true,
        year: null,
        url: 'https://ja.sprudge.com/%E3%82%AB%E3%83%AB%E3%83%87%E3%82%A3%E3%82%B3%E3%83%BC%E3%83%92%E3%83%BC%E3%83%95%E3%82%A1%E3%83%BC%E3%83%A0%E8%A8%AA%E5%95%8F-%E6%97%A5%E6%9C%AC%E3%81%AE%E6%84%9B%E3%81%95%E3%82%8C%E3%82%8B%E3%82%B3%E3%83%BC%E3%83%92%E3%83%BC%E3%83%87%E3%83%91%E3%83%BC%E3%83%88-248830.html',
      },
    },
  },
  { id: 'konas', spelling: 'コナズ珈琲|konascoffee' },
  { id: 'tsubakiya', spelling: '椿屋(珈琲店?|カフェ|茶房)', kind: 'kissaten' },
  { id: 'hollys', spelling: 'ホリーズカフェ|hollyscafe' },
  { id: 'italian-tomato', spelling: 'イタリアントマト|italiantomato' },
  {
    id: 'afternoon-tea',
    spelling: 'アフタヌーンティー(ティー)?ルーム|^アフタヌーンティー|^afternoontea',
    kind: 'tea',
  },
  { id: 'accea', spelling: 'アクセアカフェ' },
  { id: 'kurashiki', spelling: '倉式珈琲店?' },
  { id: 'lamp', spelling: '珈琲屋らんぷ|^らんぷ(?=.+店$)', kind: 'kissaten' },
];
