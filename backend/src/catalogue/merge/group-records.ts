import KDBush from 'kdbush';
import type { SourceRecord } from '../source-record';
import { nameKeys } from './name-keys';
import { doubtOf, mustStayApart, REACH_M, type Candidate } from './same-cafe';

export interface Entry {
  record: SourceRecord;
  file?: string;
  /** The cafe that an earlier import, or the record itself, assigned it to. */
  cafeId?: string;
}

interface Group<Member> {
  cafeId?: string;
  members: Member[];
}

/** A degree of longitude at Japan's northern tip, so that a search in degrees never falls short. */
const METRES_PER_DEGREE = 77_000;

/** Bands of latitude so tall that two records of one cafe lie in the same band or in neighbouring ones. */
const bandOf = ({ record }: Candidate) =>
  Math.floor((record.cafe.lat * METRES_PER_DEGREE) / REACH_M.roughPosition);

/** Pairs of positions in `candidates` that may be one cafe, surest first. */
function likelyPairs(candidates: Candidate[], isSettled: (position: number) => boolean) {
  const index = new KDBush(candidates.length);
  const namesakes = new Map<string, number[]>();
  const namesOf = ({ keys }: Candidate) =>
    keys.chainId
      ? [`chain:${keys.chainId}`]
      : [...keys.cores, ...[...keys.sounds.latin, ...keys.sounds.kana].filter((sound) => sound.length >= 4)];
  candidates.forEach((candidate, position) => {
    index.add(candidate.record.cafe.lng, candidate.record.cafe.lat);
    for (const name of namesOf(candidate)) {
      const shelf = `${bandOf(candidate)} ${name}`;
      if (!namesakes.has(shelf)) namesakes.set(shelf, []);
      namesakes.get(shelf)!.push(position);
    }
  });
  index.finish();

  const pairs: { a: number; b: number; doubt: number }[] = [];
  candidates.forEach((candidate, a) => {
    if (isSettled(a)) return;
    const { lat, lng } = candidate.record.cafe;
    const others = new Set(index.within(lng, lat, REACH_M.similarName / METRES_PER_DEGREE));
    const band = bandOf(candidate);
    for (const name of namesOf(candidate)) {
      for (const b of [band - 1, band, band + 1].flatMap((near) => namesakes.get(`${near} ${name}`) ?? [])) {
        if (Math.abs(candidates[b]!.record.cafe.lng - lng) * METRES_PER_DEGREE <= REACH_M.roughPosition)
          others.add(b);
      }
    }
    for (const b of others) {
      const doubt = b < a || isSettled(b) ? doubtOf(candidate, candidates[b]!) : undefined;
      if (doubt !== undefined) pairs.push({ a, b, doubt });
    }
  });
  return pairs.sort((x, y) => x.doubt - y.doubt);
}

/** Gathers records into cafes. Cafes that already have ids are never split or joined, so links to them hold. */
export function groupRecords<Member extends Entry>(entries: Member[]): Group<Member>[] {
  const candidates = entries.map(({ record, file }) => ({ record, file, keys: nameKeys(record) }));
  const known = new Map<string, Group<number>>();
  const groupAt = entries.map(({ cafeId }, position) => {
    const group = (cafeId && known.get(cafeId)) || { cafeId, members: [] };
    if (cafeId) known.set(cafeId, group);
    group.members.push(position);
    return group;
  });

  for (const { a, b } of likelyPairs(candidates, (position) => entries[position]!.cafeId !== undefined)) {
    const [kept, joining] = [groupAt[a]!, groupAt[b]!];
    if (kept === joining || (kept.cafeId && joining.cafeId)) continue;
    if (kept.members.some((x) => joining.members.some((y) => mustStayApart(candidates[x]!, candidates[y]!))))
      continue;
    kept.cafeId ??= joining.cafeId;
    kept.members.push(...joining.members);
    for (const position of joining.members) groupAt[position] = kept;
  }
  return [...new Set(groupAt)].map(({ cafeId, members }) => ({
    cafeId,
    members: members.map((position) => entries[position]!),
  }));
}
