import { QueryClient } from '@tanstack/react-query';

/** Calls are tried even when the phone seems offline, and fail at once: screens show a cache or a retry button. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 60_000 },
    mutations: { networkMode: 'always' },
  },
});
