import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@cafe-finder/domain/hours/japan-time';
import { useSearch } from '@/stores/search';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let foreground: { remove(): void } | undefined;

const thisMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function tick() {
  clearTimeout(timer);
  timer = setTimeout(tick, thisMinute() + MINUTE_MS - Date.now());
  listeners.forEach((notify) => notify());
}

/** One timer serves every listener. A phone stops it in the background, so coming back ticks at once. */
function subscribe(notify: () => void) {
  if (listeners.size === 0) {
    tick();
    foreground = AppState.addEventListener('change', tick);
  }
  listeners.add(notify);
  return () => {
    listeners.delete(notify);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    foreground?.remove();
  };
}

/** The chosen time, else the present minute. Its caller redraws each minute, so call it in leaves. */
export function useVisitTime(): number {
  const chosenMs = useSearch((search) => search.atMs);
  return useSyncExternalStore(subscribe, () => chosenMs ?? thisMinute());
}
