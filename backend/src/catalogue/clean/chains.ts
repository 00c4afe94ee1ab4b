import { foldText, toHiragana } from '@cafe-finder/domain/japanese-text';
import { CHAINS, type Chain } from './chain-list';

const PATTERNS = CHAINS.map((chain) => ({
  chain,
  spelling: new RegExp(toHiragana(chain.spelling)),
  unless: chain.unless ? new RegExp(toHiragana(chain.unless)) : undefined,
}));

const ANY_CHAIN = new RegExp(PATTERNS.map(({ spelling }) => spelling.source).join('|'));

/** The chain that a name belongs to, and the branch that follows the chain's name. */
export function findChain(
  name: string,
  prefectureCode: number,
): { chain: Chain; branch?: string } | undefined {
  const folded = foldText(name);
  if (!ANY_CHAIN.test(folded)) return undefined;
  for (const { chain, spelling, unless } of PATTERNS) {
    const match = spelling.exec(folded);
    if (!match || unless?.test(folded) || chain.prefectureCodes?.includes(prefectureCode) === false) continue;
    let end = match.index + match[0].length;
    const foldedEnd = end;
    while (end < name.length && foldText(name.slice(0, end)).length < foldedEnd) end++;
    const rest = name
      .slice(end)
      .replace(/^[\s・/-]+/, '')
      .replace(/^\(([^()]*)\)$/, '$1');
    const onlyTheChainAgain = /^(店|こーひー(しょっぷ)?|珈琲店?|かふぇ|coffee|cafe)?$/.test(
      foldText(rest).replace(spelling, ''),
    );
    return { chain, branch: onlyTheChainAgain ? undefined : rest };
  }
  return undefined;
}
