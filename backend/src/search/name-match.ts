import { setImmediate as nextTurn } from 'node:timers/promises';
import { CHAIN_NAMES } from '@cafe-finder/domain/chain-names';
import { foldText } from '@cafe-finder/domain/japanese-text';
import { soundKey, spellHiragana } from '@cafe-finder/domain/romanise';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { Branch, type Listing } from './cafe-tree';
import type { Catalogue } from './catalogue';
import { JoinedTexts } from './joined-texts';

const CAFES_PER_TURN = 200;
/** Shorter sounds are found in too many names. */
const SHORTEST_SOUND = 3;
/** A word that more cafes have is met soon enough in the whole tree. */
const FEW_CAFES = 400;
const WORDS_LOOKED_UP = 4;

const indexes = new WeakMap<Catalogue, { version: number; names: JoinedTexts<Listing> }>();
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

/** Indexes the names in short steps. Until it has, searches by name are slower but give the same cafes. */
export async function prepareNames(catalogue: Catalogue): Promise<void> {
  const { version } = catalogue;
  const listings = [...catalogue.tree.listings];
  const texts: string[] = [];
  for (const { cafe } of listings) {
    if (texts.push(searchTextOf(cafe)) % CAFES_PER_TURN === 0) await nextTurn();
  }
  indexes.set(catalogue, { version, names: new JoinedTexts(listings, texts) });
}

/** Romaji also finds a name in kana, and kana a name in Latin letters. */
function spellingsOf(word: string): string[] {
  const other = /^[a-z]+$/.test(word) ? soundKey(word).toUpperCase() : spellHiragana(word);
  return other !== word && other.length >= SHORTEST_SOUND ? [word, other] : [word];
}

const wordsOf = (q: string) => q.split(/\s+/).map(foldText).filter(Boolean).map(spellingsOf);

/** A tree with every cafe that `q` can match: a small one if it has a rare word, else the catalogue's. */
export function treeForName(catalogue: Catalogue, q: string | undefined): Branch {
  const index = indexes.get(catalogue);
  if (!q || index?.version !== catalogue.version) return catalogue.tree;
  for (const spellings of wordsOf(q).slice(0, WORDS_LOOKED_UP)) {
    const found = new Set(spellings.flatMap((spelling) => index.names.holding(spelling, FEW_CAFES)));
    if (found.size < FEW_CAFES) return new Branch([...found]);
  }
  return catalogue.tree;
}

/** Whether a cafe's name holds every word of a search. */
export function nameMatcher(q: string): (cafe: Cafe) => boolean {
  const words = wordsOf(q);
  if (words.length === 0) return (cafe) => cafe.name.includes(q);
  return (cafe) => {
    const text = searchTextOf(cafe);
    return words.every((spellings) => spellings.some((spelling) => text.includes(spelling)));
  };
}
