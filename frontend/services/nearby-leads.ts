import type { FilterId } from '@cafe-finder/domain/filters';
import { CLOSE_M, FAR_M } from '@/constants/search';
import { fetchNearby, PAGE_SIZE, type NearbyParams } from './nearby';

/** The ways on from a strict search that is thin, far or empty. */
export interface Leads {
  /** The nearest match, when it is far away. */
  farM?: number;
  /** The chip whose removal brings a cafe nearest. */
  drop?: { filter: FilterId; distanceM: number };
  /** Unconfirmed cafes: how many are close by, up to a page, and where the first is. */
  unconfirmed?: { close: number; nearestM: number };
}

/** A lead is worth following when it at least halves the way. */
const WORTHWHILE = 0.5;

async function nearestM(params: NearbyParams, signal: AbortSignal): Promise<number> {
  return (await fetchNearby({ ...params, limit: 1 }, signal)).cafes[0]?.distanceM ?? Infinity;
}

async function bestDrop(params: NearbyParams, filters: FilterId[], signal: AbortSignal) {
  const drops = await Promise.all(
    filters.map(async (filter) => {
      const rest = filters.filter((other) => other !== filter).join(',');
      const stayMin = filter === 'openNow' ? undefined : params.stayMin;
      return { filter, distanceM: await nearestM({ ...params, filters: rest, stayMin }, signal) };
    }),
  );
  return drops.filter(({ distanceM }) => distanceM < Infinity).sort((a, b) => a.distanceM - b.distanceM)[0];
}

export async function fetchLeads(
  params: NearbyParams,
  filters: FilterId[],
  signal: AbortSignal,
): Promise<Leads> {
  const [matchM, { cafes }] = await Promise.all([
    nearestM(params, signal),
    fetchNearby({ ...params, match: 'unconfirmed', limit: PAGE_SIZE }, signal),
  ]);
  const far = matchM > FAR_M;
  const drop = far ? await bestDrop(params, filters, signal) : undefined;
  const close = cafes.filter(({ distanceM }) => distanceM <= CLOSE_M).length;
  const first = cafes[0];
  return {
    farM: far && matchM < Infinity ? matchM : undefined,
    drop: drop && drop.distanceM < matchM * WORTHWHILE ? drop : undefined,
    unconfirmed:
      first && (close > 0 || first.distanceM < matchM * WORTHWHILE)
        ? { close, nearestM: first.distanceM }
        : undefined,
  };
}
