import type { Search } from '@/stores/search';

/** A phone always opens on the cafes around it. */
export const openingSearch = (): Partial<Search> => ({});
