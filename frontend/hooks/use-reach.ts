import { useState } from 'react';
import { isUnreachable } from '@/services/api';
import { useOnline } from './use-online';

/** Sorts a query's failure: with no answer the screen is offline, and only a refusal is an error. */
export function useReach({ error, isFetching }: { error: Error | null; isFetching: boolean }) {
  const online = useOnline();
  const unreachable = isUnreachable(error);
  // A new try clears the error, but the screen stays offline until that try is answered.
  const [lost, setLost] = useState(unreachable);
  if (!isFetching && lost !== unreachable) setLost(unreachable);
  return { offline: lost || !online, refusal: unreachable ? null : error };
}
