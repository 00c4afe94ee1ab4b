import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Written by hand, in the layouts of the public files. The points are approximate. */
const FILES = {
  'towns.csv': `都道府県名,市区町村名,大字町丁目名,大字町丁目名カナ,小字・通称名,緯度（代表点）,経度（代表点）
東京都,渋谷区,神宮前一丁目,ジングウマエ 1,,35.671,139.705
東京都,渋谷区,神宮前五丁目,ジングウマエ 5,,35.665,139.708
東京都,渋谷区,千駄ケ谷一丁目,,,35.679,139.711
東京都,渋谷区,猿楽町,,,35.651,139.701
東京都,渋谷区,鶯谷町,,,,
北海道,札幌市北区,北十条西一丁目,,,43.073,141.353
東京都,西多摩郡瑞穂町,大字箱根ケ崎,,,35.77,139.35
`,
  'stations.csv': `original_name,name_kana,lat,lng,prefecture,address,closed
渋谷,しぶや,35.658,139.701,13,東京都渋谷区,0
京都,きょうと,34.985,135.758,26,京都市下京区,0
万世橋,まんせいばし,35.697,139.77,13,千代田区,1
`,
};

export function writeAreaFiles(dataDir: string, files: Record<string, string> = FILES): string {
  mkdirSync(join(dataDir, 'areas'), { recursive: true });
  for (const [name, text] of Object.entries(files)) writeFileSync(join(dataDir, 'areas', name), text);
  return dataDir;
}
