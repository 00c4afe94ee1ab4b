import { tidy } from './names';

const KANJI_DIGITS = '一二三四五六七八九';

/** With its prefecture and city, and without the building that some registers repeat. */
export function cleanAddress(raw: string, prefecture: string, city: string): string {
  const address = tidy(raw)
    .replace(/(?<=\d)[ー−―‐](?=\d)/g, '-')
    .replace(/ (.{2,}) \1$/, ' $1');
  if (address === '' || address.startsWith(prefecture)) return address;
  const town = city.replace(/^.+郡/, '').replace(/(?<=市).+区$/, '');
  return address.includes(town) ? prefecture + address : prefecture + city + address;
}

/** A floor such as 2F or B1F, when the text names just one. */
export function floorIn(text: string): string | undefined {
  const floors = new Set<string>();
  for (const [, below, number] of text.matchAll(
    /(?<![\d-])(地下|B)?([1-9]\d?|[一二三四五六七八九])(?:階|F(?![a-z]))/gi,
  )) {
    floors.add(`${below ? 'B' : ''}${KANJI_DIGITS.indexOf(number!) + 1 || number}F`);
  }
  return floors.size === 1 ? [...floors][0] : undefined;
}

export const hasHouseNumber = (address: string): boolean =>
  /\d|[一二三四五六七八九十〇]番/.test(address.replace(/\d+(?:丁目|条)/g, ''));

const ROOM_NUMBER =
  /(?:\d-\d+-|\d.*[^\d\s地番字町の目-](?:\d-| |-)?|\d )[A-Z]?(?:[1-9]|1\d)[01]\d号?$|\d号?室/;
const BLOCK_OF_FLATS = /マンション|ハイツ|コーポ|アパート|メゾン|レジデンス|団地|ハイム|住宅|荘/;

/** Whether an address is a room in a block of flats, and not a shop on its ground floor. */
export const isFlat = (address: string): boolean =>
  ROOM_NUMBER.test(address) ||
  (BLOCK_OF_FLATS.test(address.replace(/^\D+/, '')) && floorIn(address) !== '1F');
