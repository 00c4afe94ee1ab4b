import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and calls the newest `handler`, so that effects need not run again for it. */
export function useStableHandler<Args extends unknown[], Result>(handler: (...args: Args) => Result) {
  const newest = useRef(handler);
  useLayoutEffect(() => {
    newest.current = handler;
  });
  return useCallback((...args: Args) => newest.current(...args), []);
}
