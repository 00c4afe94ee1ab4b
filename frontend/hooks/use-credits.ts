import type { CreditList } from '@cafe-finder/domain/schemas/credits';
import { api } from '@/services/api';
import { useCachedQuery } from './use-cached-query';

/** Stored, so that cafes shown offline keep their credits. */
export const useCredits = () =>
  useCachedQuery({
    name: 'credits',
    key: [],
    fetch: async (signal) => (await api.get<CreditList>('/credits', { signal })).data.credits,
  });
