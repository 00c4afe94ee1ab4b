import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Moves the screen reader to a panel whenever it shows something new. `shown` is null while it is closed. */
export function usePanelFocus(shown: string | null, _close: () => void) {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (ref.current) AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
  }, [shown]);
  return ref;
}
