const KATAKANA_TO_HIRAGANA = 0x60;

export const toHiragana = (text: string): string =>
  text.replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));

/**
 * A form in which spellings of one name are equal: width, case, accents, kana script, spaces,
 * punctuation and the ヶ/ケ of place names do not count. It is for comparing, never for showing.
 */
export function foldText(text: string): string {
  return toHiragana(
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .normalize('NFC')
      .toLowerCase(),
  )
    .replace(/ゖ/g, 'け')
    .replace(/ゕ/g, 'か')
    .replace(/[\s!-/:-@[-`{-~‐-‧、。〈-】〜・]/g, '');
}
