import { useEffect, useState, type ComponentType } from 'react';
import type { SurfaceProps } from './surface';

/** MapLibre is large, so it is fetched only when a map is first shown. */
export function MapSurface(props: SurfaceProps) {
  const { onUnavailable } = props;
  const [loaded, setLoaded] = useState<{ WebMap: ComponentType<SurfaceProps> }>();
  useEffect(() => {
    loadWebMap().then(setLoaded, () => onUnavailable('cannotDraw'));
  }, [onUnavailable]);
  return loaded ? <loaded.WebMap {...props} /> : null;
}

const loadWebMap = async () => import('./web/web-map');
