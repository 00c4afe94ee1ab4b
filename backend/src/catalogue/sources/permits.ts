import type { Readable } from 'node:stream';
import { parse } from 'csv-parse';
import { foldText } from '@cafe-finder/domain/japanese-text';
import { PREFECTURES } from '@cafe-finder/domain/prefectures';
import { cleanAddress, floorIn, hasHouseNumber, isFlat } from '../clean/addresses';
import { findChain } from '../clean/chains';
import { cleanName, tidy } from '../clean/names';
import { namesACafe, ruledOutByName } from '../clean/not-cafes';
import type { LeftOutReason, ReaderTools, Reading, SourceRecord } from '../source-record';

const COLUMNS = [
  'prefecture',
  'city',
  'name',
  'name_kana',
  'business_type',
  'address',
  'lat',
  'lng',
  'geocoding_level',
  'sources',
  'licenses',
] as const;
type Row = Record<(typeof COLUMNS)[number], string>;

/** All the permits of one name at one address. */
interface Business {
  row: Row;
  name: string;
  address: string;
  prefectureCode: number;
  trades: string[];
}

const ROASTS = /コーヒー製造/;
const SERVES = /飲食店|喫茶店|^$/;
/** Not the old 喫茶店営業, which most cup vending machines hold. */
const LICENSED_AS_CAFE = /飲食店営業\W(?:喫茶店|カフェ)/;
const SELLS = /菓子|その他の食料・飲料販売|アイスクリーム/;
const TRADES: [LeftOutReason, RegExp][] = [
  ['vending machine or shop counter', /自動販売機|自販機|コンビニエンス/],
  ['van, stall or event', /自動車|露店|臨時|仮設|移動|行商|屋台/],
  ['staff canteen', /給食/],
];
const NO_FIXED_PLACE = /一円|管内|全域|[県市都府]内$|^$/;
/** Levels below this are the centre of a neighbourhood or a town. */
const BLOCK_LEVEL = 8;

const PREFECTURE_CODES = new Map(PREFECTURES.map(({ name, code }) => [name, code]));

export const isPermitsHeader = (line: string): boolean => /business_type/.test(line);

const isRough = ({ geocoding_level: level }: Row) => level !== '' && Number(level) < BLOCK_LEVEL;

function whyLeftOut({ row, name, address, trades }: Business, isChain: boolean): LeftOutReason | undefined {
  const byName = ruledOutByName(name);
  if (byName) return byName;
  if (NO_FIXED_PLACE.test(address) || address === row.prefecture + row.city) return 'van, stall or event';
  const fixed = trades.filter((trade) => !TRADES.some(([, pattern]) => pattern.test(trade)));
  if (fixed.length === 0) return TRADES.find(([, pattern]) => pattern.test(trades[0]!))![0];
  if (isChain) return undefined;
  if (!hasHouseNumber(address) && !address.includes(' ')) return 'no street address';
  if (fixed.some((trade) => SERVES.test(trade))) return undefined;
  if (isFlat(address)) return 'home business';
  return fixed.some((trade) => ROASTS.test(trade) || SELLS.test(trade))
    ? undefined
    : 'factory, office or mail order';
}

function toRecord(key: string, business: Business, isChain: boolean): SourceRecord {
  const { row, name, address, prefectureCode, trades } = business;
  // A chain's branch registers as a coffee maker in order to grind beans, and does not roast them.
  const roasts = !isChain && trades.some((trade) => ROASTS.test(trade));
  return {
    key,
    sourceId: 'permits',
    cafe: {
      name,
      nameKana: cleanName(row.name_kana),
      prefectureCode,
      municipality: row.city || undefined,
      address,
      floor: floorIn(address),
      lat: Number(row.lat),
      lng: Number(row.lng),
      positionRough: isRough(row) || !hasHouseNumber(address) || undefined,
      mayHaveNoSeats: (roasts && !trades.some((trade) => SERVES.test(trade))) || undefined,
      ...(roasts && {
        ownRoast: true,
        origins: { ownRoast: { by: 'stated', sourceId: 'permits', date: null } },
      }),
    },
  };
}

/** A row lists its publishers and, apart, their distinct licences; so the shortest list says most. */
function notePublishers(publishers: Map<string, string[]>, row: Row): void {
  const names = row.sources.split('; ').filter(Boolean);
  const licences = row.licenses.split('; ');
  names.forEach((name, index) => {
    const own = licences.length === names.length ? [licences[index]!] : licences;
    if (own.length < (publishers.get(name)?.length ?? Infinity)) publishers.set(name, own);
  });
}

/** Reads the Japan Food Facilities CSV, of any size: only rows that may be cafes are held. */
export async function readPermits(
  input: Readable,
  { prefectureAt, leaveOut }: ReaderTools,
): Promise<Reading> {
  const businesses = new Map<string, Business>();
  const publishers = new Map<string, string[]>();
  let positions: number[] | undefined;

  for await (const cells of input.compose<Readable>(
    parse({ bom: true, skip_empty_lines: true }),
  ) as AsyncIterable<string[]>) {
    if (!positions) {
      positions = COLUMNS.map((column) => cells.indexOf(column));
      if (positions.includes(-1))
        throw new SyntaxError(`the column ${COLUMNS[positions.indexOf(-1)]} is missing`);
      continue;
    }
    const row = {} as Row;
    positions.forEach((position, index) => (row[COLUMNS[index]!] = cells[position]!));
    const prefectureCode = PREFECTURE_CODES.get(row.prefecture);
    const written = row.name.normalize('NFKC');
    if (
      !namesACafe(written) &&
      !LICENSED_AS_CAFE.test(row.business_type) &&
      !findChain(written, prefectureCode ?? 0)
    ) {
      leaveOut('not a cafe');
      continue;
    }
    const name = cleanName(row.name);
    if (name === '') leaveOut('no name');
    else if (!Number(row.lat) || !Number(row.lng)) leaveOut('no position');
    else if (!prefectureCode) leaveOut('outside Japan');
    else {
      const address = cleanAddress(row.address, row.prefecture, row.city);
      const key = `permits:${foldText(name)}:${address.replace(/\s/g, '')}`;
      const business = businesses.get(key) ?? { row, name, address, prefectureCode, trades: [] };
      if (isRough(business.row) && !isRough(row)) business.row = row;
      business.trades.push(tidy(row.business_type));
      businesses.set(key, business);
      notePublishers(publishers, row);
    }
  }

  const records: SourceRecord[] = [];
  for (const [key, business] of businesses) {
    const isChain = findChain(business.name, business.prefectureCode) !== undefined;
    const record = toRecord(key, business, isChain);
    const reason = whyLeftOut(business, isChain) ?? (prefectureAt(record.cafe) ? undefined : 'outside Japan');
    if (reason) leaveOut(reason);
    else records.push(record);
  }
  return {
    records,
    credit: {
      id: 'permits',
      credit: 'Japan Food Facilities（厚生労働省・各自治体の食品営業許可データを加工して作成）',
      licence: 'PDL 1.0, CC BY',
      url: 'https://github.com/gl20percentclub/japan-facilities-address',
      publishers: [...publishers].map(([name, licences]) => ({ name, licence: licences.join('; ') })),
    },
  };
}
