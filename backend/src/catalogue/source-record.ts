import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { Credit } from '@cafe-finder/domain/schemas/credits';

/** One source's cleaned statement about one business. */
export interface SourceRecord {
  /** Names the same business in the next edition of the source. */
  key: string;
  sourceId: 'osm' | 'permits' | 'own';
  cafe: Pick<Cafe, 'name' | 'lat' | 'lng' | 'prefectureCode'> & Partial<Cafe>;
  /** Further spellings, which help to recognise the cafe and are never shown. */
  aliases?: string[];
}

export interface Reading {
  records: SourceRecord[];
  /** Keys of businesses that the source marks as closed and no longer names. */
  closedKeys?: string[];
  credit?: Credit;
}

export type LeftOutReason =
  | 'not a cafe'
  | 'no name'
  | 'no position'
  | 'no street address'
  | 'outside Japan'
  | 'staff canteen'
  | 'vending machine or shop counter'
  | 'van, stall or event'
  | 'net cafe or nightlife'
  | 'factory, office or mail order'
  | 'home business';

export interface ReaderTools {
  /** The prefecture of a point, or undefined outside Japan. */
  prefectureAt(point: { lat: number; lng: number }): number | undefined;
  leaveOut(reason: LeftOutReason): void;
}
