import * as z from 'zod';
import { distanceM, type Point } from '@cafe-finder/domain/geo';
import { cafeIdSchema, latitude, longitude, type Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { NearbyQuery } from '@cafe-finder/domain/schemas/nearby';
import type { Context } from '../context';
import { badInput } from '../errors';
import { RawJson } from '../routes/route';
import { findNearest, type Rank } from '../search/find-nearest';
import { treeForName } from '../search/name-match';
import { criteriaOf, Sieve } from '../search/sieve';

/** A cursor keeps the first page's centre, so that a phone that drifts sees each cafe once. */
const cursorSchema = z.tuple([latitude, longitude, z.number().min(0), cafeIdSchema]);

const writeCursor = ({ lat, lng }: Point, { chord2, id }: Rank) =>
  Buffer.from(JSON.stringify([lat, lng, chord2, id])).toString('base64url');

function readCursor(cursor: string): { centre: Point; after: Rank } {
  try {
    const [lat, lng, chord2, id] = cursorSchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
    return { centre: { lat, lng }, after: { chord2, id } };
  } catch {
    throw badInput('cursor', 'Expected the nextCursor of an earlier reply');
  }
}

/** Each cafe's JSON, left open for its distance. Writing rows afresh would cost more than finding them. */
const rowStarts = new WeakMap<Cafe, Buffer>();

function rowStart(cafe: Cafe): Buffer {
  let bytes = rowStarts.get(cafe);
  if (!bytes) rowStarts.set(cafe, (bytes = Buffer.from(`${JSON.stringify(cafe).slice(0, -1)},"distanceM":`)));
  return bytes;
}

const ROW_END_BYTES = 16;

function writePage(cafes: Cafe[], centre: Point, nextCursor: string | null): RawJson {
  const head = '{"cafes":[';
  const tail = `],"nextCursor":${JSON.stringify(nextCursor)}}`;
  const starts = cafes.map(rowStart);
  const room = starts.reduce((sum, start) => sum + start.length + ROW_END_BYTES, head.length + tail.length);
  const bytes = Buffer.allocUnsafe(room);
  let end = 0;
  const writeAscii = (text: string) => {
    for (let at = 0; at < text.length; at++) bytes[end++] = text.charCodeAt(at);
  };
  writeAscii(head);
  starts.forEach((start, row) => {
    if (row > 0) writeAscii(',');
    bytes.set(start, end);
    end += start.length;
    writeAscii(`${Math.round(distanceM(centre, cafes[row]!) * 100) / 100}}`);
  });
  writeAscii(tail);
  return new RawJson(bytes.subarray(0, end));
}

export function nearbyPage(
  { catalogue, now }: Pick<Context, 'catalogue' | 'now'>,
  query: NearbyQuery,
): RawJson {
  const { centre, after } = query.cursor ? readCursor(query.cursor) : { centre: query, after: undefined };
  const sieve = new Sieve(criteriaOf(query, now()));
  const hits = findNearest(treeForName(catalogue, query.q), centre, sieve, { limit: query.limit + 1, after });
  const page = hits.slice(0, query.limit);
  const nextCursor = hits.length > page.length ? writeCursor(centre, page.at(-1)!) : null;
  return writePage(
    page.map((hit) => hit.cafe),
    centre,
    nextCursor,
  );
}
