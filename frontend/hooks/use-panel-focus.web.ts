import { useEffect, useRef } from 'react';

/** Moves the keyboard into a panel, and on Escape closes it and goes back to what opened it. */
export function usePanelFocus(shown: string | null, close: () => void) {
  const ref = useRef<HTMLElement>(null);
  useEffect(() => {
    const panel = ref.current;
    if (!panel) return;
    const opener = document.activeElement;
    const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && close();
    panel.focus({ preventScroll: true });
    panel.addEventListener('keydown', onKey);
    return () => {
      panel.removeEventListener('keydown', onKey);
      if (document.activeElement === document.body && opener instanceof HTMLElement)
        opener.focus({ preventScroll: true });
    };
  }, [shown, close]);
  return ref;
}
