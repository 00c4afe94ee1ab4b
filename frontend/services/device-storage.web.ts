/** A browser may refuse storage, or run out of it. The app then works on without its caches and choices. */
function attempt<T>(work: () => T): T | null {
  try {
    return work();
  } catch {
    return null;
  }
}

export const deviceStorage = {
  getItem: (key: string): string | null => attempt(() => localStorage.getItem(key)),
  setItem: (key: string, value: string): void => void attempt(() => localStorage.setItem(key, value)),
  removeItem: (key: string): void => void attempt(() => localStorage.removeItem(key)),
};
