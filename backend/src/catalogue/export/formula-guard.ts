/** A spreadsheet runs a cell that begins with one of these signs. Apostrophes count, so that guarding can be undone. */
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

export const guardFormula = (cell: string): string => (FORMULA_START.test(cell) ? `'${cell}` : cell);

export const unguardFormula = (cell: string): string =>
  cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
