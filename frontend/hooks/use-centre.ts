import { useEffect } from 'react';
import type { Point } from '@cafe-finder/domain/geo';
import { followDevice, locate } from '@/services/locate';
import { useLocation } from '@/stores/location';
import { useSearch } from '@/stores/search';
import { isInJapan } from '@/utils/in-japan';

function useCentrePoint(): Point | null {
  const place = useSearch((search) => search.place);
  const anchor = useLocation((location) => location.anchor);
  if (place) return { lat: place.lat, lng: place.lng };
  return anchor && isInJapan(anchor) ? anchor : null;
}

/** `centre` is what searches measure from: the chosen place, else a steady fix of the device, if in Japan. */
export function useCentre() {
  useEffect(() => followDevice(), []);
  const centre = useCentrePoint();
  const { position, heading, locating } = useLocation();
  return { centre, position, heading, locating, locate };
}
