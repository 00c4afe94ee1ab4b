import i18next from 'i18next';
import { toast } from 'sonner-native';
import type { Point } from '@cafe-finder/domain/geo';
import { directionsUrl } from './directions-url';
import { openLink } from './open-link';

/** Hands the route to the device's maps app, which knows where the user is. */
export function openDirections(to: Point): void {
  openLink(directionsUrl(to)).catch(() => toast.error(i18next.t('cafe:noMapsApp')));
}
