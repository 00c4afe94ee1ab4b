import { Marker, type Map as LibreMap } from 'maplibre-gl';
import { useEffect, useState, type CSSProperties } from 'react';
import { createPortal } from 'react-dom';
import { NAME_BOX, nameDrop, PinName, PinShape } from '../pin-shape';
import { stackOrder, type Pin, type SurfaceProps } from '../surface';

const BARE_BUTTON: CSSProperties = {
  display: 'block',
  padding: 0,
  border: 0,
  borderRadius: '50%',
  background: 'none',
  cursor: 'pointer',
};

function createMarker(order: number): Marker {
  const element = document.createElement('div');
  element.role = 'presentation';
  element.style.cssText = `position:absolute;top:0;left:0;pointer-events:none;z-index:${order}`;
  return new Marker({ element });
}

const restack = (marker: Marker, order: number) =>
  marker.getElement().style.setProperty('z-index', String(order));

export function WebPin({ map, pin, onHover }: { map: LibreMap; pin: Pin } & Pick<SurfaceProps, 'onHover'>) {
  const { lat, lng, label, name, onPress } = pin;
  const order = stackOrder(pin);
  const [marker] = useState(() => createMarker(order));
  useEffect(() => {
    marker.setLngLat({ lat, lng }).addTo(map).getElement().removeAttribute('aria-label');
    return () => void marker.remove();
  }, [marker, map, lat, lng]);
  useEffect(() => restack(marker, order), [marker, order]);

  return createPortal(
    <>
      {onPress ? (
        <button
          type="button"
          aria-label={label}
          aria-current={pin.chosen}
          onClick={onPress}
          onMouseEnter={() => onHover?.(pin)}
          onMouseLeave={() => onHover?.(null)}
          style={{ ...BARE_BUTTON, pointerEvents: 'auto' }}
        >
          <PinShape pin={pin} />
        </button>
      ) : (
        <div role="img" aria-label={label}>
          <PinShape pin={pin} />
        </div>
      )}
      {name && (
        <div
          aria-hidden
          style={{
            position: 'absolute',
            left: `calc(50% - ${NAME_BOX.width / 2}px)`,
            top: `calc(50% + ${nameDrop(pin) - NAME_BOX.height / 2}px)`,
          }}
        >
          <PinName name={name} />
        </div>
      )}
    </>,
    marker.getElement(),
  );
}
