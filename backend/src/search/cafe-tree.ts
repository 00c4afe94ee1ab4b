import quickselect from 'quickselect';
import { RADIANS_PER_DEGREE, type Point } from '@cafe-finder/domain/geo';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { addCombinations, noCombinations, traitsOf, type Traits } from './traits';

const LEAF_SIZE = 16;

/** A point on the unit sphere. Straight lines between such points sort as haversine distances do. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function toVector({ lat, lng }: Point): Vector {
  const ring = Math.cos(lat * RADIANS_PER_DEGREE);
  const angle = lng * RADIANS_PER_DEGREE;
  return { x: ring * Math.cos(angle), y: ring * Math.sin(angle), z: Math.sin(lat * RADIANS_PER_DEGREE) };
}

/** A listed cafe with what searches need of it. */
export interface Listing extends Traits, Vector, Point {
  cafe: Cafe;
}

export function toListing(cafe: Cafe): Listing {
  const { x, y, z } = toVector(cafe);
  const { yes, unknown, hours } = traitsOf(cafe);
  return { yes, unknown, hours, x, y, z, lat: cafe.lat, lng: cafe.lng, cafe };
}

/** A k-d tree whose branches know their bounds and every trait that occurs below them. */
export class Branch implements Traits {
  yes = 0;
  unknown = 0;
  hours = 0;
  minX = Infinity;
  minY = Infinity;
  minZ = Infinity;
  maxX = -Infinity;
  maxY = -Infinity;
  maxZ = -Infinity;
  west = Infinity;
  south = Infinity;
  east = -Infinity;
  north = -Infinity;
  /** Which sets of filters some one cafe below meets. `yes` alone cannot tell, as it mixes cafes. */
  readonly combinations = noCombinations();
  children: [Branch, Branch] | null = null;

  /** Covers `listings` from `start` to before `end`, which it reorders. */
  constructor(
    readonly listings: Listing[],
    readonly start = 0,
    readonly end = listings.length,
  ) {
    for (let at = start; at < end; at++) this.include(listings[at]!);
    if (end - start <= LEAF_SIZE) {
      for (let at = start; at < end; at++) addCombinations(this.combinations, listings[at]!.yes);
      return;
    }
    const middle = (start + end) >> 1;
    quickselect(
      listings,
      middle,
      start,
      end - 1,
      this.east - this.west > this.north - this.south ? byLng : byLat,
    );
    this.children = [new Branch(listings, start, middle), new Branch(listings, middle, end)];
    for (const { combinations } of this.children) {
      for (let word = 0; word < combinations.length; word++) this.combinations[word]! |= combinations[word]!;
    }
  }

  /** Widens the bounds and traits on the way to the listing at `position`, after it has changed. */
  widenFor(position: number): void {
    this.include(this.listings[position]!);
    addCombinations(this.combinations, this.listings[position]!.yes);
    this.children?.find((child) => position < child.end)?.widenFor(position);
  }

  /** No listing below is nearer to `from` than the root of this. */
  squaredGap(from: Vector): number {
    const x = Math.max(0, this.minX - from.x, from.x - this.maxX);
    const y = Math.max(0, this.minY - from.y, from.y - this.maxY);
    const z = Math.max(0, this.minZ - from.z, from.z - this.maxZ);
    return x * x + y * y + z * z;
  }

  /** No listing below is farther from `from` than the root of this. */
  squaredReach(from: Vector): number {
    const x = Math.max(from.x - this.minX, this.maxX - from.x);
    const y = Math.max(from.y - this.minY, this.maxY - from.y);
    const z = Math.max(from.z - this.minZ, this.maxZ - from.z);
    return x * x + y * y + z * z;
  }

  private include({ x, y, z, lat, lng, yes, unknown, hours }: Listing): void {
    this.yes |= yes;
    this.unknown |= unknown;
    this.hours |= hours;
    if (x < this.minX) this.minX = x;
    if (x > this.maxX) this.maxX = x;
    if (y < this.minY) this.minY = y;
    if (y > this.maxY) this.maxY = y;
    if (z < this.minZ) this.minZ = z;
    if (z > this.maxZ) this.maxZ = z;
    if (lng < this.west) this.west = lng;
    if (lng > this.east) this.east = lng;
    if (lat < this.south) this.south = lat;
    if (lat > this.north) this.north = lat;
  }
}

const byLng = (a: Listing, b: Listing) => a.lng - b.lng;
const byLat = (a: Listing, b: Listing) => a.lat - b.lat;
