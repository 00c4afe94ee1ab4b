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
  sameDoor: 25,
  chainMappedTwice: 50,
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

const pairsOfLetters = (text: string) =>
  new Set(Array.from(text.slice(1), (char, index) => text[index] + char));

/** Whether most of the shorter text is found in the other, as with a slip of the pen or an added word. */
function overlaps(x: string, y: string): boolean {
  const [short, long] = x.length < y.length ? [x, y] : [y, x];
  if (weightOf(short) < 6) return weightOf(short) >= 2.5 && long.includes(short);
  const wanted = [...pairsOfLetters(short)];
  return wanted.filter((pair) => long.includes(pair)).length >= 0.65 * wanted.length;
}

const startAlike = (x: string, y: string) =>
  Math.min(x.length, y.length) >= 3 && (x.startsWith(y) || y.startsWith(x));

function isPartOf(part: string, whole: string): boolean {
  return (whole.startsWith(part) || whole.endsWith(part)) && weightOf(part) >= 4.5;
}

const metresBetween = (a: Candidate, b: Candidate) => distanceM(a.record.cafe, b.record.cafe);

/** Whether something proves two records to be different cafes, however alike their names are. */
export function mustStayApart(a: Candidate, b: Candidate): boolean {
  const sourceId = a.record.sourceId === b.record.sourceId && a.record.sourceId;
  if (sourceId === 'own') return true;
  if (a.keys.chainId && b.keys.chainId && a.keys.chainId !== b.keys.chainId) return true;
  const [numberA, numberB] = [a, b].map(({ keys }) => /\d+(?=f|階|号)/.exec(keys.whole)?.[0]);
  if (numberA && numberB && numberA !== numberB) return true;
  const [first, second] = [a.keys.branch, b.keys.branch];
  if (first && second) {
    // One register spells a branch one way, so there 渋谷店 and 渋谷東口店 are two.
    const abbreviated = sourceId !== 'permits' && (first.includes(second) || second.includes(first));
    return first !== second && !(abbreviated && metresBetween(a, b) <= REACH_M.similarName);
  }
  const mappedTwice = sourceId === 'osm' && a.file !== undefined && a.file === b.file;
  return mappedTwice && metresBetween(a, b) > (a.keys.chainId ? REACH_M.chainMappedTwice : REACH_M.sameName);
}

function reachOf(a: Candidate, b: Candidate): number {
  const oneSource = a.record.sourceId === b.record.sourceId;
  const rough = a.record.cafe.positionRough || b.record.cafe.positionRough;
  const sameBranch = a.keys.branch !== undefined && a.keys.branch === b.keys.branch;
  if (a.keys.chainId && a.keys.chainId === b.keys.chainId) {
    if (sameBranch) return REACH_M.roughPosition;
    return rough ? REACH_M.sameName * 2 : REACH_M.chain;
  }
  const shared = a.keys.cores.filter((core) => b.keys.cores.includes(core));
  if (shared.length > 0) {
    if (rough) return REACH_M.roughPosition;
    const distinctive =
      a.keys.branch === b.keys.branch && !oneSource && shared.some((core) => weightOf(core) >= 5);
    return distinctive ? REACH_M.sameLongName : REACH_M.sameName;
  }
  const soundAlike = (consonants: number) => {
    const isSame = (x: string, y: string) => x === y && x.length >= consonants;
    return (
      anyPair(a.keys.sounds.latin, b.keys.sounds.kana, isSame) ||
      anyPair(a.keys.sounds.kana, b.keys.sounds.latin, isSame)
    );
  };
  if (soundAlike(4)) return rough ? REACH_M.sameLongName : REACH_M.sameName;
  const similar =
    a.keys.whole === b.keys.whole ||
    soundAlike(3) ||
    anyPair(a.keys.cores, b.keys.cores, (x, y) => isPartOf(x, y) || isPartOf(y, x));
  if (similar) return REACH_M.similarName;
  const [shorter, longer] = a.keys.whole.length < b.keys.whole.length ? [a.keys, b.keys] : [b.keys, a.keys];
  const contained = longer.whole.includes(shorter.whole);
  // One register gives every shop of a mall the same point, so there nearness proves little.
  if (oneSource) return contained && shorter.cores.length > 0 ? REACH_M.sameDoor : -1;
  const [soundsA, soundsB] = [a, b].map(({ keys }) => [...keys.sounds.latin, ...keys.sounds.kana]);
  const loosely =
    soundAlike(2) ||
    contained ||
    anyPair(soundsA!, soundsB!, startAlike) ||
    anyPair(a.keys.cores, b.keys.cores, overlaps);
  return loosely ? REACH_M.sameDoor : -1;
}

/** How doubtful it is that two records are one cafe, from 0 to 1; undefined when they are not. */
export function doubtOf(a: Candidate, b: Candidate): number | undefined {
  if (mustStayApart(a, b)) return undefined;
  const [metres, reach] = [metresBetween(a, b), reachOf(a, b)];
  return metres <= reach ? metres / reach : undefined;
}
