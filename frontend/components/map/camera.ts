import type { Box, Point } from '@cafe-finder/domain/geo';
import { clamp, latAt, lngAt, worldSize, worldX, worldY, zoomOfSize } from '@cafe-finder/domain/mercator';

export type Camera = Point & { zoom: number };

export interface Size {
  width: number;
  height: number;
}

export const ZOOM = { least: 4, area: 13.5, walk: 15.5, street: 17, most: 19.5 };
export const ALL_JAPAN: Camera = { lat: 36, lng: 136, zoom: 4.4 };

/** Room for a marker between a fitted box and the map's edge, in dp. */
export const MARGIN = 48;
const REAL_PAN_SHARE = 0.12;
const REAL_ZOOM = 0.3;

export const cameraAt = ({ lat, lng }: Point, zoom: number): Camera => ({
  lat,
  lng,
  zoom: clamp(zoom, ZOOM.least, ZOOM.most),
});

/** Where a point is drawn, in dp from the middle of the map. */
export function offsetOf(point: Point, camera: Camera): { x: number; y: number } {
  const scale = worldSize(camera.zoom);
  return {
    x: (worldX(point.lng) - worldX(camera.lng)) * scale,
    y: (worldY(point.lat) - worldY(camera.lat)) * scale,
  };
}

function pointAt(camera: Camera, x: number, y: number): Point {
  const scale = worldSize(camera.zoom);
  return {
    lat: latAt(worldY(camera.lat) + y / scale),
    lng: clamp(lngAt(worldX(camera.lng) + x / scale), -180, 180),
  };
}

export function boxOf(camera: Camera, { width, height }: Size): Box {
  const low = pointAt(camera, -width / 2, height / 2);
  const high = pointAt(camera, width / 2, -height / 2);
  return [low.lng, low.lat, high.lng, high.lat];
}

export function boxAround(points: Point[]): Box {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}

/** The camera that shows all of a box, which may be a line or a point. */
export function cameraFitting(
  [west, south, east, north]: Box,
  size: Size,
  margin = 0,
  closest = ZOOM.most,
): Camera {
  const scale = Math.min(
    Math.max(1, size.width - 2 * margin) / (worldX(east) - worldX(west)),
    Math.max(1, size.height - 2 * margin) / (worldY(south) - worldY(north)),
  );
  const middle = { lat: latAt((worldY(south) + worldY(north)) / 2), lng: (west + east) / 2 };
  return cameraAt(middle, Math.min(closest, zoomOfSize(scale)));
}

/** Apple Maps does not say whether a finger moved the view, so the two views are compared. */
export function hasMoved(from: Camera, to: Camera, { width, height }: Size): boolean {
  const { x, y } = offsetOf(to, from);
  return Math.abs(to.zoom - from.zoom) > REAL_ZOOM || Math.hypot(x / width, y / height) > REAL_PAN_SHARE;
}

/** A camera that shows the point above the lowest `covered` dp, or null when this one does. */
export function cameraRevealing(point: Point, camera: Camera, size: Size, covered: number): Camera | null {
  const { x, y } = offsetOf(point, camera);
  const clear =
    Math.abs(x) < size.width / 2 - MARGIN / 2 &&
    y > MARGIN - size.height / 2 &&
    y < size.height / 2 - covered - MARGIN / 2;
  return clear ? null : cameraAt(pointAt(cameraAt(point, camera.zoom), 0, covered / 2), camera.zoom);
}
