import type { Search } from '@/stores/search';
import { readSearchParams } from '@/utils/search-params';

export const openingSearch = (): Partial<Search> =>
  readSearchParams(Object.fromEntries(new URLSearchParams(window.location.search)));
