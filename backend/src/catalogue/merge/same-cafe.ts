import { distanceM } from '@cafe-finder/domain/geo';
import type { SourceRecord } from '../source-record';
import type { NameKeys } from './name-keys';

export interface Candidate {
  record: SourceRecord;
  keys: NameKeys;
  /** The file that gave it in this import. */
  file?: string;
}

/** How far apart, in metres, two records of one cafe may lie, by how alike their names are. */
export const REACH_M = {
  sameFileChain: 20,
  similarName: 80,
  chain: 150,
  sameName: 250,
  sameLongName: 1000,
  roughPosition: 2500,
};

const anyPair = (a: string[], b: string[], test: (x: string, y: string) => boolean) =>
  a.some((x) => b.some((y) => test(x, y)));

/** Roughly how much a text says: a kanji says more than a kana, and a kana more than a letter. */
const weightOf = (text: string) =>
  [...text].reduce((sum, char) => sum + (char < '\u3000' ? 1 : char < '\u3400' ? 1.5 : 2.5), 0);

const isSameSound = (x: string, y: string) => x === y && x.length >= 2;

function isPartOf(part: string, whole: string): boolean {
  return weightOf(part) >= 4 && (whole.startsWith(part) || whole.endsWith(part));
}

const metresBetween = (a: Candidate, b: Candidate) => distanceM(a.record.cafe, b.record.cafe);

/** Whether something proves two records to be different cafes, however alike their names are. */
export function mustStayApart(a: Candidate, b: Candidate): boolean {
  const sourceId = a.record.sourceId === b.record.sourceId && a.record.sourceId;
  if (sourceId === 'own' || a.keys.chainId !== b.keys.chainId) return true;
  const [first, second] = [a.keys.branch, b.keys.branch];
  if (first && second) {
    // One register spells a branch one way, so there 渋谷店 and 渋谷東口店 are two.
    const abbreviated = sourceId !== 'permits' && (first.includes(second) || second.includes(first));
    return first !== second && !(abbreviated && metresBetween(a, b) <= REACH_M.similarName);
  }
  const mappedTwice = sourceId === 'osm' && a.file !== undefined && a.file === b.file;
  return mappedTwice && metresBetween(a, b) > (a.keys.chainId ? REACH_M.sameFileChain : REACH_M.sameName);
}

function reachOf(a: Candidate, b: Candidate): number {
  const rough = a.record.cafe.positionRough || b.record.cafe.positionRough;
  const sameBranch = a.keys.branch !== undefined && a.keys.branch === b.keys.branch;
  if (a.keys.chainId) {
    if (sameBranch) return REACH_M.roughPosition;
    return rough ? REACH_M.sameName * 2 : REACH_M.chain;
  }
  const shared = a.keys.cores.filter((core) => b.keys.cores.includes(core));
  if (shared.length > 0) {
    if (rough) return REACH_M.roughPosition;
    const distinctive =
      a.keys.branch === b.keys.branch &&
      a.record.sourceId !== b.record.sourceId &&
      shared.some((core) => weightOf(core) >= 5);
    return distinctive ? REACH_M.sameLongName : REACH_M.sameName;
  }
  const similar =
    a.keys.whole === b.keys.whole ||
    anyPair(a.keys.cores, b.keys.cores, (x, y) => isPartOf(x, y) || isPartOf(y, x)) ||
    anyPair(a.keys.sounds.latin, b.keys.sounds.kana, isSameSound) ||
    anyPair(a.keys.sounds.kana, b.keys.sounds.latin, isSameSound);
  return similar ? REACH_M.similarName : -1;
}

/** How doubtful it is that two records are one cafe, from 0 to 1; undefined when they are not. */
export function doubtOf(a: Candidate, b: Candidate): number | undefined {
  if (mustStayApart(a, b)) return undefined;
  const [metres, reach] = [metresBetween(a, b), reachOf(a, b)];
  return metres <= reach ? metres / reach : undefined;
}
