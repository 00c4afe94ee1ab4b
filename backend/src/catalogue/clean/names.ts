import { foldText } from '@cafe-finder/domain/japanese-text';

const STORE_CODES = [
  /\s*[([【](?:[A-Z]{1,2}-?\d{3,}|\d{5,}|[\w-]+区画|(?:No\.?|店番|区画)\s?[\w-]+)[)\]】]/gi,
  /(?<=店)\s*(?:[([]?[A-Z]{0,2}-?\d{3,}[)\]]?)$/,
  /\s+[A-Z]?[\d-]+区画?(?=店?$)/,
  /^\d{5,}\s+/,
  /\s*\d{7,}$/,
  /\s+\d*飲食店(?:営業)?$|\s*\((?:飲食店?(?:営業)?|菓子(?:製造業?)?|R)\)/g,
];
const COMPANY_FORM =
  /(?:株式|有限|合同|合資)会社|\((?:株|有|同)\)|(?:一般社団|社会福祉|特定非営利活動|NPO)法人/g;

/** Ordinary widths and single spaces. */
export const tidy = (text: string): string =>
  text
    .replace(/´/g, "'")
    .normalize('NFKC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** A name as it would stand on the shop's sign. */
export function cleanName(raw: string): string {
  const name = tidy(raw)
    .replace(/(?<=[ァ-ヶ])[-−―‐](?=[ァ-ヶ]|$)/g, 'ー')
    .replace(/(?<=caf)\?/gi, 'é')
    .replace(/®/g, '');
  return tidy(STORE_CODES.reduce((rest, code) => rest.replace(code, ''), name).replace(COMPANY_FORM, ' '));
}

const NOT_A_BRANCH =
  /(?:珈琲|コーヒー|喫茶|専門|焙煎|菓子|料理|飲食|雑貨|販売|[茶商書売豆酒花品具パンの])店$/;

/** The last word of a name when it names a branch, as in 森珈琲 駅前店. */
export function branchOf(name: string): string | undefined {
  const branch = /(?:\s|珈琲店?|コーヒー|カフェ|coffee|caf[eé])((?:(?!珈琲|コーヒー|カフェ)\S){1,}店)$/i.exec(
    name,
  )?.[1];
  return branch && !NOT_A_BRANCH.test(name) ? branch : undefined;
}

export function withBranch(name: string, branch: string | undefined): string {
  return !branch || foldText(name).includes(foldText(branch).replace(/店$/, '')) ? name : `${name} ${branch}`;
}
