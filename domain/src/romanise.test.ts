import { expect, test } from 'vitest';
import { foldText } from './japanese-text';
import { romanise, soundKey } from './romanise';

test.each([
  ['とうきょう', 'Tokyo'],
  ['ｼﾌﾞﾔ', 'Shibuya'],
  ['おおさか', 'Osaka'],
  ['さっぽろ', 'Sapporo'],
  ['はっちょうぼり', 'Hatchobori'],
  ['じんぐうまえ', 'Jingumae'],
  ['いのうえ', 'Inoue'],
  ['かつうら', 'Katsuura'],
  ['にいがた', 'Niigata'],
  ['カフェ・ティー', 'Kafe Ti'],
  ['', ''],
])('%s is written %s', (kana, latin) => {
  expect(romanise(kana)).toBe(latin);
});

test.each([
  ['きょうと', 'kyoto', 'kyouto', 'Kyōto'],
  ['しんばし', 'shimbashi', 'sinbasi', 'SHINNBASHI'],
  ['ふちゅう', 'fuchu', 'hutyuu'],
  ['しんおおさか', 'Shin-Osaka', "shin'ohsaka"],
  ['はっちょうぼり', 'hatchobori', 'hacchoubori'],
  ['きちじょうじ', 'kichijoji', 'kitizyouzi', 'kichijyouji'],
])('%s sounds the same however it is spelled', (...spellings) => {
  expect(new Set(spellings.map((text) => soundKey(foldText(text)))).size).toBe(1);
});
