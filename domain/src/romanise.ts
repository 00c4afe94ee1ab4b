import { toHiragana } from './japanese-text';

const KANA =
  'あいうえおかきくけこがぎぐげごさしすせそざじずぜぞたちつてとだぢづでどなにぬねのはひふへほばびぶべぼぱぴぷぺぽまみむめもやゆよらりるれろわゐゑをんゔゕゖゎぁぃぅぇぉゃゅょ';
const SOUNDS =
  `a i u e o ka ki ku ke ko ga gi gu ge go sa shi su se so za ji zu ze zo ta chi tsu te to da ji zu de do
  na ni nu ne no ha hi fu he ho ba bi bu be bo pa pi pu pe po ma mi mu me mo ya yu yo ra ri ru re ro wa i e o n
  vu ka ke wa a i u e o ya yu yo`.split(/\s+/);
const SOUND_OF = new Map([...KANA].map((kana, at) => [kana, SOUNDS[at]!]));

/** A kana with the small one after it, as in きょ or ふぇ. */
function blend(first: string, small: string): string {
  const consonant = first === 'u' ? 'w' : first === 'i' ? 'y' : first.slice(0, -1);
  if (!consonant) return first + small;
  return /^(sh|ch|j|y)$/.test(consonant) ? consonant + small.slice(-1) : consonant + small;
}

/** Hepburn, kana by kana, in lower case. Anything but hiragana passes through, and ー is dropped. */
export function spellHiragana(text: string): string {
  return text
    .replace(/([ぁ-ぢつ-ゖ])([ぁぃぅぇぉゃゅょ])?/g, (_both, kana: string, small?: string) =>
      small ? blend(SOUND_OF.get(kana)!, SOUND_OF.get(small)!) : SOUND_OF.get(kana)!,
    )
    .replace(/っ(?=ch)/g, 't')
    .replace(/っ(?=([b-df-hj-np-tv-z]))/g, '$1')
    .replace(/[っー]/g, '');
}

/** A reading as signs write it: Hepburn with capitals and without long vowels. とうきょう is Tokyo. */
export function romanise(kana: string): string {
  const reading = toHiragana(kana.normalize('NFKC')).replace(/[・\s]+/g, ' ');
  return reading
    .replace(/[ぁ-ゖー]+/g, (run) =>
      spellHiragana(run)
        // In いのうえ and まつうら the う starts a word of its own.
        .replace(/ou(?!e|ra$|chi$|mi$)|oo(?!ka$)/g, 'o')
        .replace(/uu(?!e|ra$|chi$|mi$)/g, 'u'),
    )
    .replace(/(?<=^|[ (])[a-z]/g, (letter) => letter.toUpperCase())
    .trim();
}

/**
 * A form in which the ways of spelling one sound are equal: Hepburn or Kunrei, long vowels written or not.
 * It takes the result of `foldText`, and is for comparing, never for showing.
 */
export function soundKey(folded: string): string {
  return spellHiragana(folded)
    .replace(/m(?=[bpm])/g, 'n')
    .replace(/tch/g, 'cch')
    .replace(/(sh|ch|j)(?=[auo])/g, '$1y')
    .replace(/sh|ch|j|ts|hu|d(?=[uz])|l/g, (spelling) => PLAIN_SPELLINGS[spelling]!)
    .replace(/ct/g, 'tt')
    .replace(/oh(?![aiueoy])/g, 'o')
    .replace(/o[ou]+/g, 'o')
    .replace(/([aiuenz])\1+/g, '$1');
}

const PLAIN_SPELLINGS: Record<string, string> = {
  sh: 's',
  ch: 't',
  j: 'z',
  ts: 't',
  hu: 'fu',
  d: 'z',
  l: 'r',
};
