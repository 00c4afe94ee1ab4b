import { distanceM } from '@cafe-finder/domain/geo';
import { isOpenFor } from '@cafe-finder/domain/hours/open-status';
import { latAt, lngAt } from '@cafe-finder/domain/mercator';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import type { MapMarker, MapQuery, MarkerList } from '@cafe-finder/domain/schemas/map';
import type { Context } from '../context';
import { criteriaOf } from '../search/sieve';
import { cluster, type Group } from './clusters';
import { findInBox } from './find-in-box';
import { projectedTree } from './projected-tree';

/** Cafes that span no more than this are in one building. */
const ONE_SPOT_M = 12;

/** Six decimals are a tenth of a metre. */
const brief = (degrees: number, round = Math.round) => round(degrees * 1e6) / 1e6;

function cafeMarker(cafe: Cafe, atMs: number): MapMarker {
  const { id, name, lat, lng } = cafe;
  return { type: 'cafe', id, name, lat, lng, open: isOpenFor(cafe, atMs) };
}

function clusterMarker({ count, x, y, left, top, right, bottom }: Group): MapMarker {
  const low = { lat: brief(latAt(bottom) - 1e-9, Math.floor), lng: brief(lngAt(left) - 1e-9, Math.floor) };
  const high = { lat: brief(latAt(top) + 1e-9, Math.ceil), lng: brief(lngAt(right) + 1e-9, Math.ceil) };
  return {
    type: 'cluster',
    count,
    lat: brief(latAt(y)),
    lng: brief(lngAt(x)),
    bbox: [low.lng, low.lat, high.lng, high.lat],
    oneSpot: distanceM(low, high) <= ONE_SPOT_M,
  };
}

export function markersInBox(
  { catalogue, now }: Pick<Context, 'catalogue' | 'now'>,
  query: MapQuery,
): MarkerList {
  const projected = projectedTree(catalogue);
  const criteria = criteriaOf(query, now());
  const matches = findInBox(projected, query.bbox, criteria);
  const markers = cluster(projected, matches, query).map((group) =>
    group.count > 1
      ? clusterMarker(group)
      : cafeMarker(projected.tree.listings[group.first]!.cafe, criteria.atMs!),
  );
  return { total: matches.length, markers };
}
