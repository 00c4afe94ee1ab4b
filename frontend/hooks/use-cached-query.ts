import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { keepReply, lastReply } from '@/services/last-replies';
import { useReach } from './use-reach';

interface CachedQuery<T> {
  /** One reply is kept on the device for each name. */
  name: string;
  key: unknown;
  fetch: (signal: AbortSignal) => Promise<T>;
  enabled?: boolean;
}

/**
 * A query that shows its previous data while loading, and its last reply when offline.
 * `error` is set for a refusal, and when offline with nothing kept.
 */
export function useCachedQuery<T>({ name, key, fetch, enabled = true }: CachedQuery<T>) {
  const query = useQuery<T>({
    queryKey: [name, key],
    queryFn: ({ signal }) => fetch(signal),
    placeholderData: keepPreviousData,
    enabled,
  });
  const { offline, refusal } = useReach(query);
  const reply = query.isPlaceholderData ? undefined : query.data;
  useEffect(() => {
    if (reply !== undefined) keepReply(name, reply);
  }, [name, reply]);

  const data = query.data ?? (offline ? lastReply<T>(name) : undefined);
  return {
    data,
    loading: query.isFetching,
    offline,
    error: data === undefined ? query.error : refusal,
    refetch: () => void query.refetch(),
  };
}
