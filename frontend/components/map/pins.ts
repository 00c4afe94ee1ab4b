import type { TFunction } from 'i18next';
import type { MapMarker } from '@cafe-finder/domain/schemas/map';
import { offsetOf, type Camera } from './camera';
import { NAME_BOX } from './pin-shape';
import type { Pin } from './surface';

const NAMES_FROM_ZOOM = 13;
const PIN_RADIUS = 15;
const CHARACTER_DP = 9;

/** Short enough to fit on a cluster. */
const countText = (count: number) =>
  count < 1000 ? String(count) : `${Math.round(count / 100) / 10}k`.replace(/(\d\d)\.\d/, '$1');

export function toPin(marker: MapMarker, t: TFunction<'map'>): Pin {
  const { lat, lng } = marker;
  if (marker.type === 'cafe') {
    const look = marker.open === null ? 'unknown' : marker.open ? 'open' : 'closed';
    return {
      key: marker.id,
      lat,
      lng,
      look,
      name: marker.name,
      label: t(`pin.${look}`, { name: marker.name }),
    };
  }
  const look = marker.oneSpot ? 'spot' : 'cluster';
  return {
    key: `${lat},${lng}`,
    lat,
    lng,
    look,
    text: countText(marker.count),
    label: t(look, { total: marker.count }),
  };
}

/** Drops each name that would lie on a pin or on an earlier name. The chosen pin keeps its own. */
export function keepNamesWithRoom(pins: Pin[], camera: Camera): Pin[] {
  const taken = pins.map((pin) => ({ ...offsetOf(pin, camera), across: PIN_RADIUS, down: PIN_RADIUS }));
  return pins.map((pin, own) => {
    if (!pin.name) return pin;
    const { x, y } = taken[own]!;
    const across = Math.min(NAME_BOX.width, (pin.name.length + 1) * CHARACTER_DP) / 2;
    const name = { x, y: y + NAME_BOX.drop, across, down: NAME_BOX.height / 2 };
    const clashes = taken.some(
      (other, index) =>
        index !== own &&
        Math.abs(other.x - name.x) < other.across + name.across &&
        Math.abs(other.y - name.y) < other.down + name.down,
    );
    if (!pin.chosen && (clashes || camera.zoom < NAMES_FROM_ZOOM)) return { ...pin, name: undefined };
    taken.push(name);
    return pin;
  });
}
