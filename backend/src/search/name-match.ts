import { setImmediate as nextTurn } from 'node:timers/promises';
import { CHAIN_NAMES } from '@cafe-finder/domain/chain-names';
import { foldText } from '@cafe-finder/domain/japanese-text';
import { soundKey, spellHiragana } from '@cafe-finder/domain/romanise';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';

const CAFES_PER_TURN = 200;
/** Shorter sounds are found in too many names. */
const SHORTEST_SOUND = 3;

const searchTexts = new WeakMap<Cafe, string>();

/** A cafe's names folded, then their sounds in capitals, so that a search can ask for either. */
function searchTextOf(cafe: Cafe): string {
  let text = searchTexts.get(cafe);
  if (text === undefined) {
    const chain = cafe.chainId ? CHAIN_NAMES[cafe.chainId] : undefined;
    const names = [cafe.name, cafe.nameKana, cafe.nameEn, chain?.ja, chain?.en].filter(
      (name) => name !== undefined,
    );
    const folded = [...new Set(names.map(foldText))].join('|');
    text = [folded, soundKey(folded).toUpperCase()].join('|');
    searchTexts.set(cafe, text);
  }
  return text;
}

/** Does ahead, in short steps, the work that the first search by name would do at once. */
export async function prepareNames(listings: readonly { cafe: Cafe }[]): Promise<void> {
  for (const [index, { cafe }] of listings.entries()) {
    searchTextOf(cafe);
    if (index % CAFES_PER_TURN === 0) await nextTurn();
  }
}

/** Romaji also finds a name in kana, and kana a name in Latin letters. */
function spellingsOf(word: string): string[] {
  const other = /^[a-z]+$/.test(word) ? soundKey(word).toUpperCase() : spellHiragana(word);
  return other !== word && other.length >= SHORTEST_SOUND ? [word, other] : [word];
}

/** Whether a cafe's name holds every word of a search. */
export function nameMatcher(q: string): (cafe: Cafe) => boolean {
  const words = q.split(/\s+/).map(foldText).filter(Boolean).map(spellingsOf);
  if (words.length === 0) return (cafe) => cafe.name.includes(q);
  return (cafe) => {
    const text = searchTextOf(cafe);
    return words.every((spellings) => spellings.some((spelling) => text.includes(spelling)));
  };
}
