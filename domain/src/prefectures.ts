interface Prefecture {
  code: number;
  name: string;
  kana: string;
  latin: string;
  lat: number;
  lng: number;
}

/** In the order of their JIS codes, so the index is the code less one. Each point is in the capital. */
export const PREFECTURES: readonly Prefecture[] = [
  { code: 1, name: '北海道', kana: 'ほっかいどう', latin: 'Hokkaido', lat: 43.064, lng: 141.347 },
  { code: 2, name: '青森県', kana: 'あおもりけん', latin: 'Aomori', lat: 40.824, lng: 140.74 },
  { code: 3, name: '岩手県', kana: 'いわてけん', latin: 'Iwate', lat: 39.704, lng: 141.153 },
  { code: 4, name: '宮城県', kana: 'みやぎけん', latin: 'Miyagi', lat: 38.269, lng: 140.872 },
  { code: 5, name: '秋田県', kana: 'あきたけん', latin: 'Akita', lat: 39.719, lng: 140.102 },
  { code: 6, name: '山形県', kana: 'やまがたけん', latin: 'Yamagata', lat: 38.24, lng: 140.363 },
  { code: 7, name: '福島県', kana: 'ふくしまけん', latin: 'Fukushima', lat: 37.75, lng: 140.468 },
  { code: 8, name: '茨城県', kana: 'いばらきけん', latin: 'Ibaraki', lat: 36.342, lng: 140.447 },
  { code: 9, name: '栃木県', kana: 'とちぎけん', latin: 'Tochigi', lat: 36.566, lng: 139.884 },
  { code: 10, name: '群馬県', kana: 'ぐんまけん', latin: 'Gunma', lat: 36.391, lng: 139.061 },
  { code: 11, name: '埼玉県', kana: 'さいたまけん', latin: 'Saitama', lat: 35.857, lng: 139.649 },
  { code: 12, name: '千葉県', kana: 'ちばけん', latin: 'Chiba', lat: 35.605, lng: 140.123 },
  { code: 13, name: '東京都', kana: 'とうきょうと', latin: 'Tokyo', lat: 35.69, lng: 139.692 },
  { code: 14, name: '神奈川県', kana: 'かながわけん', latin: 'Kanagawa', lat: 35.448, lng: 139.642 },
  { code: 15, name: '新潟県', kana: 'にいがたけん', latin: 'Niigata', lat: 37.902, lng: 139.023 },
  { code: 16, name: '富山県', kana: 'とやまけん', latin: 'Toyama', lat: 36.695, lng: 137.211 },
  { code: 17, name: '石川県', kana: 'いしかわけん', latin: 'Ishikawa', lat: 36.595, lng: 136.626 },
  { code: 18, name: '福井県', kana: 'ふくいけん', latin: 'Fukui', lat: 36.065, lng: 136.222 },
  { code: 19, name: '山梨県', kana: 'やまなしけん', latin: 'Yamanashi', lat: 35.664, lng: 138.568 },
  { code: 20, name: '長野県', kana: 'ながのけん', latin: 'Nagano', lat: 36.651, lng: 138.181 },
  { code: 21, name: '岐阜県', kana: 'ぎふけん', latin: 'Gifu', lat: 35.391, lng: 136.722 },
  { code: 22, name: '静岡県', kana: 'しずおかけん', latin: 'Shizuoka', lat: 34.977, lng: 138.383 },
  { code: 23, name: '愛知県', kana: 'あいちけん', latin: 'Aichi', lat: 35.18, lng: 136.907 },
  { code: 24, name: '三重県', kana: 'みえけん', latin: 'Mie', lat: 34.73, lng: 136.509 },
  { code: 25, name: '滋賀県', kana: 'しがけん', latin: 'Shiga', lat: 35.005, lng: 135.869 },
  { code: 26, name: '京都府', kana: 'きょうとふ', latin: 'Kyoto', lat: 35.021, lng: 135.756 },
  { code: 27, name: '大阪府', kana: 'おおさかふ', latin: 'Osaka', lat: 34.686, lng: 135.52 },
  { code: 28, name: '兵庫県', kana: 'ひょうごけん', latin: 'Hyogo', lat: 34.691, lng: 135.183 },
  { code: 29, name: '奈良県', kana: 'ならけん', latin: 'Nara', lat: 34.685, lng: 135.833 },
  { code: 30, name: '和歌山県', kana: 'わかやまけん', latin: 'Wakayama', lat: 34.226, lng: 135.168 },
  { code: 31, name: '鳥取県', kana: 'とっとりけん', latin: 'Tottori', lat: 35.504, lng: 134.238 },
  { code: 32, name: '島根県', kana: 'しまねけん', latin: 'Shimane', lat: 35.472, lng: 133.051 },
  { code: 33, name: '岡山県', kana: 'おかやまけん', latin: 'Okayama', lat: 34.662, lng: 133.934 },
  { code: 34, name: '広島県', kana: 'ひろしまけん', latin: 'Hiroshima', lat: 34.397, lng: 132.46 },
  { code: 35, name: '山口県', kana: 'やまぐちけん', latin: 'Yamaguchi', lat: 34.186, lng: 131.471 },
  { code: 36, name: '徳島県', kana: 'とくしまけん', latin: 'Tokushima', lat: 34.066, lng: 134.559 },
  { code: 37, name: '香川県', kana: 'かがわけん', latin: 'Kagawa', lat: 34.34, lng: 134.043 },
  { code: 38, name: '愛媛県', kana: 'えひめけん', latin: 'Ehime', lat: 33.842, lng: 132.766 },
  { code: 39, name: '高知県', kana: 'こうちけん', latin: 'Kochi', lat: 33.56, lng: 133.531 },
  { code: 40, name: '福岡県', kana: 'ふくおかけん', latin: 'Fukuoka', lat: 33.607, lng: 130.418 },
  { code: 41, name: '佐賀県', kana: 'さがけん', latin: 'Saga', lat: 33.249, lng: 130.299 },
  { code: 42, name: '長崎県', kana: 'ながさきけん', latin: 'Nagasaki', lat: 32.75, lng: 129.868 },
  { code: 43, name: '熊本県', kana: 'くまもとけん', latin: 'Kumamoto', lat: 32.79, lng: 130.742 },
  { code: 44, name: '大分県', kana: 'おおいたけん', latin: 'Oita', lat: 33.238, lng: 131.613 },
  { code: 45, name: '宮崎県', kana: 'みやざきけん', latin: 'Miyazaki', lat: 31.911, lng: 131.424 },
  { code: 46, name: '鹿児島県', kana: 'かごしまけん', latin: 'Kagoshima', lat: 31.56, lng: 130.558 },
  { code: 47, name: '沖縄県', kana: 'おきなわけん', latin: 'Okinawa', lat: 26.212, lng: 127.681 },
];
